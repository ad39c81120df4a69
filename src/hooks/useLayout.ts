import { useWindowDimensions } from 'react-native';

import { capabilities } from '@/platform/capabilities/capabilities';
import { BREAKPOINTS, SPACING } from '@/styles/tokens/layout';

const LARGE_TEXT_FONT_SCALE = 1.3;

interface Layout {
  /** A tablet or a desktop. */
  isWide: boolean;
  isDesktop: boolean;
  /** A desktop with a keyboard and a webcam, unlike a large tablet, which has the same layout. */
  isComputer: boolean;
  /** A desktop with room for a side panel. */
  isLargeDesktop: boolean;
  hasLargeText: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isDesktop = width >= BREAKPOINTS.desktop;
  return {
    isWide: width >= BREAKPOINTS.tablet,
    isDesktop,
    isComputer: isDesktop && capabilities.hasDesktopHardware,
    isLargeDesktop: width >= BREAKPOINTS.largeDesktop,
    hasLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    gutter: isDesktop ? SPACING.xxl : SPACING.lg,
  };
}
