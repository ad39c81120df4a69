import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SPACING } from '@/styles/tokens/layout';

import { Button } from './Button';
import type { IconName } from './Icon';

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Button
      variant="gold"
      size="large"
      style={[styles.button, { bottom: insets.bottom + SPACING.lg }]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: 60,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
});
