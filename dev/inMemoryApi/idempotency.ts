import type { Changes } from '@/types/models';

import type { OwnerScope } from './database';
import { getStoredEvent } from './eventTransaction';

interface EditRequest {
  eventId: string;
  recordId: string;
  idempotencyKey: string | undefined;
}

/** Wraps the `handler` of an edit or deletion, so that a resend only returns the stored record. */
export function ignoreResends<Request extends EditRequest>(
  handler: (scope: OwnerScope, request: Request) => Changes,
): typeof handler {
  return (scope, request) => {
    const { eventId, recordId, idempotencyKey } = request;
    if (!idempotencyKey) return handler(scope, request);

    const { event, items, attendees, idempotencyKeys } = getStoredEvent(scope, eventId);
    if (idempotencyKeys.has(idempotencyKey)) {
      const isRequested = ({ id }: { id: string }): boolean => id === recordId;
      return {
        event,
        items: [...items.values()].filter(isRequested),
        attendees: [...attendees.values()].filter(isRequested),
        loans: [],
      };
    }
    const changes = handler(scope, request);
    idempotencyKeys.add(idempotencyKey);
    return changes;
  };
}
