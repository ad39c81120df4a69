import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppleSignIn } from '@/components/auth/AppleSignIn';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthPrompt } from '@/components/auth/AuthPrompt';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Text } from '@/components/ui/Text';
import { signUpSchema } from '@/domain/schemas/credentialSchemas';
import { useSignIn } from '@/hooks/useSignIn';
import { signUp } from '@/services/authService';
import type { ScreenProps } from '@/types/navigation';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'auth' });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { signIn, isRunning, errorMessage } = useSignIn(signUp);
  const submitForm = handleSubmit(signIn);
  const footer = (
    <AuthPrompt
      question={t('signUp.signInPrompt')}
      linkLabel={t('signIn.title')}
      onPress={navigation.goBack}
    />
  );

  return (
    <AuthLayout title={t('signUp.title')} subtitle={t('signUp.subtitle')} footer={footer}>
      <AppleSignIn />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField isNew control={control} name="password" onSubmitEditing={submitForm} />
      <ErrorBanner message={errorMessage} />
      <Button label={t('signUp.submit')} isLoading={isRunning} onPress={submitForm} />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('signUp.agreement')}
        </Text>
        <LegalLinks />
      </View>
    </AuthLayout>
  );
}
