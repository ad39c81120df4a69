import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';

export function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Button
      testID="apple-button"
      icon="logo-apple"
      label={t('auth.signInWithApple')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { backgroundColor: colors.appleButton },
  });
