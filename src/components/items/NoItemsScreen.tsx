import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Event } from '@/types/models';

interface NoItemsScreenProps {
  event: Event;
  textKey: 'labels' | 'gearCheck';
  icon: IconName;
}

/** Replaces a screen that needs gear while the event has none. */
export function NoItemsScreen({ event, textKey, icon }: NoItemsScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t(`${textKey}.title`)} subtitle={event.name}>
      <ScrollContent>
        <EmptyState
          isFirstUse
          icon={icon}
          title={t(`${textKey}.empty.title`)}
          message={t(`${textKey}.empty.message`)}
        >
          {event.status === 'active' && (
            <Button
              icon="add"
              label={t('gear.addItem')}
              onPress={() => navigation.navigate('ItemEditor', { eventId: event.id })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
