import { useSyncSelector } from './useSyncSelector';

export type SyncState = 'refused' | 'offline' | 'pending' | 'saved';

/** The most urgent fact about syncing. It does not change while online writes succeed quickly. */
export function useSyncState(): SyncState {
  return useSyncSelector((client) => {
    const { refusedCount, isOnline, isPendingVisible } = client.getStatus();
    if (refusedCount > 0) return 'refused';
    if (!isOnline) return 'offline';
    return isPendingVisible ? 'pending' : 'saved';
  });
}
