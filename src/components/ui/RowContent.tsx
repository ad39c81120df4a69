import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens/layout';
import { scaleLineCount } from '@/styles/tokens/typography';

import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the title and subtitle. */
  children?: ReactNode;
}

/** The layout of a row, without a surface: for cards and sheet headers. */
export function RowContent(cellProps: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowCells {...cellProps} />
    </View>
  );
}

/** The cells of a row, for a parent with a horizontal layout. */
export function RowCells({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const lineCount = scaleLineCount(2);
  return (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={lineCount}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1 },
  // A leading right-to-left name would otherwise reverse the order of the details.
  subtitle: { writingDirection: 'ltr' },
});
