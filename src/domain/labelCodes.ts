import type { GetRandomBytes } from './ids';

/** Omits 0, O, 1 and I. Its 32 characters divide 256, so a random byte picks one without bias. */
export const LABEL_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const LABEL_CODE_LENGTH = 8;

const PAYLOAD_PREFIX = 'GEAR:';
const LABEL_CODE_PATTERN = new RegExp(`^[${LABEL_ALPHABET}]{${LABEL_CODE_LENGTH}}$`);
const TYPED_SEPARATORS = /[\s\u2010-\u2015-]/g;

export function generateLabelCode(getRandomBytes: GetRandomBytes): string {
  return Array.from(getRandomBytes(LABEL_CODE_LENGTH), (byte) =>
    LABEL_ALPHABET.charAt(byte % LABEL_ALPHABET.length),
  ).join('');
}

export function formatLabelPayload(labelCode: string): string {
  return PAYLOAD_PREFIX + labelCode;
}

/** Returns the label code of a QR payload, or null if it is not exactly `GEAR:<code>`. */
export function parseLabelPayload(payload: string): string | null {
  const labelCode = payload.slice(PAYLOAD_PREFIX.length);
  return payload.startsWith(PAYLOAD_PREFIX) && LABEL_CODE_PATTERN.test(labelCode)
    ? labelCode
    : null;
}

/** Accepts a code or a payload in any letter case or width, with spaces or dashes. */
export function parseTypedLabelCode(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(TYPED_SEPARATORS, '').toUpperCase();
  return parseLabelPayload(compactText) ?? parseLabelPayload(formatLabelPayload(compactText));
}
