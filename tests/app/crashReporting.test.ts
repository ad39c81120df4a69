import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/platform/crashReporting/crashReporter';
import { createSentryReporter } from '@/platform/crashReporting/sentryReporter';

afterAll(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';
  const previousClient = Sentry.getClient();

  createCrashReporter().reportError(new Error('Failed'));

  expect(Sentry.getClient()).toBe(previousClient);
});

// Without its native module, the real SDK sends events through `fetch`.
it('sends an error to Sentry without the token or the contact note that it carries', async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  const reporter = createSentryReporter('http://key@127.0.0.1/1');
  const error = Object.assign(new Error('Cannot store {"contact":"Room 12"}'), {
    config: { headers: { Authorization: 'Bearer secret-token' } },
  });
  Sentry.addBreadcrumb({ message: 'Pressed Dana, Room 12' });

  reporter.reportError(error);
  await Sentry.flush();

  const [, request] = fetch.mock.calls.find(([url]) => url.includes('/envelope/'));
  expect(request.body).toContain('Cannot store {[redacted]');
  expect(request.body).not.toMatch(/Room 12|secret-token/);
});
