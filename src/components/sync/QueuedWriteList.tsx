import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import type { QueuedWrite } from '@/domain/writes';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { groupBy } from '@/utils/collections';

import { QueuedWriteRow } from './QueuedWriteRow';
import { ResendButton } from './ResendButton';
import { SyncSummary } from './SyncSummary';

interface Row {
  write: QueuedWrite;
  section: 'refused' | 'pending';
  /** The position among the event's writes in `section`. */
  position: RowPosition;
}

function buildRows(writes: readonly QueuedWrite[], section: Row['section']): Row[] {
  return [...groupBy(writes, (write) => write.eventId).values()].flatMap((group) =>
    group.map((write, index) => ({
      write,
      section,
      position: getRowPosition(index, group.length),
    })),
  );
}

export function QueuedWriteList({
  onDiscard,
}: {
  onDiscard: (write: QueuedWrite) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { pending, refused } = useQueuedWrites();
  const closedEventIds = new Set(
    refused.filter(({ refusal }) => refusal.code === 'event_closed').map(({ eventId }) => eventId),
  );

  return (
    <VirtualList
      data={[...buildRows(refused, 'refused'), ...buildRows(pending, 'pending')]}
      keyExtractor={(row) => row.write.id}
      ListHeaderComponent={SyncSummary}
      renderItem={({ item: { write, section, position } }) => (
        <>
          {position.isFirst && (
            <SectionHeader
              title={t(`syncStatus.${section}Section`, { eventName: write.eventName })}
            />
          )}
          {position.isFirst && section === 'refused' && (
            <ResendButton
              eventId={write.eventId}
              shouldReopen={closedEventIds.has(write.eventId)}
            />
          )}
          <QueuedWriteRow write={write} onDiscard={onDiscard} {...position} />
        </>
      )}
    />
  );
}
