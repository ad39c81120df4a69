import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { ConflictChip } from '@/components/sync/ConflictChip';
import { Banner } from '@/components/ui/Banner';
import { ChipRow } from '@/components/ui/ChipRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useCommands } from '@/hooks/useCommands';
import type { Item } from '@/types/models';

interface CloseEventSheetProps {
  view: EventView;
  onClose: () => void;
}

export function CloseEventSheet({ view, onClose }: CloseEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  const { event, items, conflictsByItemId } = view;
  const itemsWithWarning = [
    ...items.filter((item) => conflictsByItemId.has(item.id)),
    ...items.filter((item) => item.state === 'on_loan' && !conflictsByItemId.has(item.id)),
  ];
  const hasWarning = itemsWithWarning.length > 0;

  async function closeEvent(): Promise<void> {
    await commands.updateEvent(event.id, { status: 'closed' });
    onClose();
  }

  function renderRow(item: Item, index: number): ReactElement {
    return (
      <ListRow
        title={getItemDisplayName(view, item.id)}
        leading={<ItemThumbnail item={item} />}
        {...getRowPosition(index, itemsWithWarning.length)}
      >
        <ChipRow>
          <ItemStatusChip
            state={item.state}
            holderName={getAttendeeDisplayName(view, item.holderId)}
          />
          {conflictsByItemId.has(item.id) && <ConflictChip />}
        </ChipRow>
      </ListRow>
    );
  }

  return (
    <ConfirmSheet
      title={t('event.close.title')}
      message={hasWarning ? t('event.close.warningMessage') : t('event.close.message')}
      confirmLabel={hasWarning ? t('event.close.confirmAnyway') : t('event.menu.close')}
      list={{ rows: itemsWithWarning, getKey: (item) => item.id, renderRow, isReadOnly: true }}
      onConfirm={closeEvent}
      onClose={onClose}
    >
      {event.onLoanCount > 0 && (
        <Banner tone="warning" message={t('event.close.stillOut', { count: event.onLoanCount })} />
      )}
      {conflictsByItemId.size > 0 && (
        <Banner
          tone="danger"
          icon="help-circle"
          message={t('event.close.conflicts', { count: conflictsByItemId.size })}
        />
      )}
    </ConfirmSheet>
  );
}
