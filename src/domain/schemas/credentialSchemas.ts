import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { countCodePoints } from '@/utils/text';

import { createTextSchema } from './textSchemas';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// zod's own email format refuses the international addresses that the server accepts.
const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .min(1, i18n.t('auth.emailRequired'))
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, i18n.t('auth.emailInvalid'));

function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodString {
  return z
    .string()
    .refine((password) => countCodePoints(password) >= minLength, tooShortMessage)
    .refine(
      (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
      i18n.t('errors.tooLong', { limit: MAX_PASSWORD_LENGTH }),
    );
}

const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  i18n.t('auth.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(RESET_CODE_LENGTH, i18n.t('auth.reset.codeInvalid', { length: RESET_CODE_LENGTH }));

export const signInSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(1, i18n.t('auth.passwordRequired')),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });
