import useSWR from 'swr';

import { useSyncClient } from '@/contexts/SyncContext';
import type { SyncClient } from '@/sync/syncClient';
import type { Resource } from '@/types/resource';

import { useSyncSelector } from './useSyncSelector';

/**
 * Returns what `select` finds in memory. SWR runs `load` to bring it there, shares that call among
 * components, and repeats it on foreground and on reconnect. Timed retries are the sync engine's.
 */
export function useCachedResource<Data>(
  key: string,
  load: (client: SyncClient) => Promise<void>,
  select: (client: SyncClient) => Data | undefined,
): Resource<Data> {
  const client = useSyncClient();
  const data = useSyncSelector(select);
  // SWR re-renders only for the fields that were read, so they are read only without `data`.
  const loadState = useSWR(key, () => load(client).then(() => 'loaded'), {
    shouldRetryOnError: false,
  });

  if (data !== undefined) return { status: 'ready', data };
  if (loadState.data) return { status: 'not_found' };
  if (loadState.error && !loadState.isValidating) {
    return { status: 'error', retry: () => void loadState.mutate() };
  }
  return { status: 'loading' };
}
