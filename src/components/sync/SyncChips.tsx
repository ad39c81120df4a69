import type { ReactElement } from 'react';

import type { EventView } from '@/domain/eventView';

import { ConflictChip } from './ConflictChip';
import { PendingChip } from './PendingChip';
import { RefusedChip } from './RefusedChip';

export interface SyncFlags {
  isPending: boolean;
  isRefused: boolean;
  hasConflict?: boolean;
}

export function getSyncFlags(
  view: EventView,
  recordId: string,
  refusedIds: ReadonlySet<string>,
): SyncFlags {
  return {
    isPending: view.pendingIds.has(recordId),
    isRefused: refusedIds.has(recordId),
    hasConflict: view.conflictsByItemId.has(recordId),
  };
}

/** The chips that show a record's sync state, for use inside a `ChipRow`. */
export function SyncChips({ isPending, isRefused, hasConflict }: SyncFlags): ReactElement {
  return (
    <>
      {hasConflict && <ConflictChip />}
      {isRefused && <RefusedChip />}
      {isPending && <PendingChip />}
    </>
  );
}
