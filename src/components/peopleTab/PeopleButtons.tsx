import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useLayout } from '@/hooks/useLayout';

/** In a narrower window, the two buttons above the list fit side by side only without icons. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 375;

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
  const showsIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS || isFirstUse;
  return (
    <ButtonRow>
      <Button
        variant={isFirstUse ? 'primary' : 'tonal'}
        icon={showsIcons ? 'person-add-outline' : undefined}
        label={t('event.people.add')}
        onPress={() => navigate('AttendeeEditor', { eventId })}
      />
      <Button
        variant="tonal"
        icon={showsIcons ? 'clipboard-outline' : undefined}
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
