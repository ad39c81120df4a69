import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/** True inside a `PrerenderedSheet` that is closed. */
export const SheetHiddenContext = createContext(false);

/** The same value for event handlers, whose components then need no render when the sheet opens. */
export const SheetHiddenGetterContext = createContext((): boolean => false);

export function SheetHiddenProvider({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>): ReactElement {
  const getIsHidden = useLatestCallback(() => isHidden);
  return (
    <SheetHiddenGetterContext value={getIsHidden}>
      <SheetHiddenContext value={isHidden}>{children}</SheetHiddenContext>
    </SheetHiddenGetterContext>
  );
}
