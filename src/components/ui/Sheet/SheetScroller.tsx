import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

import type { SheetProps } from './types';

const MAX_SHORT_LIST_ROW_COUNT = 16;
const LONG_LIST_INITIAL_ROW_COUNT = 8;

function Scroller<Row>({
  list,
  children,
}: Pick<SheetProps<Row>, 'list' | 'children'>): ReactElement {
  const listRef = useFocusedInputScroll<FlatList<Row>>();

  // A sheet that grew with its later rows would move the first ones just before a tap. So a short
  // list renders whole, and a long one reserves its height.
  const rowCount = list?.rows.length ?? 0;
  const isLongList = rowCount > MAX_SHORT_LIST_ROW_COUNT;

  return (
    <FlatList
      ref={listRef}
      tabIndex={list?.isReadOnly ? 0 : undefined}
      data={list?.rows}
      keyExtractor={list?.getKey}
      renderItem={({ item, index }) => list?.renderRow(item, index) ?? null}
      ListHeaderComponent={children ? <View style={styles.children}>{children}</View> : null}
      ListHeaderComponentStyle={rowCount > 0 && styles.childrenAboveRows}
      initialNumToRender={isLongList ? LONG_LIST_INITIAL_ROW_COUNT : MAX_SHORT_LIST_ROW_COUNT}
      windowSize={3}
      // On Android, a clipped input loses the focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scroller}
      contentContainerStyle={[
        styles.scrollerContent,
        isLongList && { minHeight: rowCount * CONTROL_HEIGHT.regular },
      ]}
    />
  );
}

// The cast keeps the type parameter, which `memo` drops.
export const SheetScroller = memo(Scroller) as typeof Scroller;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  scrollerContent: { paddingHorizontal: SPACING.lg },
  children: { gap: SPACING.md },
  childrenAboveRows: { marginBottom: SPACING.md },
});
