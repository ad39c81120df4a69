import useSWR from 'swr';

import { useSyncClient } from '@/contexts/SyncContext';
import type { Item } from '@/types/models';

import { useSyncSelector } from './useSyncSelector';

/** The newest item of each label code, queued items included. It fills once storage is read. */
export function useInventory(): Item[] {
  const client = useSyncClient();
  useSWR('inventory', () => client.loader.loadInventory());
  return useSyncSelector(({ views }) => views.getInventory());
}
