import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import { type EventView, getHeldItems } from '@/domain/eventView';
import { useCommands } from '@/hooks/useCommands';
import { useLoanActions } from '@/hooks/useLoanActions';
import { showToast } from '@/platform/feedback';
import type { Attendee } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

interface DeleteAttendeeSheetProps {
  view: EventView;
  attendee: Attendee;
  onClose: () => void;
}

/** Confirms the deletion. While the attendee holds items, it offers to check them in instead. */
export function DeleteAttendeeSheet({
  view,
  attendee: { id, eventId },
  onClose,
}: DeleteAttendeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commands = useCommands();
  const { checkInItems } = useLoanActions(view);
  const name = getAttendeeDisplayName(view, id);
  const heldItems = getHeldItems(view, id);

  async function checkInHeldItems(): Promise<void> {
    // If the sheet stayed open, its Delete button would appear under the user's finger.
    onClose();
    await checkInItems(heldItems);
  }

  async function deleteAttendee(): Promise<void> {
    if (isHandlingSecondTap()) return;
    await commands.deleteAttendee(eventId, id);
    showToast({ tone: 'success', title: t('person.delete.done', { name }) });
    onClose();
    navigation.goBack();
  }

  if (heldItems.length > 0) {
    return (
      <ConfirmSheet
        title={t('person.delete.blockedTitle', { name, count: heldItems.length })}
        message={t('person.delete.blockedMessage')}
        confirmLabel={t('loans.checkInAll')}
        onConfirm={checkInHeldItems}
        onClose={onClose}
      >
        <Text variant="bodyStrong">
          {heldItems.map((item) => getItemDisplayName(view, item.id)).join(', ')}
        </Text>
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('person.delete.title', { name })}
      message={t('person.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={deleteAttendee}
      onClose={onClose}
    />
  );
}
