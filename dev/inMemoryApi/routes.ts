import * as accounts from './accounts';
import * as attendees from './attendees';
import * as auth from './auth';
import { type Database, omitTombstones, type OwnerScope } from './database';
import * as events from './events';
import { getStoredEvent } from './eventTransaction';
import { ignoreResends } from './idempotency';
import * as items from './items';
import { createLoanEntries } from './loans';
import * as schemas from './requestSchemas';

const { parseBody, parseList } = schemas;

interface OwnerRequest {
  token: string;
  eventId: string;
  recordId: string;
  since: number;
  idempotencyKey: string | undefined;
  body: unknown;
}

export const PUBLIC_ROUTES: Record<string, (database: Database, body: unknown) => unknown> = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/signup': (database, body) =>
    auth.signUp(database, parseBody(schemas.signupSchema, body)),
  'POST /auth/login': (database, body) =>
    auth.logIn(database, parseBody(schemas.loginSchema, body)),
  'POST /auth/apple': (database, body) =>
    auth.logInWithApple(database, parseBody(schemas.appleSignInSchema, body)),
  'POST /auth/reset': (database, body) =>
    auth.requestPasswordReset(database, parseBody(schemas.resetSchema, body).email),
  'POST /auth/reset/confirm': (database, body) =>
    auth.confirmPasswordReset(database, parseBody(schemas.resetConfirmSchema, body)),
  'POST /dev/apple/identity-token': (_database, body) =>
    auth.issueAppleToken(parseBody(schemas.appleClaimsSchema, body)),
};

export const OWNER_ROUTES: Record<string, (scope: OwnerScope, request: OwnerRequest) => unknown> = {
  'POST /auth/logout': ({ database }, { token }) => accounts.revokeSession(database, token),
  'GET /account': accounts.getAccount,
  'DELETE /account': accounts.deleteAccount,
  'PUT /account/entitlement': (scope, { body }) =>
    accounts.updateEntitlement(scope, parseBody(schemas.entitlementSchema, body)),

  'GET /events': events.listEvents,
  'POST /events': (scope, { body }) =>
    events.createEvent(scope, parseBody(schemas.eventCreateSchema, body)),
  'PATCH /events/{id}': ignoreResends((scope, { eventId, body }) =>
    events.updateEvent(scope, eventId, parseBody(schemas.eventUpdateSchema, body)),
  ),
  'DELETE /events/{id}': (scope, { eventId }) => events.deleteEvent(scope, eventId),
  'GET /events/{id}/changes': (scope, { eventId, since }) =>
    events.getChanges(scope, eventId, since),

  'GET /inventory': items.getInventory,
  'GET /events/{id}/items': (scope, { eventId }) =>
    omitTombstones(getStoredEvent(scope, eventId).items),
  'POST /events/{id}/items': (scope, { eventId, body }) =>
    items.createItems(scope, eventId, parseList(schemas.itemCreateSchema, body)),
  'PATCH /events/{id}/items/{id}': ignoreResends((scope, { eventId, recordId, body }) =>
    items.updateItem(scope, eventId, recordId, parseBody(schemas.itemUpdateSchema, body)),
  ),
  'DELETE /events/{id}/items/{id}': ignoreResends((scope, { eventId, recordId }) =>
    items.deleteItem(scope, eventId, recordId),
  ),

  'GET /events/{id}/attendees': (scope, { eventId }) =>
    omitTombstones(getStoredEvent(scope, eventId).attendees),
  'POST /events/{id}/attendees': (scope, { eventId, body }) =>
    attendees.createAttendees(scope, eventId, parseList(schemas.attendeeCreateSchema, body)),
  'PATCH /events/{id}/attendees/{id}': ignoreResends((scope, { eventId, recordId, body }) =>
    attendees.updateAttendee(
      scope,
      eventId,
      recordId,
      parseBody(schemas.attendeeUpdateSchema, body),
    ),
  ),
  'DELETE /events/{id}/attendees/{id}': ignoreResends((scope, { eventId, recordId }) =>
    attendees.deleteAttendee(scope, eventId, recordId),
  ),

  'GET /events/{id}/loans': (scope, { eventId }) => [
    ...getStoredEvent(scope, eventId).loans.values(),
  ],
  'POST /events/{id}/loans': (scope, { eventId, body }) =>
    createLoanEntries(scope, eventId, parseList(schemas.loanEntryCreateSchema, body)),
};
