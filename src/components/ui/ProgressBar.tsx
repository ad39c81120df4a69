import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS } from '@/styles/tokens/layout';

/** A decorative bar. The text beside it must state `value` and `total`. */
export function ProgressBar({ value, total }: { value: number; total: number }): ReactElement {
  const styles = useStyles(createStyles);
  const percentage = total > 0 ? (100 * value) / total : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, value > 0 && styles.visibleFill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border },
    fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.gold },
    visibleFill: { minWidth: 6 },
  });
