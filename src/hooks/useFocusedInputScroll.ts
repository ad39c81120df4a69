import { type RefObject, useEffect, useRef } from 'react';
import { type HostInstance, type ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Room for the hint or error under an input. */
const INPUT_CLEARANCE = 40;

type ScrollElement = HostInstance & Pick<ScrollView, 'scrollTo'>;

function scrollToFocusedInput(scrollElement: ScrollElement): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollElement.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollElement.getBoundingClientRect();
  const distance = Math.min(
    inputRect.bottom + INPUT_CLEARANCE - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollElement.scrollTo({ y: scrollElement.scrollTop + distance });
}

/**
 * Returns the ref for a scroll view or list that shrinks above the keyboard, and keeps its focused
 * input in view, which iOS does not. `KeyboardAwareScrollView` would add a second keyboard inset.
 */
export function useFocusedInputScroll<
  Scroller extends { getNativeScrollRef(): unknown },
>(): RefObject<Scroller | null> {
  const scrollerRef = useRef<Scroller>(null);

  useEffect(() => {
    // The event is also sent when the focus moves to another input.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollElement = scrollerRef.current?.getNativeScrollRef();
      if (scrollElement) scrollToFocusedInput(scrollElement as ScrollElement);
    });
    return () => subscription.remove();
  }, []);

  return scrollerRef;
}
