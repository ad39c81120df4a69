import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { createTextColorStyles } from '@/styles/colorStyles';
import type { ColorName } from '@/styles/tokens/colors';
import { MONOSPACE_FONT, type TextVariant, TYPOGRAPHY } from '@/styles/tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isMonospace?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  // Explicit, so that a right-to-left name stays aligned with the other rows.
  align = 'left',
  isMonospace = false,
  maxFontSizeMultiplier = 2,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useStyles(createTextColorStyles);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        styles[align],
        isMonospace && styles.monospace,
        colorStyles[color],
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  monospace: { fontFamily: MONOSPACE_FONT },
});
