const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 32;

interface TapPosition {
  pageX: number;
  pageY: number;
}

let previousTap = { pageX: 0, pageY: 0, timeMs: -Infinity };
let isSecondTap = false;

/** Runs the `handler` of a tap. Keyboards and screen readers activate a control with no position. */
export function dispatchTap({ pageX, pageY }: TapPosition, handler: () => void): void {
  const timeMs = performance.now();
  isSecondTap =
    pageX > 0 &&
    timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
  previousTap = { pageX, pageY, timeMs };
  try {
    handler();
  } finally {
    isSecondTap = false;
  }
}

/**
 * Whether the running handler belongs to the second tap of a double tap. Screens update faster
 * than a finger taps twice, so that tap can land on a control that the user has not yet seen.
 */
export function isHandlingSecondTap(): boolean {
  return isSecondTap;
}
