import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useExitGuard } from '@/hooks/useExitGuard';

import { DiscardSheet } from './DiscardSheet';

/** Asks before the screen is left with unsaved edits. After a save, reset the form and then leave. */
export function DiscardGuard({
  hasUnsavedEdits,
}: {
  hasUnsavedEdits: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useExitGuard(hasUnsavedEdits, setBlockedAction);

  // A save can navigate before the form has rendered as saved; that navigation is resumed here.
  useEffect(() => {
    if (blockedAction && !hasUnsavedEdits) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedEdits, navigation]);

  if (!blockedAction || !hasUnsavedEdits) return null;
  return (
    <DiscardSheet
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
