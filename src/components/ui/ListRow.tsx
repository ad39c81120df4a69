import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

import { Icon } from './Icon';
import { RowCells, type RowContentProps } from './RowContent';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export interface ListRowProps
  extends
    RowContentProps,
    RowPosition,
    Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  onPress?: () => void;
  isHighlighted?: boolean;
  hasChevron?: boolean;
  /** Reduces the vertical padding, so that more rows fit in a sheet. */
  isCompact?: boolean;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a grouped list. Each row draws its own part of the card, so lists can be virtualised. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  isFirst,
  isLast,
  isHighlighted,
  hasChevron,
  isCompact,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const rowStyle = [
    styles.row,
    isCompact && styles.compact,
    isFirst && styles.first,
    isLast && styles.last,
    isHighlighted && styles.highlighted,
  ];
  const content = (
    <RowCells
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <>
          {trailing}
          {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </>
      }
    >
      {children}
    </RowCells>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      feedback={isHighlighted ? 'opacity' : 'background'}
      onPress={() => onPress()}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: CONTROL_HEIGHT.regular,
      padding: SPACING.md,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    compact: { paddingVertical: 6 },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    highlighted: { backgroundColor: colors.highlight },
  });
