import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSession } from '@/contexts/SessionContext';
import { resetConfirmSchema } from '@/domain/schemas/credentialSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSignIn } from '@/hooks/useSignIn';
import { showToast } from '@/platform/feedback';
import { confirmPasswordReset, requestPasswordReset } from '@/services/authService';

import { PasswordField } from './CredentialFields';

export function ResetConfirmForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: { code: '', password: '' },
  });
  const { signIn, isRunning, errorMessage } = useSignIn(confirmPasswordReset);
  const resendAction = useAsyncAction(async () => {
    await requestPasswordReset(api, email);
    showToast({ tone: 'success', title: t('auth.reset.resent') });
  });
  const submitForm = handleSubmit((fields) => signIn({ email, ...fields }));

  return (
    <>
      <Banner icon="mail-outline" message={t('auth.reset.sentTo', { email })} />
      <FormTextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        icon="keypad-outline"
        isMonospace
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button label={t('auth.reset.submit')} isLoading={isRunning} onPress={submitForm} />
      <ErrorBanner message={resendAction.errorMessage} />
      <Button
        variant="link"
        label={t('auth.reset.resend')}
        isLoading={resendAction.isRunning}
        onPress={resendAction.runAction}
      />
    </>
  );
}
