const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 32;

interface TapEvent {
  /** When the finger was lifted, in milliseconds. On a busy device the handler runs much later. */
  timeStamp: number;
  /** Absent when Enter activates a tab, radio or checkbox in the web app. */
  nativeEvent?: {
    pageX: number;
    pageY: number;
    /** On a phone, this is the time of the lift, and `timeStamp` can be the time of dispatch. */
    timestamp?: number;
  };
}

let previousTap = { pageX: 0, pageY: 0, timeStamp: -Infinity };
let isSecondTap = false;

/** Runs the `handler` of a tap. Keyboards and screen readers activate a control with no position. */
export function dispatchTap(event: TapEvent, handler: () => void): void {
  const { pageX = 0, pageY = 0, timestamp: timeStamp = event.timeStamp } = event.nativeEvent ?? {};
  isSecondTap =
    pageX > 0 &&
    timeStamp - previousTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
  previousTap = { pageX, pageY, timeStamp };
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
