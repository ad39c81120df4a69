import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useScreenOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // Without it, a card in the web app grows with its content instead of scrolling.
    cardStyle: { flex: 1 },
    // The default would also turn the swipe back off under Reduce Motion.
    gestureEnabled: Platform.OS === 'ios',
    ...(isMotionReduced && { animation: 'none' }),
  };
}
