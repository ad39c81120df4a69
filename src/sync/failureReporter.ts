import type { Connectivity } from '@/platform/connectivity/types';
import type { CrashReporter } from '@/platform/crashReporting/types';
import { ApiRequestError } from '@/services/apiProblem';

const REPORT_INTERVAL_MS = 60 * 60 * 1000;

export type ReportFailure = (error: unknown) => void;

/** Reports each distinct failure at most once an hour, however often sync retries. */
export function createFailureReporter(
  crashReporter: CrashReporter,
  connectivity: Connectivity,
): ReportFailure {
  const reportTimesMs = new Map<string, number>();
  return (error) => {
    const isRequestError = error instanceof ApiRequestError;
    if (isRequestError && !connectivity.isOnline()) return;

    const reportedAtMs = reportTimesMs.get(String(error)) ?? -Infinity;
    if (Math.abs(Date.now() - reportedAtMs) < REPORT_INTERVAL_MS) return;
    reportTimesMs.set(String(error), Date.now());

    if (isRequestError)
      crashReporter.reportSyncFailure({ route: error.route, status: error.status });
    else crashReporter.reportError(error);
  };
}
