import type { ReactElement } from 'react';

import { ConflictChip } from '@/components/sync/ConflictChip';
import { PendingChip } from '@/components/sync/PendingChip';
import { RefusedChip } from '@/components/sync/RefusedChip';

export interface SyncMarksProps {
  isPending: boolean;
  isRefused: boolean;
  hasConflict?: boolean;
}

/** The chips that show a record's sync state, for use inside a `ChipRow`. */
export function SyncMarks({ isPending, isRefused, hasConflict }: SyncMarksProps): ReactElement {
  return (
    <>
      {hasConflict && <ConflictChip />}
      {isRefused && <RefusedChip />}
      {isPending && <PendingChip />}
    </>
  );
}
