import type { CrashReporter } from './types';

const DISABLED_REPORTER: CrashReporter = {
  reportError: () => undefined,
  reportSyncFailure: () => undefined,
};

/** Reports to Sentry if `EXPO_PUBLIC_SENTRY_DSN` is set at build time, and otherwise nowhere. */
export function createCrashReporter(): CrashReporter {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without a DSN, Metro removes this branch and the SDK with it.
    const sentryReporter: typeof import('./sentryReporter') = require('./sentryReporter');
    return sentryReporter.createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  }
  return DISABLED_REPORTER;
}
