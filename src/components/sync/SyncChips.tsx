import type { ReactElement } from 'react';

import { ConflictChip } from './ConflictChip';
import { PendingChip } from './PendingChip';
import { RefusedChip } from './RefusedChip';

export interface SyncFlags {
  isPending: boolean;
  isRefused: boolean;
  hasConflict?: boolean;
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
