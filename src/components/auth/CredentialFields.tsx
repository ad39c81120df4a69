import { type ReactElement, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import type { TextFieldProps } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/schemas/credentialSchemas';

interface CredentialFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: Path<Values>;
}

export function EmailField<Values extends FieldValues>(
  fieldProps: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with a `username` field, even when it holds an email.
      autoComplete="username"
      returnKeyType="next"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="done"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
