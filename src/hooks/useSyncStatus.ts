import type { SyncStatus } from '@/sync/syncStatus';

import { useSyncSelector } from './useSyncSelector';

/** Changes with every request. Large components use the narrower hooks below. */
export function useSyncStatus(): SyncStatus {
  return useSyncSelector((client) => client.getStatus());
}

export function useIsPendingVisible(): boolean {
  return useSyncSelector((client) => client.getStatus().isPendingVisible);
}

export function useIsOnline(): boolean {
  return useSyncSelector((client) => client.getStatus().isOnline);
}
