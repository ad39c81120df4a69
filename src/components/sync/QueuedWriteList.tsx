import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import type { QueuedWrite } from '@/domain/writes';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useRefusalReason } from '@/hooks/useRefusalReason';
import { groupBy } from '@/utils/collections';

import { QueuedWriteRow } from './QueuedWriteRow';
import { ResendButton } from './ResendButton';
import { SyncSummary } from './SyncSummary';

interface Row {
  write: QueuedWrite;
  section: 'refused' | 'pending';
  /** The event's writes in `section`. */
  group: readonly QueuedWrite[];
  position: RowPosition;
}

function buildRows(writes: readonly QueuedWrite[], section: Row['section']): Row[] {
  return [...groupBy(writes, (write) => write.eventId).values()].flatMap((group) =>
    group.map((write, index) => ({
      write,
      section,
      group,
      position: getRowPosition(index, group.length),
    })),
  );
}

export function QueuedWriteList({
  onDiscard,
}: {
  onDiscard: (writes: readonly QueuedWrite[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { pending, refused } = useQueuedWrites();
  const getRefusalReason = useRefusalReason();

  function renderResendButton(eventId: string): ReactElement | null {
    const reasons = refused.filter((write) => write.eventId === eventId).map(getRefusalReason);
    if (reasons.every((reason) => reason === 'event_deleted')) return null;
    // The key stops a recycled row from showing another event's spinner or error.
    return (
      <ResendButton
        key={eventId}
        eventId={eventId}
        shouldReopen={reasons.includes('event_closed')}
      />
    );
  }

  return (
    <VirtualList
      data={[...buildRows(refused, 'refused'), ...buildRows(pending, 'pending')]}
      keyExtractor={(row) => row.write.id}
      ListHeaderComponent={SyncSummary}
      renderItem={({ item: { write, section, group, position } }) => (
        <>
          {position.isFirst && (
            <SectionHeader
              title={t(`syncStatus.${section}Section`, { eventName: write.eventName })}
            />
          )}
          {position.isFirst && section === 'refused' && renderResendButton(write.eventId)}
          <QueuedWriteRow write={write} onDiscard={() => onDiscard([write])} {...position} />
          {position.isLast && section === 'refused' && group.length > 1 && (
            <Button
              variant="link"
              label={t('syncStatus.discard.all', { count: group.length })}
              onPress={() => onDiscard(group)}
            />
          )}
        </>
      )}
    />
  );
}
