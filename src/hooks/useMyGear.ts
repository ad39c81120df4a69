import { useMemo, useState } from 'react';

import type { EventView } from '@/domain/eventView';
import { type ReuseWarning, selectItemsOfEvent, selectReusableItems } from '@/domain/labelReuse';
import type { Event, Item } from '@/types/models';
import type { Resource } from '@/types/resource';

import { useEvents } from './useEvents';
import { useEventView } from './useEventView';
import { useInventory } from './useInventory';
import { useReuseWarnings } from './useReuseWarnings';
import type { Selection } from './useSelection';

interface GearSource {
  /** The other events that have items, newest first. */
  events: Event[];
  /** Null stands for all events. */
  selectedEvent: Event | null;
  /** Of the selected event's records. */
  status: Resource<EventView>['status'];
  selectEvent: (eventId: string | null) => void;
}

export interface MyGear {
  /** `unavailable`: other events have items, but the inventory has not been read or pulled yet. */
  status: 'ready' | 'firstUse' | 'allAdded' | 'unavailable';
  /** The source's items that are not in this event yet, by name. */
  items: Item[];
  selectedItems: Item[];
  selection: Selection;
  warnings: ReadonlyMap<string, ReuseWarning>;
  source: GearSource;
}

/** Items and warnings can arrive late, so only the user's choices are state, over a live default. */
function useGearSelection(items: Item[], warnings: MyGear['warnings']): Selection {
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const selectedIds = new Set(
    items
      .filter((item) => choicesById[item.id] ?? !warnings.has(item.labelCode))
      .map((item) => item.id),
  );
  return {
    selectedIds,
    toggleId: (id) => setChoicesById({ ...choicesById, [id]: !selectedIds.has(id) }),
    selectIds: (ids) => {
      const chosenIds = new Set(ids);
      setChoicesById(Object.fromEntries(items.map(({ id }) => [id, chosenIds.has(id)])));
    },
  };
}

export function useMyGear(view: EventView): MyGear {
  const eventId = view.event.id;
  const inventory = useInventory();
  const warnings = useReuseWarnings(eventId);
  const events = (useEvents().data ?? []).filter(
    (event) => event.id !== eventId && event.itemCount > 0,
  );
  const [sourceEventId, selectEvent] = useState<string | null>(null);
  const sourceResource = useEventView(sourceEventId ?? eventId);
  const sourceView = sourceResource.data;

  const reusableItems = useMemo(() => selectReusableItems(view, inventory), [view, inventory]);
  const items = useMemo(
    () =>
      sourceEventId ? selectItemsOfEvent(reusableItems, sourceEventId, sourceView) : reusableItems,
    [reusableItems, sourceEventId, sourceView],
  );
  const selection = useGearSelection(items, warnings);

  function getStatus(): MyGear['status'] {
    if (reusableItems.length > 0) return 'ready';
    if (events.length === 0) return 'firstUse';
    return inventory.length > 0 ? 'allAdded' : 'unavailable';
  }

  const selectedEvent = events.find((event) => event.id === sourceEventId) ?? null;
  return {
    status: getStatus(),
    items,
    selectedItems: items.filter((item) => selection.selectedIds.has(item.id)),
    selection,
    warnings,
    source: { events, selectedEvent, status: sourceResource.status, selectEvent },
  };
}
