import { formatLabelPayload, LABEL_CODE_LENGTH, parseLabelPayload } from './labelCodes';

const PAYLOAD_LENGTH = formatLabelPayload('').length + LABEL_CODE_LENGTH;
const TERMINATOR_KEYS = new Set(['Enter', 'Tab']);
const CHARACTER_KEY = /^\S$/;
/** Long enough for a Bluetooth scanner's slowest setting. */
const MAX_KEY_INTERVAL_MS = 500;
const MIN_FOREIGN_PAYLOAD_LENGTH = 4;

interface Keystroke {
  /** A `KeyboardEvent.key` value. */
  key: string;
  timeMs: number;
  isInTextField: boolean;
}

/** Like `parseLabelPayload`, in any letter case: Caps Lock inverts what a scanner types. */
export function parseTypedPayload(payload: string): string | null {
  return parseLabelPayload(payload.toUpperCase());
}

/**
 * Returns a function that takes each keystroke and returns the payload that it terminates, or null.
 * In a text field only a gear label's payload counts, because any other text may be the user's.
 */
export function createTypedScanDetector(): (keystroke: Keystroke) => string | null {
  let buffer = '';
  let previousTimeMs = 0;

  return ({ key, timeMs, isInTextField }) => {
    if (timeMs - previousTimeMs > MAX_KEY_INTERVAL_MS) buffer = '';
    previousTimeMs = timeMs;
    if (CHARACTER_KEY.test(key)) buffer += key;
    if (!TERMINATOR_KEYS.has(key)) return null;

    const text = buffer;
    buffer = '';
    const suffix = text.slice(-PAYLOAD_LENGTH);
    if (parseTypedPayload(suffix)) return suffix;
    return !isInTextField && text.length >= MIN_FOREIGN_PAYLOAD_LENGTH ? text : null;
  };
}
