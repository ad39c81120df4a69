import { useEffect, useState } from 'react';

let opener: HTMLElement | null = null;

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal]') !== null;
}

/** A dialog that replaces another one inherits its opener. */
function captureOpener(): HTMLElement | null {
  if (!isDialogOpen()) opener = document.activeElement as HTMLElement | null;
  return opener;
}

/**
 * Returns the focus to the control that opened the web app's dialog. `Modal` records that control
 * too late when the dialog has an `autoFocus` field.
 */
export function useFocusReturn(): void {
  const [element] = useState(captureOpener);
  useEffect(
    () => () => {
      const isFocusLost = !isDialogOpen() && document.activeElement === document.body;
      if (isFocusLost) element?.focus({ preventScroll: true });
    },
    [element],
  );
}
