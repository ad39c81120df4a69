import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useScreenOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // Without it, a card in the web app grows with its content instead of scrolling.
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
}
