import { Platform, useWindowDimensions } from 'react-native';

import { BREAKPOINTS, SPACING } from '@/styles/tokens/layout';

interface Layout {
  /** A tablet or a desktop. */
  isWide: boolean;
  isDesktop: boolean;
  /** A desktop with a keyboard and a webcam, unlike a large tablet, which has the same layout. */
  isComputer: boolean;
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
    isComputer: isDesktop && Platform.OS === 'web',
    isLargeDesktop: width >= BREAKPOINTS.largeDesktop,
    gutter: isDesktop ? SPACING.xxl : SPACING.lg,
  };
}
