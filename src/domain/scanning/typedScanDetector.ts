import { formatLabelPayload, LABEL_CODE_LENGTH, parseLabelPayload } from '../labelCodes';

const PAYLOAD_LENGTH = formatLabelPayload('').length + LABEL_CODE_LENGTH;
const TERMINATOR_KEYS = new Set(['Enter', 'Tab']);
const CHARACTER_KEY = /^\S$/;
/** A gear label's prefix identifies it, so its keystrokes may stall, as they do over Bluetooth. */
const MAX_KEY_INTERVAL_MS = 5000;
/** Any other barcode differs from stray keystrokes only by its speed. */
const MAX_BURST_INTERVAL_MS = 500;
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
  let burstStartIndex = 0;
  let previousTimeMs = 0;

  return ({ key, timeMs, isInTextField }) => {
    if (timeMs - previousTimeMs > MAX_KEY_INTERVAL_MS) buffer = '';
    if (timeMs - previousTimeMs > MAX_BURST_INTERVAL_MS) burstStartIndex = buffer.length;
    previousTimeMs = timeMs;
    if (CHARACTER_KEY.test(key)) buffer += key;
    if (!TERMINATOR_KEYS.has(key)) return null;

    const suffix = buffer.slice(-PAYLOAD_LENGTH);
    const burst = buffer.slice(burstStartIndex);
    buffer = '';
    burstStartIndex = 0;
    if (parseTypedPayload(suffix)) return suffix;
    return !isInTextField && burst.length >= MIN_FOREIGN_PAYLOAD_LENGTH ? burst : null;
  };
}
