import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="caption" color={color} align="center">
                {option.detail}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADIUS.card,
      backgroundColor: colors.neutralTint,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: CONTROL_HEIGHT.small,
      padding: SPACING.xs,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.button,
    },
    selectedSegment: { borderColor: colors.gold, backgroundColor: colors.card },
  });
