import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useLayout } from '@/hooks/useLayout';

interface PeopleButtonsProps {
  eventId: string;
  isFirstUse?: boolean;
}

/** Once a phone's list has people, Import is in the event menu. */
export const PeopleButtons = memo(function PeopleButtons({
  eventId,
  isFirstUse = false,
}: PeopleButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isWide } = useLayout();
  return (
    <ButtonRow>
      <Button
        variant={isFirstUse ? 'primary' : 'tonal'}
        icon="person-add-outline"
        label={t('event.people.add')}
        onPress={() => navigate('AttendeeEditor', { eventId })}
      />
      <Button
        variant="tonal"
        icon="clipboard-outline"
        label={t('people.paste.title')}
        onPress={() => navigate('PasteNames', { eventId })}
      />
      {(isFirstUse || isWide) && (
        <Button
          variant="tonal"
          icon="folder-open-outline"
          label={t('event.import')}
          onPress={() => navigate('Import', { eventId, kind: 'attendees' })}
        />
      )}
    </ButtonRow>
  );
});
