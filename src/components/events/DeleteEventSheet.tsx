import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCommands } from '@/hooks/useCommands';
import { showToast } from '@/platform/feedback';
import type { Event } from '@/types/models';
import { normalizeForSearch } from '@/utils/text';

interface DeleteEventSheetProps {
  event: Event;
  onError: (error: unknown) => void;
  onClose: () => void;
}

export function DeleteEventSheet({ event, onError, onClose }: DeleteEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commands = useCommands();
  const [typedName, setTypedName] = useState('');

  async function deleteEvent(): Promise<void> {
    // Navigating first keeps the screen from showing "Not found" while it slides away.
    navigation.dispatch(StackActions.popTo('Events'));
    await commands.deleteEvent(event.id);
    showToast({ tone: 'success', title: t('event.delete.done') });
  }

  return (
    <ConfirmSheet
      title={t('event.delete.title')}
      message={t('event.delete.message', {
        items: t('common.itemCount', { count: event.itemCount }),
        people: t('common.personCount', { count: event.attendeeCount }),
      })}
      confirmLabel={t('event.menu.delete')}
      isDestructive
      isConfirmDisabled={normalizeForSearch(typedName) !== normalizeForSearch(event.name)}
      onConfirm={() => deleteEvent().catch(onError)}
      onClose={onClose}
    >
      <Text variant="bodyStrong" selectable>
        {event.name}
      </Text>
      <TextField
        label={t('event.delete.nameField')}
        value={typedName}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setTypedName}
      />
    </ConfirmSheet>
  );
}
