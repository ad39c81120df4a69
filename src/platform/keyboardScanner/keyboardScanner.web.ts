import { createTypedScanDetector } from '@/domain/scanning/typedScanDetector';

import type { SubscribeToTypedScans } from './types';

type TextField = HTMLInputElement | HTMLTextAreaElement;

function isTextField(target: EventTarget | null): target is TextField {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function removeTypedText(field: TextField, text: string): void {
  const caretIndex = field.selectionStart ?? 0;
  if (!field.value.slice(0, caretIndex).endsWith(text)) return;
  field.setRangeText('', caretIndex - text.length, caretIndex);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

export const subscribeToTypedScans: SubscribeToTypedScans = (listener) => {
  const detectPayload = createTypedScanDetector();

  function handleKeyDown(event: KeyboardEvent): void {
    const { key, target, timeStamp } = event;
    const payload = detectPayload({ key, timeMs: timeStamp, isInTextField: isTextField(target) });
    if (payload === null) return;

    // The scanner's final key must not reach the focused control.
    event.preventDefault();
    event.stopPropagation();
    if (isTextField(target)) removeTypedText(target, payload);
    listener({ payload, isDialogOpen: document.querySelector('[aria-modal="true"]') !== null });
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
};
