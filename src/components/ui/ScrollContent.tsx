import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenLayout } from '@/contexts/ScreenLayoutContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';

interface ScrollContentProps {
  /** The vertical space between children. */
  gap?: number;
  hasFloatingButton?: boolean;
  children: ReactNode;
}

/** The scrolling body of a `Screen` whose content is short enough to render at once. */
export function ScrollContent({
  gap = SPACING.lg,
  hasFloatingButton = false,
  children,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useFocusedInputScroll<ScrollView>();
  const { gutter } = useLayout();
  const { maxWidth, bottomInset } = useScreenLayout();
  const paddingBottom = bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl);
  return (
    <ScrollView
      ref={scrollViewRef}
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[
        styles.content,
        { gap, maxWidth, paddingHorizontal: gutter, paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', paddingTop: SPACING.lg },
});
