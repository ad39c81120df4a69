import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HoldingsLayout } from '@/components/peopleTab/HoldingsLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { canUndoEntry, describeEntry, isEntryUndone } from '@/domain/activity';
import { getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { useLoanActions } from '@/hooks/useLoanActions';
import { formatDay } from '@/i18n/formatDate';
import type { LoanEntry } from '@/types/models';

import { ActivityRow } from './ActivityRow';

function isOnSameDay(entry: LoanEntry, adjacentEntry: LoanEntry | undefined): boolean {
  return adjacentEntry !== undefined && isSameDay(entry.at, adjacentEntry.at);
}

export const ActivityTab = memo(function ActivityTab({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { isWide, isDesktop } = useLayout();
  const { undoEntries } = useLoanActions(view);
  const entries = useMemo(() => [...view.entries].reverse(), [view.entries]);
  const isActive = view.event.status === 'active';
  const emptyTextKey = isActive ? 'empty' : 'emptyClosed';

  // Each row compares its day with the adjacent entries, so only visible entries are parsed.
  function renderEntry(entry: LoanEntry, index: number): ReactElement {
    const isFirstOfDay = !isOnSameDay(entry, entries[index - 1]);
    return (
      <>
        {isFirstOfDay && <SectionHeader title={formatDay(entry.at)} isFirst={index === 0} />}
        <ActivityRow
          entry={entry}
          itemName={getItemDisplayName(view, entry.itemId)}
          description={describeEntry(view, entry)}
          isItemDeleted={Boolean(view.itemsById.get(entry.itemId)?.deletedAt)}
          isPending={view.pendingIds.has(entry.id)}
          isUndone={isEntryUndone(view, entry)}
          isWide={isWide}
          isFirst={isFirstOfDay}
          isLast={!isOnSameDay(entry, entries[index + 1])}
          onUndo={canUndoEntry(view, entry) ? undoEntries : undefined}
        />
      </>
    );
  }

  return (
    <HoldingsLayout view={view}>
      <VirtualList
        hasFloatingButton={!isDesktop}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => renderEntry(item, index)}
        ListEmptyComponent={
          <EmptyState
            isFirstUse={isActive}
            icon="time-outline"
            title={t(`activity.${emptyTextKey}.title`)}
            message={t(`activity.${emptyTextKey}.message`)}
          />
        }
      />
    </HoldingsLayout>
  );
});
