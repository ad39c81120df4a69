import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import type { EventView } from '@/domain/eventView';
import { buildReusedItem, describeReuseWarning } from '@/domain/labelReuse';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';
import { useEvents } from '@/hooks/useEvents';
import { useReuseWarnings } from '@/hooks/useReuseWarnings';
import type { Item } from '@/types/models';

interface OtherEventSheetProps {
  view: EventView;
  /** The item of the other event. */
  item: Item;
  /** Called once `view` contains an item with the same label. */
  onAdded: (labelCode: string) => void;
  onClose: () => void;
}

export function OtherEventSheet({
  view,
  item,
  onAdded,
  onClose,
}: OtherEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addItems } = useCommands();
  const otherEvent = useEvents().data?.find(({ id }) => id === item.eventId);
  const warning = useReuseWarnings(view.event.id).get(item.labelCode);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    addItems(view.event.id, [buildReusedItem(item)]),
  );

  const isAdded = view.itemsByLabelCode.has(item.labelCode);
  const handleAdded = useEffectEvent(() => onAdded(item.labelCode));
  useEffect(() => {
    if (isAdded) handleAdded();
  }, [isAdded]);

  function openOtherEvent(): void {
    onClose();
    const routes = [{ name: 'Events' }, { name: 'Event', params: { eventId: item.eventId } }];
    navigation.dispatch(CommonActions.reset({ index: 1, routes }));
  }

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      {view.event.status === 'active' && (
        <Button
          size="large"
          icon="add"
          label={t('scanner.otherEvent.add')}
          isLoading={isRunning}
          onPress={runAction}
        />
      )}
      <Button
        variant="outline"
        size="large"
        label={t('scanner.otherEvent.open')}
        onPress={openOtherEvent}
      />
    </>
  );

  return (
    <Sheet title={t('scanner.otherEvent.title')} footer={footer} onClose={onClose}>
      <ListRow
        title={item.name}
        subtitle={otherEvent && t('scanner.otherEvent.eventName', { name: otherEvent.name })}
        leading={<ItemThumbnail item={item} />}
        isFirst
        isLast
      />
      {warning && <Banner tone="warning" message={describeReuseWarning(warning)} />}
    </Sheet>
  );
}
