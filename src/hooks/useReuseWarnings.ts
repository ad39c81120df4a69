import { useMemo, useState } from 'react';
import useSWR from 'swr';

import { useSyncClient } from '@/contexts/SyncContext';
import type { EventView } from '@/domain/eventView';
import { findReuseWarnings, type ReuseWarning } from '@/domain/labelReuse';
import type { Event } from '@/types/models';
import { createMemo } from '@/utils/createMemo';

import { useEvents } from './useEvents';
import { useInventory } from './useInventory';
import { useSyncSelector } from './useSyncSelector';

/** An item of a recent event can have been retired after the next event was set up. */
const RECENT_EVENT_COUNT = 3;

function canHoldWarning({ status, onLoanCount }: Event, index: number): boolean {
  return status === 'active' || onLoanCount > 0 || index < RECENT_EVENT_COUNT;
}

/** Loads the events, and returns the views of those that are in memory. */
function useEventViews(eventIds: string[]): EventView[] {
  const client = useSyncClient();
  const [memoizeViews] = useState(() => createMemo<EventView[]>());
  useSWR(['eventViews', ...eventIds], () =>
    Promise.allSettled(eventIds.map((eventId) => client.loader.loadEvent(eventId))),
  );
  return useSyncSelector(({ views }) => {
    const loadedViews = eventIds.flatMap((eventId) => views.getEventView(eventId) ?? []);
    return memoizeViews(loadedViews, () => loadedViews);
  });
}

/** The label codes that are on loan or retired in an event other than `eventId`. */
export function useReuseWarnings(eventId: string): ReadonlyMap<string, ReuseWarning> {
  const inventory = useInventory();
  const events = useEvents().data;
  const otherEvents = useMemo(
    () => events?.filter((event) => event.id !== eventId) ?? [],
    [events, eventId],
  );
  const otherViews = useEventViews(otherEvents.filter(canHoldWarning).map((event) => event.id));
  return useMemo(
    () => findReuseWarnings(inventory, otherEvents, otherViews),
    [inventory, otherEvents, otherViews],
  );
}
