import useSWR from 'swr';

import { useSyncClient } from '@/contexts/SyncContext';
import type { Item } from '@/types/models';

import { useSyncSelector } from './useSyncSelector';

/** Returns a function that reads the inventory on demand, so that no handover has to derive it. */
export function useInventoryReader(): () => Item[] {
  const client = useSyncClient();
  useSWR('inventory', () => client.loader.loadInventory());
  return () => client.views.getInventory();
}

/** The newest item of each label code, queued items included. It fills once storage is read. */
export function useInventory(): Item[] {
  return useSyncSelector(useInventoryReader());
}
