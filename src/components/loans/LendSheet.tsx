import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pausable } from '@/components/ui/Pausable';
import type { Borrower } from '@/domain/attendeeChoices';
import { describeItems } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useHandoverSheet } from '@/hooks/useHandoverSheet';
import type { Item } from '@/types/models';
import { getIds } from '@/utils/collections';

import { AttendeePickerSheet } from './AttendeePickerSheet';
import { LoanItemHeader } from './LoanItemHeader';

interface LendSheetProps {
  view: EventView;
  items: readonly Item[];
  /** Called on dismissal, and also after the handover is stored. */
  onClose: () => void;
  onLent?: () => void;
}

/** Checks `items` out after a confirmation or, if all of them are on loan, swaps them in one tap. */
export function LendSheet({ view, items, onClose, onLent }: LendSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shownView, isSubmitted, submitHandover } = useHandoverSheet(view, () => {
    onClose();
    onLent?.();
  });
  const currentItems = items.map((item) => shownView.itemsById.get(item.id) ?? item);
  const [firstItem] = currentItems;
  const holderIds = new Set(currentItems.map((item) => item.holderId));
  const isSwap = !holderIds.has(null);
  const subject = describeItems(view, getIds(items));

  function lendTo(borrower: Borrower): Promise<void> {
    const movingItems = currentItems.filter((item) => item.holderId !== borrower.id);
    return submitHandover(({ lendItems }) => lendItems(movingItems, borrower));
  }

  return (
    <Pausable isPaused={isSubmitted}>
      <AttendeePickerSheet
        view={shownView}
        title={t(isSwap ? 'loans.swapTitle' : 'loans.checkOutTitle', { subject })}
        header={
          firstItem && items.length === 1 ? (
            <LoanItemHeader view={shownView} item={firstItem} />
          ) : undefined
        }
        excludedId={holderIds.size === 1 ? firstItem?.holderId : null}
        addLabel={t(isSwap ? 'loans.picker.addAndSwap' : 'loans.picker.addAndCheckOut')}
        getConfirmLabel={isSwap ? undefined : (name) => t('loans.checkOutTo', { name })}
        onPick={lendTo}
        onClose={onClose}
      />
    </Pausable>
  );
}
