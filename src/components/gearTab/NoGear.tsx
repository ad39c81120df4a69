import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useInventory } from '@/hooks/useInventory';
import type { Event } from '@/types/models';

export function NoGear({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const eventId = event.id;
  const hasInventory = useInventory().some((item) => item.eventId !== eventId);

  if (event.status === 'closed') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('gear.emptyClosed.title')}
        message={t('gear.emptyClosed.message')}
      />
    );
  }
  return (
    <EmptyState
      isFirstUse
      icon="camera-outline"
      title={t('gear.empty.title')}
      message={hasInventory ? t('gear.empty.inventoryMessage') : t('gear.empty.message')}
    >
      {hasInventory && (
        <Button
          icon="albums-outline"
          label={t('myGear.title')}
          onPress={() => navigate('MyGear', { eventId })}
        />
      )}
      <ButtonRow>
        <Button
          variant={hasInventory ? 'tonal' : 'primary'}
          icon="add"
          label={t('gear.addItem')}
          onPress={() => navigate('ItemEditor', { eventId })}
        />
        <Button
          variant="tonal"
          icon="folder-open-outline"
          label={t('event.import')}
          onPress={() => navigate('Import', { eventId, kind: 'items' })}
        />
      </ButtonRow>
    </EmptyState>
  );
}
