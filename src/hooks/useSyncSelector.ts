import { useSyncExternalStore } from 'react';

import { useSyncClient } from '@/contexts/SyncContext';
import type { SyncClient } from '@/sync/syncClient';

/** Re-renders only when the identity of the selected value changes. */
export function useSyncSelector<Value>(select: (client: SyncClient) => Value): Value {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribe, () => select(client));
}
