import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';
import type { CrashReporter } from './types';

const DISABLED_REPORTER: CrashReporter = {
  reportError: () => undefined,
  reportSyncFailure: () => undefined,
};

/** Starts Sentry, which then also receives unhandled errors. Without a DSN, nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return DISABLED_REPORTER;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, URLs and the labels of pressed controls, which name people.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportSyncFailure({ route, status }) {
      const message = `Sync request failed: route=${route}, status=${status}`;
      Sentry.captureException(new Error(message), { fingerprint: [message] });
    },
  };
}
