import { createContext, useContext } from 'react';

import { CONTENT_WIDTH } from '@/styles/tokens/layout';

interface ScreenLayout {
  maxWidth: number;
  /** The safe-area inset that scrolling content must add; 0 when a footer already has it. */
  bottomInset: number;
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  maxWidth: CONTENT_WIDTH.regular,
  bottomInset: 0,
});

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenLayoutContext);
}
