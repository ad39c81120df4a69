import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useLayout } from '@/hooks/useLayout';

interface GearButtonsProps {
  eventId: string;
  isEditable: boolean;
}

/** A desktop has Print labels in its header, and a phone has Import in the event menu. */
export const GearButtons = memo(function GearButtons({
  eventId,
  isEditable,
}: GearButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isWide, isDesktop } = useLayout();
  return (
    <ButtonRow>
      {isEditable && (
        <Button
          variant="tonal"
          icon="add"
          label={t('gear.addItem')}
          onPress={() => navigate('ItemEditor', { eventId })}
        />
      )}
      {!isDesktop && (
        <Button
          variant="tonal"
          icon="print-outline"
          label={t('labels.title')}
          onPress={() => navigate('LabelSheet', { eventId })}
        />
      )}
      {isEditable && isWide && (
        <Button
          variant="tonal"
          icon={isDesktop ? undefined : 'folder-open-outline'}
          label={t('event.import')}
          onPress={() => navigate('Import', { eventId, kind: 'items' })}
        />
      )}
    </ButtonRow>
  );
});
