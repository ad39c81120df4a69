import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSignIn } from '@/hooks/useSignIn';
import { logInWithApple } from '@/services/authService';

import { AppleButton } from './AppleButton/AppleButton';

/** Apple's button, and the "or" that leads to the email form. Nothing where it is unavailable. */
export function AppleSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { appleAuthentication, crashReporter } = useDependencies();
  const [isAvailable, setIsAvailable] = useState(false);
  const { signIn, isRunning, errorMessage } = useSignIn(async (api) => {
    const credential = await appleAuthentication.requestCredential();
    return credential && logInWithApple(api, credential);
  });

  useEffect(() => {
    appleAuthentication.isAvailable().then(setIsAvailable, crashReporter.reportError);
  }, [appleAuthentication, crashReporter]);

  if (!isAvailable) return null;
  return (
    <>
      {isRunning ? (
        <Button variant="tonal" label={t('auth.signInWithApple')} isLoading onPress={signIn} />
      ) : (
        <AppleButton onPress={signIn} />
      )}
      <ErrorBanner message={errorMessage} />
      <Text variant="detail" color="textSecondary" align="center">
        {t('auth.or')}
      </Text>
    </>
  );
}
