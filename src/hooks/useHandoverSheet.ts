import { useRef, useState } from 'react';

import type { EventView } from '@/domain/eventView';

import { type LoanActions, useLoanActions } from './useLoanActions';

interface HandoverSheet {
  /** Follows `view`, except that the sheet's own handover does not redraw it just before it closes. */
  shownView: EventView;
  /** True from the submission on, unless it fails. The sheet needs no render in that time. */
  isSubmitted: boolean;
  /** Ignored while an earlier handover is being stored, and once one has been. */
  submitHandover: (record: (actions: LoanActions) => Promise<boolean>) => Promise<void>;
}

/** The state of a sheet that records one handover. `onStored` must close the sheet. */
export function useHandoverSheet(view: EventView, onStored: () => void): HandoverSheet {
  const loanActions = useLoanActions(view);
  const [submittedView, setSubmittedView] = useState<EventView | null>(null);
  const isSubmittedRef = useRef(false);

  return {
    shownView: submittedView ?? view,
    isSubmitted: submittedView !== null,
    async submitHandover(record) {
      if (isSubmittedRef.current) return;
      isSubmittedRef.current = true;
      setSubmittedView(view);
      if (await record(loanActions)) return onStored();
      isSubmittedRef.current = false;
      setSubmittedView(null);
    },
  };
}
