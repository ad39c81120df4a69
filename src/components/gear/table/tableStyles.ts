import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

export const ROW_HEIGHT = 57;

/** The row and column geometry that the header and the body of the gear table share. */
export const createTableStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: ROW_HEIGHT,
      paddingRight: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    headerRow: { borderTopWidth: 0 },
    selectedRow: { backgroundColor: colors.highlight },
    checkbox: {
      alignItems: 'center',
      justifyContent: 'center',
      width: CONTROL_HEIGHT.regular,
      height: CONTROL_HEIGHT.regular,
    },
    name: { flex: 1.2, marginRight: SPACING.md },
    labelCode: { width: 76 },
    status: { flex: 1, marginRight: SPACING.sm },
    actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm, minWidth: 160 },
  });
