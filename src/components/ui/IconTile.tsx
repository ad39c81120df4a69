import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { createBackgroundStyles } from '@/styles/colorStyles';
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
  const backgrounds = useStyles(createBackgroundStyles);
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        backgrounds[`${tone}Tint`],
        { width: size, height: size },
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
