import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EventFormScreen } from '@/components/events/EventFormScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { ItemSelectionList } from '@/components/items/ItemSelectionList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MainAction } from '@/components/ui/Header/types';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { filterItems } from '@/domain/gearList';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLoanActions } from '@/hooks/useLoanActions';
import { useSelection } from '@/hooks/useSelection';
import type { ScreenProps } from '@/types/navigation';

export function AssignItemsScreen({ route }: ScreenProps<'AssignItems'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, attendeeId } = route.params;
  return (
    <EventLoader eventId={eventId} title={t('person.assign.title')}>
      {(view) =>
        view.attendees.some(({ id }) => id === attendeeId) ? (
          <AssignItemsContent view={view} attendeeId={attendeeId} />
        ) : null
      }
    </EventLoader>
  );
}

interface AssignItemsContentProps {
  view: EventView;
  attendeeId: string;
}

function AssignItemsContent({ view, attendeeId }: AssignItemsContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lendItems } = useLoanActions(view);
  const selection = useSelection();
  const name = getAttendeeDisplayName(view, attendeeId);
  const items = useMemo(() => filterItems(view.items, 'available'), [view.items]);
  const selectedItems = items.filter((item) => selection.selectedIds.has(item.id));
  const emptyReason = view.items.length === 0 ? 'noGear' : 'noneAvailable';

  const { runAction, isRunning } = useAsyncAction(async () => {
    if (await lendItems(selectedItems, { id: attendeeId, name })) navigation.goBack();
  });

  const checkOutAction: MainAction = {
    icon: 'arrow-up',
    label: t('person.assign.confirm', { count: selectedItems.length }),
    disabled: selectedItems.length === 0,
    isLoading: isRunning,
    onPress: runAction,
  };

  return (
    <EventFormScreen
      view={view}
      title={t('person.assign.title')}
      subtitle={t('person.assign.subtitle', { name })}
      mainAction={items.length > 0 ? checkOutAction : undefined}
    >
      {items.length > 0 ? (
        <ItemSelectionList items={items} selection={selection} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="camera-outline"
            title={t(`person.assign.${emptyReason}.title`)}
            message={t(`person.assign.${emptyReason}.message`)}
            isFirstUse={emptyReason === 'noGear'}
          >
            <Button
              icon="add"
              label={t('gear.addItem')}
              onPress={() => navigation.navigate('ItemEditor', { eventId: view.event.id })}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </EventFormScreen>
  );
}
