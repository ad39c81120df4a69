import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { type EventListRow, getEventListRowKey } from '@/domain/eventList';
import { useEventListRows } from '@/hooks/useEventListRows';
import { formatDateRange } from '@/i18n/formatDate';
import { SPACING } from '@/styles/tokens/layout';
import { joinDetails } from '@/utils/text';

import { SidebarLink } from './SidebarLink';

interface SidebarEventListProps {
  currentEventId: string | undefined;
  onOpenEvent: (eventId: string) => void;
}

export function SidebarEventList({
  currentEventId,
  onOpenEvent,
}: SidebarEventListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useEventListRows();

  function renderRow(row: EventListRow): ReactElement {
    if (typeof row === 'string') {
      return (
        <Text variant="overline" color="headerSubtitle" style={styles.heading}>
          {t(`events.section.${row}`)}
        </Text>
      );
    }
    return (
      <SidebarLink
        title={row.name}
        subtitle={joinDetails(
          formatDateRange(row.startDate, row.endDate),
          row.onLoanCount > 0 && t(`events.onLoanCount.${row.status}`, { total: row.onLoanCount }),
        )}
        isCurrent={row.id === currentEventId}
        onPress={() => onOpenEvent(row.id)}
      />
    );
  }

  return (
    <VirtualList
      data={rows.data ?? []}
      keyExtractor={getEventListRowKey}
      getItemType={(row) => typeof row}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0, paddingHorizontal: 0 },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
