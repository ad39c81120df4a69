import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { confirmBeforeUnload } from '@/platform/location/location';

/** While `isActive`, blocks navigation that removes the screen, and confirms a browser's reload. */
export function useExitGuard(
  isActive: boolean,
  onBlocked: (action: NavigationAction) => void,
): void {
  usePreventRemove(isActive, ({ data }) => onBlocked(data.action));
  useEffect(() => (isActive ? confirmBeforeUnload() : undefined), [isActive]);
}
