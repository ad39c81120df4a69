import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/contexts/ScreenLayoutContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';

// FlashList anchors on the first visible row by default, which hides rows added above it.
const SCROLL_ANCHORING = { disabled: true };

interface VirtualListProps<Row> extends FlashListProps<Row> {
  hasFloatingButton?: boolean;
}

/** The scrolling body of a `Screen` with a long list. Rows are recycled and must keep no state. */
export function VirtualList<Row>({
  hasFloatingButton = false,
  contentContainerStyle,
  ...listProps
}: VirtualListProps<Row>): ReactElement {
  const listRef = useFocusedInputScroll<FlashListRef<Row>>();
  const { gutter } = useLayout();
  const { maxWidth, bottomInset } = useScreenLayout();
  const padding = {
    paddingTop: SPACING.lg,
    paddingHorizontal: gutter,
    paddingBottom: bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl),
  };
  return (
    <View style={[styles.container, { maxWidth }]}>
      <FlashList
        ref={listRef}
        {...KEYBOARD_SCROLL_PROPS}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={[padding, contentContainerStyle]}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', alignSelf: 'center' },
});
