import { memo, type PropsWithChildren, type ReactNode } from 'react';

/** Keeps showing its previous `children` while `isPaused`, so the parent's renders skip them. */
export const Pausable = memo(
  function Pausable({ children }: PropsWithChildren<{ isPaused: boolean }>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isPaused,
);
