import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Names the current screen in the browser's tab and history. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    // New options re-render the whole navigator, which can wait until the screen is drawn.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
}
