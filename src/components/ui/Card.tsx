import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SHADOWS, SPACING } from '@/styles/tokens/layout';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'highlighted' | 'goldEdge' | 'dangerEdge';
  onPress?: () => void;
}

/** A padded surface whose children are spaced vertically. */
export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.plain, styles[variant], style];
  return onPress ? (
    <Touchable feedback="background" onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    plain: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.card,
    },
    highlighted: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
    goldEdge: { borderLeftWidth: 4, borderLeftColor: colors.gold },
    dangerEdge: { borderLeftWidth: 4, borderLeftColor: colors.danger },
  });
