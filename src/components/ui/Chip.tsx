import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { createBackgroundStyles } from '@/styles/colorStyles';
import type { Tone } from '@/styles/tokens/colors';
import { RADIUS, SPACING } from '@/styles/tokens/layout';
import { scaleLineCount } from '@/styles/tokens/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
  /** Replaces the status dot. */
  icon?: IconName;
}

export const Chip = memo(function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const backgrounds = useStyles(createBackgroundStyles);
  return (
    <View style={[styles.chip, backgrounds[`${tone}Tint`]]}>
      {icon ? (
        <Icon name={icon} size={14} color={tone} />
      ) : (
        <View style={[styles.dot, backgrounds[tone]]} />
      )}
      <Text
        variant="captionStrong"
        color={tone}
        numberOfLines={scaleLineCount(1)}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
