import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGrid, CardGridCell } from '@/components/ui/CardGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { getRowPosition } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { useSearch } from '@/hooks/useSearch';
import { SPACING } from '@/styles/tokens/layout';
import type { Attendee } from '@/types/models';

import { AttendeeCard } from './AttendeeCard';
import { AttendeeRow } from './AttendeeRow';
import { getAttendeeRowProps, getHeldItemNames } from './attendeeRowProps';
import { NoPeople } from './NoPeople';
import { PeopleButtons } from './PeopleButtons';

/** A list of rows on a phone, and a grid of cards on a tablet or desktop. */
export const PeopleTab = memo(function PeopleTab({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeDesktop } = useLayout();
  const refusedIds = useRefusedIds();
  const getSearchText = useCallback(
    (attendee: Attendee) =>
      [attendee.name, attendee.contact, ...getHeldItemNames(view, attendee)].join(' '),
    [view],
  );
  const { query, setQuery, matches } = useSearch(view.attendees, getSearchText);

  if (view.attendees.length === 0) {
    return (
      <ScrollContent hasFloatingButton>
        <NoPeople event={view.event} />
      </ScrollContent>
    );
  }

  const buttons = view.event.status === 'active' && <PeopleButtons eventId={view.event.id} />;
  const searchField = (
    <SearchField placeholder={t('event.people.search')} value={query} onChangeText={setQuery} />
  );
  const noMatchState = (
    <EmptyState
      isSearchResult
      icon="search-outline"
      title={t('event.people.noMatch.title')}
      message={t('event.people.noMatch.message')}
    />
  );

  return isWide ? (
    <CardGrid
      data={matches}
      keyExtractor={(attendee) => attendee.id}
      numColumns={isLargeDesktop ? 3 : 2}
      ListHeaderComponent={
        <CardGridCell>
          <View style={styles.toolbar}>
            <View style={styles.search}>{searchField}</View>
            {buttons}
          </View>
        </CardGridCell>
      }
      ListEmptyComponent={<CardGridCell>{noMatchState}</CardGridCell>}
      renderItem={({ item: attendee }) => (
        <CardGridCell>
          <AttendeeCard showsContact {...getAttendeeRowProps(view, attendee, refusedIds)} />
        </CardGridCell>
      )}
    />
  ) : (
    <VirtualList
      hasFloatingButton
      data={matches}
      keyExtractor={(attendee) => attendee.id}
      ListHeaderComponent={
        <View style={styles.header}>
          {buttons}
          {searchField}
        </View>
      }
      ListEmptyComponent={noMatchState}
      renderItem={({ item: attendee, index }) => (
        <AttendeeRow
          {...getAttendeeRowProps(view, attendee, refusedIds)}
          {...getRowPosition(index, matches.length)}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  search: { flexGrow: 1, flexBasis: 180 },
});
