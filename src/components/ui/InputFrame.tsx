import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, type ControlSize, RADIUS, SPACING } from '@/styles/tokens/layout';

import { Icon, type IconName } from './Icon';

export interface InputFrameProps {
  icon?: IconName;
  /** A button inside the right edge, such as Clear. */
  accessory?: ReactNode;
  size?: ControlSize;
  isInvalid?: boolean;
}

export function InputFrame({
  icon,
  accessory,
  size = 'regular',
  isInvalid = false,
  isFocused = false,
  children,
}: InputFrameProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.frame,
        { minHeight: CONTROL_HEIGHT[size] },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
      {children}
      {accessory}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The padding offsets the wider focused border, so that the content does not move.
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.input,
      backgroundColor: colors.card,
    },
    focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  });
