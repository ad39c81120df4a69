import type { ReactElement } from 'react';

import { useToastPlacement } from '@/contexts/ToastPlacementContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Places toasts `offset` above the bottom safe area while no other screen covers this one. */
export function ToastOffset({ offset }: { offset: number }): ReactElement | null {
  return useIsScreenVisible() ? <ActiveToastOffset offset={offset} /> : null;
}

function ActiveToastOffset({ offset }: { offset: number }): null {
  useToastPlacement('bottom', offset);
  return null;
}
