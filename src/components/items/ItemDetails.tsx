import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitList } from '@/components/ui/SplitList';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { getHoldingPeriods } from '@/domain/loanHistory';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import type { Item } from '@/types/models';

import { HoldingPeriodRow } from './HoldingPeriodRow';
import { ItemSummary } from './ItemSummary';

interface ItemDetailsProps {
  view: EventView;
  item: Item;
  /** Shown under the label, when the screen has no footer. */
  mainButtons: ReactNode;
  editControls: ReactNode;
}

/** The Item screen's body: the label and details, and the history with the newest loan first. */
export function ItemDetails({
  view,
  item,
  mainButtons,
  editControls,
}: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isWide } = useLayout();
  const nowMs = useNow();
  const entries = view.entriesByItemId.get(item.id);
  const periods = useMemo(() => getHoldingPeriods(entries), [entries]);
  const rows = useMemo(() => [...periods].reverse(), [periods]);

  return (
    <SplitList
      aside={
        <>
          {isWide && <SectionHeader title={t('item.details')} isFirst />}
          <ItemSummary
            view={view}
            item={item}
            periods={periods}
            nowMs={nowMs}
            mainButtons={mainButtons}
          />
        </>
      }
      asideFooter={editControls}
      listHeader={<SectionHeader title={t('item.history.title')} isFirst={isWide} />}
      data={rows}
      keyExtractor={(period) => period.startEntryId}
      ListEmptyComponent={
        <ListRow
          title={t('item.history.emptyTitle')}
          subtitle={t('item.history.emptyMessage')}
          leading={<IconTile icon="time-outline" tone="neutral" isRound />}
          isFirst
          isLast
        />
      }
      renderItem={({ item: period, index }) => {
        const holder = view.attendeesById.get(period.holderId);
        if (!holder) return null;
        return (
          <HoldingPeriodRow
            period={period}
            title={getAttendeeDisplayName(view, holder.id)}
            nowMs={nowMs}
            leading={<Avatar name={holder.name} />}
            onPress={() => navigate('Person', { eventId: item.eventId, attendeeId: holder.id })}
            {...getRowPosition(index, rows.length)}
          />
        );
      }}
    />
  );
}
