import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import type { Tone } from '@/styles/tokens/colors';
import { COMPACT_WINDOW_HEIGHT, SPACING } from '@/styles/tokens/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Draws the dashed border of a list that has never had content. */
  isFirstUse?: boolean;
  /** Omits the icon in a short window, where search controls above the card leave little room. */
  isSearchResult?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isFirstUse = false,
  isSearchResult = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const showsIcon = !(isCompact && isSearchResult);
  return (
    <Card style={[styles.card, isCompact && styles.compactCard, isFirstUse && styles.dashed]}>
      {showsIcon && <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} isRound />}
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
    compactCard: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
    dashed: { borderStyle: 'dashed', borderColor: colors.inputBorder },
    text: { width: '100%', maxWidth: 340 },
    actions: { gap: SPACING.sm, minWidth: 160, maxWidth: '100%', marginTop: SPACING.xs },
  });
