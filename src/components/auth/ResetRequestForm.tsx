import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSession } from '@/contexts/SessionContext';
import { resetRequestSchema } from '@/domain/schemas/credentialSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { requestPasswordReset } from '@/services/authService';

import { EmailField } from './CredentialFields';

interface ResetRequestFormProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onContinue,
}: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { runAction, isRunning, errorMessage } = useAsyncAction(async (email: string) => {
    await requestPasswordReset(api, email);
    onContinue(email);
  });
  const submitForm = handleSubmit(({ email }) => runAction(email));

  return (
    <>
      <EmailField
        control={control}
        name="email"
        autoFocus={!initialEmail}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button label={t('auth.reset.send')} isLoading={isRunning} onPress={submitForm} />
      <Button
        variant="link"
        label={t('auth.reset.hasCode')}
        onPress={handleSubmit(({ email }) => onContinue(email))}
      />
    </>
  );
}
