import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, RADIUS } from '@/styles/tokens/layout';

export function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      testID="apple-button"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={RADIUS.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: CONTROL_HEIGHT.regular },
});
