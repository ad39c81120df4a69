import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LendSheet } from '@/components/loans/LendSheet';
import { Card } from '@/components/ui/Card';
import type { EventView } from '@/domain/eventView';
import { type GearSort, sortItems } from '@/domain/gearList';
import type { GearSearch } from '@/hooks/useGearSearch';
import { useGearTableActions } from '@/hooks/useGearTableActions';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import type { Item } from '@/types/models';
import { getIds } from '@/utils/collections';

import { getGearRowProps } from '../gearRowProps';
import { NoMatchingGear } from '../NoMatchingGear';
import { ColumnHeaders } from './ColumnHeaders';
import { GearTableRow } from './GearTableRow';
import { SelectionBar } from './SelectionBar';
import { TableCheckbox } from './TableCheckbox';
import { ROW_HEIGHT, tableStyles } from './tableStyles';

const INITIAL_ROW_COUNT = 12;

/** The selection outlives the search, so that items can be collected over several queries. */
export function GearTable({ view, search }: { view: EventView; search: GearSearch }): ReactElement {
  const { t } = useTranslation();
  const rowHeight = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const listRef = useRef<FlatList<Item>>(null);
  const refusedIds = useRefusedIds();
  const { selectedIds, selectIds, deselectItems, itemsToLend, ...actions } =
    useGearTableActions(view);
  const [sort, setSort] = useState<GearSort>({ column: 'name', direction: 'ascending' });
  const rows = useMemo(() => sortItems(view, search.matches, sort), [view, search.matches, sort]);
  const selectedItems = view.items.filter((item) => selectedIds.has(item.id));
  const isEveryRowSelected = rows.every((item) => selectedIds.has(item.id));
  const isEditable = view.event.status === 'active';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query, search.filter, sort]);

  function toggleAllRows(): void {
    if (isEveryRowSelected) deselectItems(rows);
    else selectIds([...selectedIds, ...getIds(rows)]);
  }

  const header = (
    <View role="row" style={tableStyles.row}>
      <View role="cell">
        <TableCheckbox
          label={t('common.selectAll')}
          isChecked={isEveryRowSelected}
          onPress={toggleAllRows}
        />
      </View>
      {selectedItems.length > 0 ? (
        <SelectionBar
          event={view.event}
          selectedItems={selectedItems}
          onLend={actions.openLendSheet}
          onCheckIn={actions.checkInAndDeselect}
          onClear={() => selectIds([])}
        />
      ) : (
        <ColumnHeaders sort={sort} isEditable={isEditable} onSort={setSort} />
      )}
    </View>
  );

  // VirtualList recycles rows out of document order, which would scramble the order of the Tab key.
  // Index keys let a search update the mounted rows instead of replacing them.
  const table = (
    <Card role="table" aria-label={t('event.tabs.Gear')} style={styles.card}>
      {header}
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(_item, index) => String(index)}
        getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <GearTableRow
            {...getGearRowProps(view, item, refusedIds)}
            height={rowHeight}
            isEditable={isEditable}
            isSelected={selectedIds.has(item.id)}
            onToggle={actions.toggleId}
            onLend={actions.openLendSheet}
            onCheckIn={actions.checkInItems}
          />
        )}
      />
    </Card>
  );

  return (
    <>
      {rows.length > 0 ? table : <NoMatchingGear search={search} />}
      {itemsToLend && (
        <LendSheet
          view={view}
          items={itemsToLend}
          onLent={() => deselectItems(itemsToLend)}
          onClose={actions.closeLendSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, padding: 0, overflow: 'hidden' },
});
