import { createAnimations } from '@tamagui/animations-reanimated';

export const toastAnimations = createAnimations({ quick: { type: 'timing', duration: 180 } });
