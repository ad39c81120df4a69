import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { ItemSelectionList } from '@/components/items/ItemSelectionList';
import { NoItemsScreen } from '@/components/items/NoItemsScreen';
import { LabelPrintActions } from '@/components/labels/LabelPrintActions';
import {
  NarrowLabelSheetLayout,
  WideLabelSheetLayout,
} from '@/components/labels/LabelSheetLayouts';
import { OffsetSheet } from '@/components/labels/OffsetSheet';
import { PaperSheet } from '@/components/labels/PaperSheet';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { usePrintPreferences } from '@/hooks/usePrintPreferences';
import { useSelection } from '@/hooks/useSelection';
import type { ScreenProps } from '@/types/navigation';
import { getIds } from '@/utils/collections';

export function LabelSheetScreen({ route }: ScreenProps<'LabelSheet'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, labelCodes } = route.params;
  return (
    <EventLoader eventId={eventId} title={t('labels.title')}>
      {(view) =>
        view.items.length > 0 ? (
          <LabelSheet key={`${eventId}/${labelCodes}`} view={view} labelCodes={labelCodes} />
        ) : (
          <NoItemsScreen event={view.event} textKey="labels" icon="qr-code-outline" />
        )
      }
    </EventLoader>
  );
}

function LabelSheet({
  view,
  labelCodes,
}: {
  view: EventView;
  labelCodes?: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { event, items } = view;
  const preferencesState = usePrintPreferences();
  const linkedCodes = labelCodes && new Set(labelCodes);
  const initialItems = items.filter((item) =>
    linkedCodes ? linkedCodes.has(item.labelCode) : item.state !== 'retired',
  );
  const selection = useSelection(getIds(initialItems));
  const selectedItems = items.filter((item) => selection.selectedIds.has(item.id));
  const [openSheet, setOpenSheet] = useState<'paper' | 'offset' | null>(null);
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
  const layoutProps = {
    items,
    selectedItems,
    preferencesState,
    onPaperPress: () => setOpenSheet('paper'),
    onOffsetPress: () => setOpenSheet('offset'),
  };
  const sheetProps = { preferencesState, onClose: () => setOpenSheet(null) };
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
      {openSheet === 'paper' && <PaperSheet {...sheetProps} />}
      {openSheet === 'offset' && <OffsetSheet {...sheetProps} />}
    </Screen>
  );
}
