import type { EventSummary } from '@/domain/eventView';
import type { Resource } from '@/types/resource';

import { useCachedResource } from './useCachedResource';

/** The user's events, newest first, with queued writes applied. */
export function useEvents(): Resource<EventSummary[]> {
  return useCachedResource(
    'events',
    (client) => client.loader.loadEvents(),
    (client) => client.views.getEvents(),
  );
}
