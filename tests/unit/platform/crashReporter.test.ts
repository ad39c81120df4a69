import * as Sentry from '@sentry/react-native';

import { scrubEvent } from '@/platform/crashReporting/scrubEvent';
import { createSentryReporter } from '@/platform/crashReporting/sentryReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'http://key@127.0.0.1/1';
const FAILURE = { route: 'POST /events/{id}/loans', status: 503 };

function buildErrorEvent(value: string) {
  return {
    type: undefined,
    exception: { values: [{ type: 'Error', value, stacktrace: { frames: [{ lineno: 7 }] } }] },
  };
}

beforeEach(() => jest.clearAllMocks());

describe('createSentryReporter', () => {
  it('starts Sentry with scrubbing and without breadcrumbs', () => {
    createSentryReporter(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ dsn: DSN, beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
    );
  });

  it('reports only the route and status of a sync failure', () => {
    createSentryReporter(DSN).reportSyncFailure({ ...FAILURE, body: 'Room 12' });

    const message = 'Sync request failed: route=POST /events/{id}/loans, status=503';
    expect(Sentry.captureException).toHaveBeenCalledWith(new Error(message), {
      fingerprint: [message],
    });
  });
});

describe('scrubEvent', () => {
  it('drops the request, user, extra data and breadcrumbs', () => {
    const event = {
      ...buildErrorEvent('Failed'),
      request: { headers: { Authorization: 'Bearer abc' } },
      user: { email: 'alex@example.com' },
      extra: { attendee: { contact: 'Room 12' } },
      breadcrumbs: [{ message: 'Dana, Room 12' }],
    };

    expect(scrubEvent(event)).toEqual(buildErrorEvent('Failed'));
  });

  it.each([
    ['a serialised record', 'Cannot store {"contact":"Room \\"12\\""}', 'Cannot store {[redacted]'],
    ['a bearer header', 'Sent Bearer abc.def twice', 'Sent [redacted] twice'],
    ['a session token', 'Invalid eyJhbGci.eyJzdWIi.c2ln-_', 'Invalid [redacted]'],
    ['an email address', 'Cannot open mailto:dana@example.com', 'Cannot open [redacted]'],
    ['a phone number', 'Cannot open tel:+44 7700 900123', 'Cannot open tel:[redacted]'],
  ])('redacts %s in a message', (_description, message, expectedMessage) => {
    expect(scrubEvent(buildErrorEvent(message))).toEqual(buildErrorEvent(expectedMessage));
  });

  it('keeps the message and stack of an ordinary error', () => {
    const event = buildErrorEvent("Cannot read property 'name' of undefined");

    expect(scrubEvent(event)).toEqual(event);
  });
});
