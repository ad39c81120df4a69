import { i18n } from './i18n';
import type { errors } from './locales/en/errors';

/** A newer server can send a `code` that this version does not know; it gets the general text. */
export function describeErrorCode(code: keyof typeof errors.codes): string {
  return i18n.t([`errors.codes.${code}`, 'errors.unexpected']);
}
