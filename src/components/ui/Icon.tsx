import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/styles/tokens/colors';

export type IconName = keyof typeof Ionicons.glyphMap | 'tripod-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

// Ionicons has no tripod.
const TRIPOD_PATH = 'M9 2.5h6v3.5H9zM12 6v15.5M12 10 6 21.5M12 10l6 11.5';

/** A decorative glyph. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  if (name !== 'tripod-outline') {
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={TRIPOD_PATH}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
