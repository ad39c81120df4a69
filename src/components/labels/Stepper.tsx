import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

interface StepperProps {
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  decrementButton: { icon: IconName; label: string };
  incrementButton: { icon: IconName; label: string };
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  valueText,
  min,
  max,
  step = 1,
  decrementButton,
  incrementButton,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        variant="tonal"
        disabled={value <= min}
        onPress={() => onChange(value - step)}
        {...decrementButton}
      />
      <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        variant="tonal"
        disabled={value >= max}
        onPress={() => onChange(value + step)}
        {...incrementButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // In Yoga, a child with `flexGrow` would stretch a stepper over the title beside it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  value: { flexShrink: 1, minWidth: SPACING.xxl, fontVariant: ['tabular-nums'] },
});
