import { Platform } from 'react-native';

/** How a screen's scrolling body treats an open keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // An iPhone's keyboard has no key that closes it.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;
