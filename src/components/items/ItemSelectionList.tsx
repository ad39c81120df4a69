import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckableRow } from '@/components/ui/CheckableRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { getRowPosition } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatModelAndCode } from '@/domain/displayNames';
import { useSearch } from '@/hooks/useSearch';
import type { Selection } from '@/hooks/useSelection';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';
import { getIds } from '@/utils/collections';

import { ItemThumbnail } from './ItemThumbnail';

interface ItemSelectionListProps {
  items: readonly Item[];
  selection: Selection;
  /** Scrolls with the list, above the search field. */
  children?: ReactNode;
  /** Extra content under an item's name, such as a warning. */
  renderDetail?: (item: Item) => ReactNode;
}

function getSearchText(item: Item): string {
  return [item.name, item.makeModel, item.labelCode, item.serial].join(' ');
}

/** A screen's body for choosing any number of items, with search and Select all. */
export function ItemSelectionList({
  items,
  selection: { selectedIds, toggleId, selectIds },
  renderDetail,
  children,
}: ItemSelectionListProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useSearch(items, getSearchText);
  const matchIds = new Set(getIds(matches));
  const otherIds = [...selectedIds].filter((id) => !matchIds.has(id));
  const toggleAllAction = matches.every((item) => selectedIds.has(item.id))
    ? { label: t('common.selectNone'), onPress: () => selectIds(otherIds) }
    : { label: t('common.selectAll'), onPress: () => selectIds([...otherIds, ...matchIds]) };

  const listHeader = (
    <View>
      <View style={styles.controls}>
        {children}
        <SearchField
          placeholder={t('common.itemSelection.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SectionHeader
        title={t('common.itemSelection.selectedCount', {
          selectedCount: items.filter((item) => selectedIds.has(item.id)).length,
          totalCount: items.length,
        })}
        action={matches.length > 0 ? toggleAllAction : undefined}
      />
    </View>
  );

  return (
    <VirtualList
      data={matches}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <EmptyState
          isSearchResult
          icon="search-outline"
          title={t('common.itemSelection.noMatchTitle')}
          message={t('common.itemSelection.noMatchMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <CheckableRow
          isChecked={selectedIds.has(item.id)}
          title={item.name}
          subtitle={formatModelAndCode(item)}
          leading={<ItemThumbnail item={item} />}
          isHighlighted={selectedIds.has(item.id)}
          onPress={() => toggleId(item.id)}
          {...getRowPosition(index, matches.length)}
        >
          {renderDetail?.(item)}
        </CheckableRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
});
