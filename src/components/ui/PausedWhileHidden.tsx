import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

const Pausable = memo(
  function Pausable({ children }: PropsWithChildren<{ isPaused: boolean }>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isPaused,
);

/** Skips updates of a hidden screen or tab, so that a handover re-renders only what is in view. */
export function PausedWhileHidden({ children }: PropsWithChildren): ReactElement {
  return <Pausable isPaused={!useIsScreenVisible()}>{children}</Pausable>;
}
