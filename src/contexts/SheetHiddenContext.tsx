import { createContext } from 'react';

/** True inside a `PrerenderedSheet` that is closed. */
export const SheetHiddenContext = createContext(false);
