import { useSyncClient } from '@/contexts/SyncContext';
import type { SyncControls } from '@/sync/syncClient';

export function useSyncControls(): SyncControls {
  return useSyncClient().controls;
}
