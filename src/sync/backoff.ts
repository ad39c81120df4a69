const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules retries with exponential delays, and jitter so that devices do not retry together. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  isWaiting(): boolean {
    return this.timer !== undefined;
  }

  schedule(retry: () => void): void {
    this.cancel();
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  reset(): void {
    this.cancel();
    this.failureCount = 0;
  }
}
