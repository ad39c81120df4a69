import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useCommands } from '@/hooks/useCommands';
import { useLoanActions } from '@/hooks/useLoanActions';
import { showToast } from '@/platform/feedback';
import type { Item } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

export type ItemRemoval = 'retire' | 'delete';

interface ItemRemovalSheetProps {
  view: EventView;
  item: Item;
  removal: ItemRemoval;
  onClose: () => void;
}

/** Confirms `removal`. While the item is on loan, it offers a check-in instead. */
export function ItemRemovalSheet({
  view,
  item,
  removal,
  onClose,
}: ItemRemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateItem, deleteItem } = useCommands();
  const { checkInItems } = useLoanActions(view);
  const name = getItemDisplayName(view, item.id);

  async function checkInItem(): Promise<void> {
    // If the sheet stayed open, its Delete button would appear under the user's finger.
    onClose();
    await checkInItems([item]);
  }

  async function removeItem(): Promise<void> {
    if (isHandlingSecondTap()) return;
    if (removal === 'retire') await updateItem(item.eventId, item.id, { isRetired: true });
    else await deleteItem(item.eventId, item.id);
    showToast({ tone: 'success', title: t(`item.${removal}.done`, { name }) });
    onClose();
    if (removal === 'delete') navigation.goBack();
  }

  if (item.state === 'on_loan') {
    const holderName = getAttendeeDisplayName(view, item.holderId);
    return (
      <ConfirmSheet
        title={t('item.onLoan.title')}
        message={t(`item.${removal}.blocked`, { holderName })}
        confirmLabel={t('item.onLoan.confirm')}
        onConfirm={checkInItem}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t(`item.${removal}.title`, { name })}
      message={t(`item.${removal}.message`)}
      confirmLabel={t(`item.${removal}.confirm`)}
      isDestructive={removal === 'delete'}
      onConfirm={removeItem}
      onClose={onClose}
    />
  );
}
