import type { EventView } from '@/domain/eventView';
import type { Resource } from '@/types/resource';

import { useCachedResource } from './useCachedResource';

export function useEventView(eventId: string): Resource<EventView> {
  return useCachedResource(
    `events/${eventId}`,
    (client) => client.loader.loadEvent(eventId),
    (client) => client.views.getEventView(eventId),
  );
}
