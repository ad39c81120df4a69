import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { dispatchTap } from '@/utils/doubleTap';

import { getSpaceKeyProps } from './spaceKey';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `opacity` suits filled controls, `background` rows and cards, `headerBackground` the sidebar. */
  feedback?: 'opacity' | 'background' | 'headerBackground';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and pressed, hovered and disabled states. */
export function Touchable({
  feedback = 'opacity',
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role={role}
      {...getSpaceKeyProps(role)}
      onPress={(event) => dispatchTap(event, () => onPress?.(event))}
      style={({ pressed, hovered }) => [
        style,
        (hovered || pressed) && styles[feedback],
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    opacity: { opacity: 0.88 },
    background: { backgroundColor: colors.hover },
    headerBackground: { backgroundColor: colors.headerButton },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
  });
