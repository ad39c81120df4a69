import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '@/styles/brandMark';
import { lightColors } from '@/styles/tokens/colors';

interface BrandMarkProps {
  size: number;
  color?: string;
}

export function BrandMark({ size, color = lightColors.gold }: BrandMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
      <Path d={BRAND_MARK.path} fill={color} />
    </Svg>
  );
}
