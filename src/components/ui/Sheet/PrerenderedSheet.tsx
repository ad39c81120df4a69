import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useState,
} from 'react';

import { SheetHiddenProvider } from '@/contexts/SheetHiddenContext';

/**
 * Renders and lays out a closed sheet in the background, so that opening it only reveals it.
 * `children` is remounted after each close, and must have no `autoFocus` field while closed.
 */
export function PrerenderedSheet({
  isOpen,
  children,
}: PropsWithChildren<{ isOpen: boolean }>): ReactElement {
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [closeCount, setCloseCount] = useState(0);
  if (wasOpen !== isOpen) {
    setWasOpen(isOpen);
    if (wasOpen) setCloseCount(closeCount + 1);
  }

  const sheet = <Fragment key={closeCount}>{children}</Fragment>;
  const deferredSheet = useDeferredValue<ReactElement | null>(sheet, null);
  return (
    <SheetHiddenProvider isHidden={!isOpen}>{isOpen ? sheet : deferredSheet}</SheetHiddenProvider>
  );
}
