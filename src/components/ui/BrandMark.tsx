import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '@/styles/brandMark';
import { lightColors } from '@/styles/tokens/colors';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
      <Path d={BRAND_MARK.path} fill={lightColors.gold} />
    </Svg>
  );
}
