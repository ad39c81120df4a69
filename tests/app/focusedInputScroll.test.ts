import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { showKeyboard } from '@tests/support/keyboard';

/** The viewport spans 100 to 400 in the window, and is scrolled by 20. */
function focusInput({ top, bottom, isDescendant = true }) {
  const scrollElement = {
    scrollTop: 20,
    scrollTo: jest.fn(),
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ top, bottom }) });
  const scrollerRef = renderHook(useFocusedInputScroll).result.current;
  scrollerRef.current = { getNativeScrollRef: () => scrollElement };
  return scrollElement.scrollTo;
}

it('scrolls a covered input and its hint into view', async () => {
  const scrollTo = focusInput({ top: 500, bottom: 548 });

  await showKeyboard(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 208 });
});

it('keeps the top of an input that is taller than the viewport in view', async () => {
  const scrollTo = focusInput({ top: 150, bottom: 550 });

  await showKeyboard(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 70 });
});

it('does not scroll for an input that is in view', async () => {
  const scrollTo = focusInput({ top: 150, bottom: 198 });

  await showKeyboard(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for an input of another scroll view', async () => {
  const scrollTo = focusInput({ top: 500, bottom: 548, isDescendant: false });

  await showKeyboard(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
