import { createFocusTrap } from 'focus-trap';
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

interface DialogFocusProps {
  /** Must belong to an earlier sibling, so that it is set before the layout effect runs. */
  panelRef: RefObject<HTMLElement | null>;
  onEscape: () => void;
}

let lastOpener: HTMLElement | null = null;

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

/** A dialog that replaces another one inherits its opener. */
function captureOpener(): HTMLElement | null {
  if (!isDialogOpen()) lastOpener = document.activeElement as HTMLElement | null;
  return lastOpener;
}

/** Keeps the focus in the web app's open dialog, then returns it to the control that opened it. */
export function DialogFocus({ panelRef, onEscape }: DialogFocusProps): null {
  // Captured while rendering, because an `autoFocus` field takes the focus before any effect.
  const [opener] = useState(captureOpener);
  const handleEscape = useEffectEvent(onEscape);

  useLayoutEffect(() => {
    const panel = panelRef.current;
    if (!panel) return undefined;
    // Not the first button, which the Enter of a keyboard scanner would press.
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });

    const trap = createFocusTrap(panel, {
      initialFocus: () => !panel.contains(document.activeElement) && panel,
      fallbackFocus: panel,
      allowOutsideClick: true,
      escapeDeactivates: false,
      returnFocusOnDeactivate: false,
    });
    // Activation inspects every control, which can wait until the dialog is drawn.
    const activationTimer = setTimeout(() => trap.activate());

    // Not `keydown`, whose propagation `TextInput` stops.
    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !trap.paused) handleEscape();
    }

    document.addEventListener('keyup', handleKeyUp);
    return () => {
      document.removeEventListener('keyup', handleKeyUp);
      clearTimeout(activationTimer);
      trap.deactivate();
    };
  }, [panelRef]);

  useEffect(() => {
    const panel = panelRef.current;
    return () => {
      const { activeElement, body } = document;
      const isFocusLost = activeElement === body || panel?.contains(activeElement);
      if (isFocusLost && !isDialogOpen()) opener?.focus({ preventScroll: true });
    };
  }, [opener, panelRef]);

  return null;
}
