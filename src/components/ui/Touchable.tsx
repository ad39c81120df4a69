import { type ReactElement, useContext } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SheetHiddenGetterContext } from '@/contexts/SheetHiddenContext';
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
  const getIsHidden = useContext(SheetHiddenGetterContext);

  function handlePress(event: GestureResponderEvent): void {
    // On a phone or in an old browser, a hardware keyboard can reach a hidden sheet's controls.
    if (!getIsHidden()) dispatchTap(event, () => onPress?.(event));
  }

  return (
    <Pressable
      role={role}
      {...getSpaceKeyProps(role)}
      onPress={handlePress}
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
