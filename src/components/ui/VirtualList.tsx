import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/contexts/ScreenLayoutContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';
import { LIST_FOCUS_PROPS } from './listFocusProps';

// FlashList anchors on the first visible row by default, which hides rows added above it.
const SCROLL_ANCHORING = { disabled: true };
// By default the first screen is filled two rows at a time, with a layout pass after each pair.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };
// FlashList's default on a phone. Its default in the web app renders twice as many hidden rows.
const DRAW_DISTANCE = 250;
// About one hidden row, for the Tab key and the first scroll. Each one slows every update.
const INITIAL_DRAW_DISTANCE = 40;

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
  const [hasScrolled, setHasScrolled] = useState(false);
  // The first frame holds only the rows in view.
  const initialDrawDistance = useDeferredValue(INITIAL_DRAW_DISTANCE, 0);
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
        {...LIST_FOCUS_PROPS}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        overrideProps={FIRST_RENDER_OPTIONS}
        drawDistance={hasScrolled ? DRAW_DISTANCE : initialDrawDistance}
        onScroll={() => setHasScrolled(true)}
        contentContainerStyle={[padding, contentContainerStyle]}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', alignSelf: 'center' },
});
