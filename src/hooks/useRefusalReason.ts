import type { RefusedWrite } from '@/domain/writes';

import { useSyncSelector } from './useSyncSelector';

type RefusalReason = RefusedWrite['refusal']['code'] | 'event_reopened' | 'event_deleted';

/** Returns a function that refines a write's refusal code with the current state of its event. */
export function useRefusalReason(): (write: RefusedWrite) => RefusalReason {
  const events = useSyncSelector((client) => client.views.getEvents());
  return ({ eventId, refusal: { code } }) => {
    const event = events?.find(({ id }) => id === eventId);
    if (code === 'event_closed' && event?.status === 'active') return 'event_reopened';
    if (code === 'not_found' && events && !event) return 'event_deleted';
    return code;
  };
}
