import type { SubscribeToTypedScans } from './types';

/** React Native has no global key events. On a phone, such a scanner types into the code field. */
export const subscribeToTypedScans: SubscribeToTypedScans = () => () => {};
