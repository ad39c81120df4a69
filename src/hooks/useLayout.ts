import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS, SPACING } from '@/styles/tokens/layout';

interface Layout {
  /** A tablet or a desktop. */
  isWide: boolean;
  isDesktop: boolean;
  /** A desktop with room for a side panel. */
  isLargeDesktop: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isDesktop = width >= BREAKPOINTS.desktop;
  return {
    isWide: width >= BREAKPOINTS.tablet,
    isDesktop,
    isLargeDesktop: width >= BREAKPOINTS.largeDesktop,
    gutter: isDesktop ? SPACING.xxl : SPACING.lg,
  };
}
