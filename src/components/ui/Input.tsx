import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SheetHiddenContext } from '@/contexts/SheetHiddenContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { SPACING } from '@/styles/tokens/layout';
import { MONOSPACE_FONT, TYPOGRAPHY } from '@/styles/tokens/typography';

import { InputFrame, type InputFrameProps } from './InputFrame';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bottom sheet provides its own input component; see `SheetTextInput`. */
export const InputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface InputProps extends InputFrameProps, Omit<NativeInputProps, 'style'> {
  isMonospace?: boolean;
  /** Replaces the default height range of a multiline input. */
  height?: number;
}

/** A text input without a visible label. Prefer `TextField` or `SearchField`. */
export function Input({
  icon,
  accessory,
  size,
  isInvalid,
  isMonospace,
  height,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const inputComponent = useContext(InputComponentContext);
  const isHidden = useContext(SheetHiddenContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame {...{ icon, accessory, size, isInvalid, isFocused }}>
      {createElement(inputComponent, {
        editable: !isHidden,
        placeholderTextColor: colors.textSecondary,
        keyboardAppearance: isDark ? 'dark' : 'light',
        maxFontSizeMultiplier: 2,
        style: [
          styles.input,
          inputProps.multiline && styles.multiline,
          isMonospace && styles.monospace,
          height !== undefined && { minHeight: height, maxHeight: height },
        ],
        ...inputProps,
        onFocus: (event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        },
        onBlur: (event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        },
      })}
    </InputFrame>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      color: colors.text,
      fontSize: TYPOGRAPHY.body.fontSize,
      // InputFrame draws the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, maxHeight: 220, paddingTop: SPACING.md, textAlignVertical: 'top' },
    monospace: { fontFamily: MONOSPACE_FONT, letterSpacing: 2 },
  });
