import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

export const ROW_HEIGHT = 65;

/** The row and column geometry that the header and the body of the gear table share. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingRight: SPACING.md,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_HEIGHT.small,
    height: CONTROL_HEIGHT.small,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  name: { flex: 1.2, marginRight: SPACING.md },
  labelCode: { width: 84 },
  status: { flex: 1, marginRight: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm, minWidth: 160 },
});
