import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Borrower } from '@/domain/attendeeChoices';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useHandoverSheet } from '@/hooks/useHandoverSheet';
import type { Item } from '@/types/models';

interface ConfirmSwapSheetProps {
  view: EventView;
  item: Item;
  borrower: Borrower;
  onClose: () => void;
}

export function ConfirmSwapSheet({
  view,
  item,
  borrower,
  onClose,
}: ConfirmSwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitHandover } = useHandoverSheet(view, onClose);
  const names = {
    itemName: getItemDisplayName(view, item.id),
    holderName: getAttendeeDisplayName(view, item.holderId),
    borrowerName: borrower.name,
  };
  return (
    <ConfirmSheet
      title={t('scanner.confirmSwap.title', names)}
      message={t('scanner.confirmSwap.message', names)}
      confirmLabel={t('scanner.swapToPerson', { name: borrower.name })}
      buttonSize="large"
      onConfirm={() => submitHandover(({ lendItems }) => lendItems([item], borrower))}
      onClose={onClose}
    />
  );
}
