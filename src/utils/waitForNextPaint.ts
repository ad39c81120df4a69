/** Lets a progress indicator appear before synchronous work blocks the thread. */
export function waitForNextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
