import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';
import type { CrashReporter } from './types';

/** Starts Sentry, which then also receives unhandled errors. */
export function createSentryReporter(dsn: string): CrashReporter {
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
