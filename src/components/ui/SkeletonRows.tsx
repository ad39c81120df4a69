import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

import { Card } from './Card';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'] as const;

export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.xl, padding: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    tile: { width: 44, height: 44, borderRadius: RADIUS.button, backgroundColor: colors.border },
    lines: { flex: 1, gap: SPACING.sm },
    line: { width: '30%', height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  });
