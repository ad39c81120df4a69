import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { ResetConfirmForm } from '@/components/auth/ResetConfirmForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { Button } from '@/components/ui/Button';
import { RESET_CODE_LENGTH } from '@/domain/schemas/credentialSchemas';
import type { ScreenProps } from '@/types/navigation';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth.reset' });
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeStep, setIsCodeStep] = useState(false);

  function openCodeStep(confirmedEmail: string): void {
    setEmail(confirmedEmail);
    setIsCodeStep(true);
  }

  if (!isCodeStep) {
    return (
      <AuthLayout title={t('title')} subtitle={t('subtitle', { length: RESET_CODE_LENGTH })}>
        <ResetRequestForm initialEmail={email} onContinue={openCodeStep} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('codeTitle')}
      subtitle={t('codeSubtitle')}
      footer={
        <Button variant="link" label={t('changeEmail')} onPress={() => setIsCodeStep(false)} />
      }
    >
      <ResetConfirmForm email={email} />
    </AuthLayout>
  );
}
