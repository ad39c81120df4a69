import { type PropsWithChildren, type ReactElement, useContext } from 'react';

import { BackGestureContext } from '@/contexts/BackGestureContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { Pausable } from './Pausable';

/** Skips updates of a hidden screen or tab, so that a handover re-renders only what is in view. */
export function PausedWhileHidden({ children }: PropsWithChildren): ReactElement {
  const isVisible = useIsScreenVisible();
  const isSwipingBack = useContext(BackGestureContext);
  return <Pausable isPaused={!isVisible && !isSwipingBack}>{children}</Pausable>;
}
