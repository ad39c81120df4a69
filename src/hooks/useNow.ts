import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time in epoch milliseconds, refreshed often enough for durations in minutes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
