import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { SPACING } from '@/styles/tokens/layout';

import { Card } from './Card';
import { Text } from './Text';

interface DetailListProps {
  details: readonly { label: string; value: string }[];
  /** Shown in place of an empty value. */
  placeholder: string;
}

/** Labelled values that can be copied. A value moves under its label when it is long. */
export function DetailList({ details, placeholder }: DetailListProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {details.map(({ label, value }, index) => (
        <View key={label} style={[styles.row, index > 0 && styles.divided]}>
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
          <Text selectable color={value ? 'text' : 'textSecondary'} style={styles.value}>
            {value || placeholder}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.lg,
      padding: SPACING.md,
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    value: { maxWidth: '100%' },
  });
