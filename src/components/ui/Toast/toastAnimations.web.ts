import { createAnimations } from '@tamagui/animations-css/extras';

// In a browser, Reanimated runs on the main thread, where it would compete with the next scan.
export const toastAnimations = createAnimations({ quick: 'ease 180ms' });
