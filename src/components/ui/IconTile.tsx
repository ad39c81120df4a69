import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/styles/tokens/colors';
import { RADIUS } from '@/styles/tokens/layout';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  round: { borderRadius: RADIUS.pill },
});
