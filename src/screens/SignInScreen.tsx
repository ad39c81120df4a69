import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppleSignIn } from '@/components/auth/AppleSignIn';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthPrompt } from '@/components/auth/AuthPrompt';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { RemoveUserDataButton } from '@/components/auth/RemoveUserDataButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSession } from '@/contexts/SessionContext';
import { signInSchema } from '@/domain/schemas/credentialSchemas';
import { useSignIn } from '@/hooks/useSignIn';
import { logIn } from '@/services/authService';
import type { ScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth' });
  const { expiredUser } = useSession();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: expiredUser?.email ?? '', password: '' },
  });
  const { signIn, isRunning, errorMessage, errorCode } = useSignIn(logIn);
  const submitForm = handleSubmit(signIn);
  const isLockedOut = errorCode === 'account_locked';

  function openScreenWithEmail(routeName: 'SignUp' | 'PasswordReset'): void {
    const email = getValues('email').trim();
    navigation.navigate(routeName, email ? { email } : undefined);
  }

  const footer = (
    <>
      <AuthPrompt
        question={t('signIn.signUpPrompt')}
        linkLabel={t('signIn.signUpLink')}
        onPress={() => openScreenWithEmail('SignUp')}
      />
      {expiredUser && <RemoveUserDataButton userId={expiredUser.id} />}
    </>
  );

  return (
    <AuthLayout
      isFirstScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footer={footer}
    >
      {expiredUser && <Banner title={t('expired.title')} message={t('expired.message')} />}
      <AppleSignIn />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <ErrorBanner message={errorMessage} />
      <Button label={t('signIn.title')} isLoading={isRunning} onPress={submitForm} />
      <Button
        variant={isLockedOut ? 'tonal' : 'link'}
        label={t(isLockedOut ? 'signIn.resetPassword' : 'signIn.forgotPassword')}
        onPress={() => openScreenWithEmail('PasswordReset')}
      />
    </AuthLayout>
  );
}
