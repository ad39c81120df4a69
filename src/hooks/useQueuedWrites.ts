import type { QueuedWrites } from '@/sync/writeQueue';

import { useSyncSelector } from './useSyncSelector';

export function useQueuedWrites(): QueuedWrites {
  return useSyncSelector((client) => client.getQueuedWrites());
}
