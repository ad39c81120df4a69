const REPEAT_SCAN_INTERVAL_MS = 2000;

interface RepeatScanFilter {
  /** Records a detection of `payload`, and returns whether it counts as a new scan. */
  acceptScan(payload: string): boolean;
  /** While paused, every detection is ignored and no recent payload expires. */
  setPaused(isPaused: boolean): void;
}

/**
 * A camera reports a code on every frame. Each detection restarts that code's own interval, so any
 * number of labels held in view are accepted once each.
 */
export function createRepeatScanFilter(getNowMs = () => performance.now()): RepeatScanFilter {
  const lastSeenMsByPayload = new Map<string, number>();
  let isPaused = false;

  function deleteExpiredPayloads(): void {
    for (const [payload, lastSeenMs] of lastSeenMsByPayload) {
      if (getNowMs() - lastSeenMs >= REPEAT_SCAN_INTERVAL_MS) lastSeenMsByPayload.delete(payload);
    }
  }

  function restartIntervals(): void {
    for (const payload of lastSeenMsByPayload.keys()) lastSeenMsByPayload.set(payload, getNowMs());
  }

  return {
    acceptScan(payload) {
      if (isPaused) return false;
      deleteExpiredPayloads();
      const isRepeat = lastSeenMsByPayload.has(payload);
      lastSeenMsByPayload.set(payload, getNowMs());
      return !isRepeat;
    },

    setPaused(shouldPause) {
      if (shouldPause === isPaused) return;
      isPaused = shouldPause;
      if (isPaused) deleteExpiredPayloads();
      else restartIntervals();
    },
  };
}
