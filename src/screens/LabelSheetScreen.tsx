import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { ItemSelectionList } from '@/components/items/ItemSelectionList';
import { LabelPrintActions } from '@/components/labels/LabelPrintActions';
import {
  NarrowLabelSheetLayout,
  WideLabelSheetLayout,
} from '@/components/labels/LabelSheetLayouts';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { usePrintPreferences } from '@/hooks/usePrintPreferences';
import { useSelection } from '@/hooks/useSelection';
import type { Event } from '@/types/models';
import type { ScreenProps } from '@/types/navigation';

export function LabelSheetScreen({ route }: ScreenProps<'LabelSheet'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, itemIds } = route.params;
  return (
    <EventLoader eventId={eventId} title={t('labels.title')}>
      {(view) =>
        view.items.length > 0 ? (
          <LabelSheet key={`${eventId}/${itemIds}`} view={view} itemIds={itemIds} />
        ) : (
          <EmptyLabelSheet event={view.event} />
        )
      }
    </EventLoader>
  );
}

function LabelSheet({ view, itemIds }: { view: EventView; itemIds?: string[] }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { event, items } = view;
  const preferencesState = usePrintPreferences();
  const selection = useSelection(
    itemIds ?? items.filter((item) => item.state !== 'retired').map((item) => item.id),
  );
  const selectedItems = items.filter((item) => selection.selectedIds.has(item.id));
  const [isChoosingItems, setIsChoosingItems] = useState(false);
  usePreventRemove(isChoosingItems, () => setIsChoosingItems(false));

  const screenProps = {
    title: t('labels.title'),
    subtitle: event.name,
    contentWidth: 'wide',
    banner: <SyncBanner />,
  } as const;

  if (preferencesState.isLoading) {
    return (
      <Screen {...screenProps}>
        <ResourceFallback resource={{ status: 'loading' }} />
      </Screen>
    );
  }
  if (isChoosingItems) {
    return (
      <Screen
        {...screenProps}
        title={t('labels.chooseItems')}
        footer={<Button label={t('common.done')} onPress={() => setIsChoosingItems(false)} />}
      >
        <ItemSelectionList items={items} selection={selection} />
      </Screen>
    );
  }
  const layoutProps = { items, selectedItems, preferencesState };
  return (
    <Screen
      {...screenProps}
      footer={
        <LabelPrintActions
          eventName={event.name}
          items={selectedItems}
          preferencesState={preferencesState}
        />
      }
    >
      {isWide ? (
        <WideLabelSheetLayout {...layoutProps} selection={selection} />
      ) : (
        <NarrowLabelSheetLayout {...layoutProps} onChooseItems={() => setIsChoosingItems(true)} />
      )}
    </Screen>
  );
}

function EmptyLabelSheet({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('labels.title')} subtitle={event.name}>
      <ScrollContent>
        <EmptyState
          isFirstUse
          icon="qr-code-outline"
          title={t('labels.empty.title')}
          message={t('labels.empty.message')}
        >
          {event.status === 'active' && (
            <Button
              icon="add"
              label={t('labels.empty.action')}
              onPress={() => navigation.navigate('ItemEditor', { eventId: event.id })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
