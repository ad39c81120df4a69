import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.pill, option.value === value && styles.selectedPill]}>
            <Text variant="label" color={option.value === value ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    target: { minHeight: CONTROL_HEIGHT.small, paddingVertical: SPACING.xs },
    pill: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: CONTROL_HEIGHT.small,
      paddingHorizontal: 11,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
    selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
