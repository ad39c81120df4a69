import { useMemo } from 'react';

import { getAffectedIds } from '@/domain/writes';

import { useSyncSelector } from './useSyncSelector';

/** The ids of the events, items and attendees that have a refused write. */
export function useRefusedIds(): ReadonlySet<string> {
  // Selecting null for the usual empty list avoids a render on every change of the queue.
  const refusedWrites = useSyncSelector((client) => {
    const { refused } = client.getQueuedWrites();
    return refused.length > 0 ? refused : null;
  });
  return useMemo(
    () => new Set(refusedWrites?.flatMap((write) => [write.eventId, ...getAffectedIds(write)])),
    [refusedWrites],
  );
}
