import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import {
  formatModelAndCode,
  getAttendeeDisplayName,
  getItemDisplayName,
} from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import {
  GEAR_CHECK_GROUPS,
  type GearCheckGroup,
  type GearCheckGroups,
  type GearCheckProgress,
  isItemSeen,
} from '@/domain/gearCheck';
import { findLastPeriod } from '@/domain/loanHistory';
import { formatDateTime } from '@/i18n/formatDate';
import { i18n } from '@/i18n/i18n';
import type { Item } from '@/types/models';
import { joinDetails } from '@/utils/text';

import { GearCheckRow, type GearCheckRowHandlers } from './GearCheckRow';

interface GearCheckListProps extends GearCheckRowHandlers {
  view: EventView;
  progress: GearCheckProgress;
  groups: GearCheckGroups;
  header: ReactElement;
}

/** A row without an item is its group's heading. */
interface Row {
  group: GearCheckGroup;
  item?: Item;
  position?: RowPosition;
}

function buildRows(groups: GearCheckGroups): Row[] {
  return GEAR_CHECK_GROUPS.filter((group) => groups[group].length > 0).flatMap((group) => [
    { group },
    ...groups[group].map((item, index, items) => ({
      group,
      item,
      position: getRowPosition(index, items.length),
    })),
  ]);
}

function describeLocation(view: EventView, item: Item, group: GearCheckGroup): string {
  if (group === 'loaned') {
    return i18n.t('gearCheck.holder', { name: getAttendeeDisplayName(view, item.holderId) });
  }
  if (group !== 'unseen') return formatModelAndCode(item);

  const period = findLastPeriod(view.entriesByItemId.get(item.id));
  if (!period) return i18n.t('gearCheck.neverLent');
  return joinDetails(
    i18n.t('gearCheck.lastHolder', { name: getAttendeeDisplayName(view, period.holderId) }),
    period.endedAt && i18n.t('gearCheck.returnedAt', { time: formatDateTime(period.endedAt) }),
  );
}

export function GearCheckList({
  view,
  progress,
  groups,
  header,
  ...rowHandlers
}: GearCheckListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => buildRows(groups), [groups]);

  function renderRow({ group, item, position }: Row): ReactElement {
    if (!item) {
      const name = t(`gearCheck.groups.${group}`);
      return (
        <SectionHeader title={t('gearCheck.groupHeading', { name, count: groups[group].length })} />
      );
    }
    return (
      <GearCheckRow
        item={item}
        title={getItemDisplayName(view, item.id)}
        subtitle={describeLocation(view, item, group)}
        isSeen={isItemSeen(progress, view, item.id)}
        {...rowHandlers}
        {...position}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ group, item }) => item?.id ?? group}
      getItemType={({ item }) => item?.state ?? 'heading'}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={header}
      hasFloatingButton
    />
  );
}
