import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/contexts/ScreenLayoutContext';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { VirtualList } from './VirtualList';

interface SplitListProps<Row> extends Omit<
  FlashListProps<Row>,
  'ListHeaderComponent' | 'ListFooterComponent'
> {
  /** Beside the list on a wide screen, and above it on a phone. */
  aside: ReactNode;
  /** Under `aside` on a wide screen, and under the list on a phone. */
  asideFooter?: ReactNode;
  listHeader?: ReactElement | null;
}

/** The body of a `Screen` with a summary and a long list: two columns if they fit, otherwise one. */
export function SplitList<Row>({
  aside,
  asideFooter,
  listHeader,
  ...listProps
}: SplitListProps<Row>): ReactElement {
  const { isWide, gutter } = useLayout();
  const { maxWidth, bottomInset } = useScreenLayout();
  const footer = asideFooter ? <View style={styles.footer}>{asideFooter}</View> : null;

  if (!isWide) {
    const header = (
      <View>
        {aside}
        {listHeader}
      </View>
    );
    return <VirtualList ListHeaderComponent={header} ListFooterComponent={footer} {...listProps} />;
  }

  const asidePadding = {
    paddingTop: SPACING.lg,
    paddingLeft: gutter,
    paddingBottom: bottomInset + SPACING.xl,
  };
  return (
    <View style={[styles.columns, { maxWidth }]}>
      <View style={styles.aside}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={asidePadding}>
          {aside}
          {footer}
        </ScrollView>
      </View>
      <View style={styles.list}>
        <VirtualList ListHeaderComponent={listHeader} {...listProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%' },
  aside: { width: '40%', minWidth: 340 },
  list: { flex: 1 },
  footer: { marginTop: SPACING.xl },
});
