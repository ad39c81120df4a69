import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConflictBanner } from '@/components/sync/ConflictBanner';
import { getRowPosition } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EventView } from '@/domain/eventView';
import type { GearSearch } from '@/hooks/useGearSearch';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { SPACING } from '@/styles/tokens/layout';

import { GearButtons } from './GearButtons';
import { GearFilterChips } from './GearFilterChips';
import { GearListRow } from './GearListRow';
import { getGearRowProps } from './gearRowProps';
import { NoMatchingGear } from './NoMatchingGear';

export function GearList({ view, search }: { view: EventView; search: GearSearch }): ReactElement {
  const { t } = useTranslation();
  const refusedIds = useRefusedIds();

  const header = (
    <View style={styles.header}>
      <ConflictBanner view={view} />
      <GearButtons eventId={view.event.id} isEditable={view.event.status === 'active'} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('gear.search')}
          value={search.query}
          onChangeText={search.setQuery}
        />
        <GearFilterChips value={search.filter} onChange={search.setFilter} />
      </View>
    </View>
  );

  return (
    <VirtualList
      hasFloatingButton
      data={search.matches}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatchingGear search={search} />}
      renderItem={({ item, index }) => (
        <GearListRow
          {...getGearRowProps(view, item, refusedIds)}
          {...getRowPosition(index, search.matches.length)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  // The chips' touch targets add to this gap.
  search: { gap: SPACING.sm },
});
