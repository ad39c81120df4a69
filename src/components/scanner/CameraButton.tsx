import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS } from '@/styles/tokens/layout';

interface CameraButtonProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** Shown in place of an icon. */
  text?: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** A round button on top of the camera preview. */
export const CameraButton = memo(function CameraButton({
  label,
  icon,
  text,
  isOn,
  onPress,
}: CameraButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const color = isOn ? 'onGold' : 'onCamera';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.button, isOn && styles.on]}
    >
      {icon ? (
        <Icon name={icon} size={24} color={color} />
      ) : (
        <Text variant="bodyStrong" color={color} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: CONTROL_HEIGHT.large,
      height: CONTROL_HEIGHT.large,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.cameraControl,
    },
    on: { backgroundColor: colors.gold },
  });
