import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { countCodePoints } from '@/utils/text';

import { removeUnstorableCharacters } from '../fields';
import { TEXT_LIMITS } from '../limits';

/** An optional text field with the server's rules: trimmed, and at most `limit` code points. */
export function createTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= limit, i18n.t('errors.tooLong', { limit }))
    .refine(
      (text) => text === removeUnstorableCharacters(text),
      i18n.t('errors.unsupportedCharacter'),
    );
}

export const nameSchema = createTextSchema(TEXT_LIMITS.name).min(1, i18n.t('errors.nameRequired'));
