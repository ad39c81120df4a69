import { memo, type ReactElement } from 'react';

import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { PendingChip } from '@/components/sync/PendingChip';
import { getRowPosition, ListRow, type RowPosition } from '@/components/ui/ListRow';
import {
  formatModelAndCode,
  getAttendeeDisplayName,
  getItemDisplayName,
} from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { listLoanedItems } from '@/domain/loanedItems';
import type { ScannerModeState } from '@/hooks/useScannerMode';
import type { Item } from '@/types/models';

interface LoanedItemRowProps extends RowPosition {
  item: Item;
  title: string;
  subtitle: string;
  isPending: boolean;
}

interface LoanedListProps {
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement;
}

const LoanedItemRow = memo(function LoanedItemRow({
  item,
  isPending,
  ...rowProps
}: LoanedItemRowProps) {
  return (
    <ListRow
      leading={<ItemThumbnail item={item} />}
      trailing={isPending && <PendingChip />}
      isCompact
      {...rowProps}
    />
  );
});

/** Returns list props for the items on loan: in Quick lend the borrower's, otherwise all. */
export function getLoanedListProps(
  view: EventView,
  { mode, borrower }: ScannerModeState,
): LoanedListProps {
  const items = mode === 'quick_lend' && !borrower ? [] : listLoanedItems(view, borrower?.id);
  return {
    data: items,
    keyExtractor: (item) => item.id,
    renderItem: ({ item, index }) => (
      <LoanedItemRow
        item={item}
        title={borrower ? item.name : getItemDisplayName(view, item.id)}
        subtitle={borrower ? formatModelAndCode(item) : getAttendeeDisplayName(view, item.holderId)}
        isPending={view.pendingIds.has(item.id)}
        {...getRowPosition(index, items.length)}
      />
    ),
  };
}
