import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import type { ColorName } from '@/styles/tokens/colors';
import { CONTROL_HEIGHT, type ControlSize, RADIUS, SPACING } from '@/styles/tokens/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  gold: 'onGold',
  tonal: 'primary',
  outline: 'primary',
  danger: 'danger',
  link: 'goldText',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: ControlSize;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'regular',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      maxWidth: '100%',
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.button,
    },
    label: { flexShrink: 1 },
    small: { minHeight: CONTROL_HEIGHT.small, paddingHorizontal: SPACING.md },
    regular: { minHeight: CONTROL_HEIGHT.regular, paddingHorizontal: SPACING.lg },
    large: { minHeight: CONTROL_HEIGHT.large, paddingHorizontal: SPACING.lg },
    primary: { backgroundColor: colors.primary },
    gold: { backgroundColor: colors.gold },
    tonal: { backgroundColor: colors.primaryTint },
    outline: { paddingVertical: SPACING.xs - 1, borderWidth: 1, borderColor: colors.primary },
    danger: { backgroundColor: colors.dangerTint },
    link: { minWidth: CONTROL_HEIGHT.small, paddingHorizontal: SPACING.xs },
  });
