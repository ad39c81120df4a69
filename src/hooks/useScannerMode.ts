import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Borrower } from '@/domain/attendeeChoices';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { listLoanedItems } from '@/domain/loanedItems';
import type { ScannerMode } from '@/domain/scanning/scanResolution';
import type { Item } from '@/types/models';

import { useLoanGate } from './useLoanGate';

export interface ScannerModeState {
  mode: ScannerMode;
  /** Set only in `quick_lend`. */
  borrower: Borrower | null;
  isPickingBorrower: boolean;
  /** In `quick_check_in`, the items that were on loan when the mode was selected. */
  initialLoanedItems: readonly Item[];
  selectMode: (mode: ScannerMode) => void;
  selectBorrower: (borrower: Borrower) => void;
  openBorrowerPicker: () => void;
  closeBorrowerPicker: () => void;
}

export function useScannerMode(view: EventView): ScannerModeState {
  const requireEntitlement = useLoanGate();
  const [mode, setMode] = useState<ScannerMode>('standard');
  const [borrowerId, setBorrowerId] = useState<string | null>(null);
  const [isPickingBorrower, setIsPickingBorrower] = useState(false);
  const [initialLoanedItems, setInitialLoanedItems] = useState<readonly Item[]>([]);
  const getView = useLatestCallback(() => view);

  const selectMode = useCallback(
    (nextMode: ScannerMode) => {
      if (nextMode === mode || (nextMode !== 'standard' && !requireEntitlement())) return;
      setMode(nextMode);
      setBorrowerId(null);
      setIsPickingBorrower(nextMode === 'quick_lend');
      if (nextMode === 'quick_check_in') setInitialLoanedItems(listLoanedItems(getView()));
    },
    [mode, requireEntitlement, getView],
  );

  return useMemo(() => {
    // Another device can rename or delete the borrower.
    const attendee = view.attendees.find(({ id }) => id === borrowerId);
    return {
      mode,
      borrower: attendee
        ? { id: attendee.id, name: getAttendeeDisplayName(view, attendee.id) }
        : null,
      isPickingBorrower,
      initialLoanedItems,
      selectMode,
      selectBorrower({ id }) {
        setBorrowerId(id);
        setIsPickingBorrower(false);
      },
      openBorrowerPicker: () => setIsPickingBorrower(true),
      closeBorrowerPicker: () => setIsPickingBorrower(false),
    };
  }, [view, mode, borrowerId, isPickingBorrower, initialLoanedItems, selectMode]);
}
