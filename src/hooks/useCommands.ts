import { useSyncClient } from '@/contexts/SyncContext';
import type { Commands } from '@/sync/commands';

export function useCommands(): Commands {
  return useSyncClient().commands;
}
