import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import type { ColorName } from '@/styles/tokens/colors';
import { CONTROL_HEIGHT, RADIUS } from '@/styles/tokens/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  tonal: 'primary',
  header: 'headerText',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback={variant === 'plain' ? 'background' : 'opacity'}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    plain: {
      width: CONTROL_HEIGHT.small,
      height: CONTROL_HEIGHT.small,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
    },
    tonal: { backgroundColor: colors.primaryTint },
    header: { backgroundColor: colors.headerButton },
  });
