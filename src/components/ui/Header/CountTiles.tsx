import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

import { Text } from '../Text';
import type { HeaderCount } from './types';

const TEXT_COLORS = {
  header: { highlighted: 'headerGold', value: 'headerText', label: 'headerSubtitle' },
  page: { highlighted: 'goldText', value: 'text', label: 'textSecondary' },
} as const;

interface CountTilesProps {
  counts: readonly HeaderCount[];
  background: keyof typeof TEXT_COLORS;
}

export function CountTiles({ counts, background }: CountTilesProps): ReactElement {
  const styles = useStyles(createStyles);
  const textColors = TEXT_COLORS[background];
  return (
    <View style={styles.row}>
      {counts.map(({ value, label, isHighlighted }) => (
        <View key={label} accessible style={[styles.tile, styles[background]]}>
          <Text
            variant="heading"
            color={isHighlighted ? textColors.highlighted : textColors.value}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color={textColors.label}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    tile: { flex: 1, gap: 2, padding: 10, borderRadius: RADIUS.button },
    header: { paddingRight: SPACING.xs, backgroundColor: colors.headerTile },
    page: {
      padding: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
