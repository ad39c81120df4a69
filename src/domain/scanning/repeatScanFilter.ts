const REPEAT_SCAN_INTERVAL_MS = 2000;

interface RepeatScanFilter {
  /** Records a detection of `payload`, and returns whether it counts as a new scan. */
  acceptScan(payload: string): boolean;
  /** While paused, every detection is ignored and no interval elapses. */
  setPaused(isPaused: boolean): void;
}

/**
 * A camera reports a code on every frame. Each detection restarts that code's own interval, so any
 * number of labels held in view are accepted once each.
 */
export function createRepeatScanFilter(getNowMs = () => performance.now()): RepeatScanFilter {
  const lastSeenMsByPayload = new Map<string, number>();
  let pausedAtMs: number | null = null;

  function deleteExpiredPayloads(): void {
    for (const [payload, lastSeenMs] of lastSeenMsByPayload) {
      if (getNowMs() - lastSeenMs >= REPEAT_SCAN_INTERVAL_MS) lastSeenMsByPayload.delete(payload);
    }
  }

  function extendIntervals(durationMs: number): void {
    for (const [payload, lastSeenMs] of lastSeenMsByPayload) {
      lastSeenMsByPayload.set(payload, lastSeenMs + durationMs);
    }
  }

  return {
    acceptScan(payload) {
      if (pausedAtMs !== null) return false;
      deleteExpiredPayloads();
      const isRepeat = lastSeenMsByPayload.has(payload);
      lastSeenMsByPayload.set(payload, getNowMs());
      return !isRepeat;
    },

    setPaused(isPaused) {
      if (pausedAtMs !== null) extendIntervals(getNowMs() - pausedAtMs);
      pausedAtMs = isPaused ? getNowMs() : null;
    },
  };
}
