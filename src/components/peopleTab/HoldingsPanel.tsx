import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/RowContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import type { EventView } from '@/domain/eventView';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { SPACING } from '@/styles/tokens/layout';

import { AttendeeCard } from './AttendeeCard';
import { getAttendeeRowProps } from './attendeeRowProps';

export const HoldingsPanel = memo(function HoldingsPanel({
  view,
}: {
  view: EventView;
}): ReactElement {
  const { t } = useTranslation();
  const refusedIds = useRefusedIds();
  const holders = view.attendees.filter((attendee) => view.itemsByHolderId.has(attendee.id));

  return (
    <View role="region" aria-label={t('event.holdings.title')} style={styles.panel}>
      <VirtualList
        data={holders}
        keyExtractor={(attendee) => attendee.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<SectionHeader isFirst title={t('event.holdings.title')} />}
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <RowContent
              title={t('event.holdings.emptyTitle')}
              subtitle={t('event.holdings.emptyMessage')}
              leading={<IconTile isRound icon="checkmark" tone="success" />}
            />
          </Card>
        }
        renderItem={({ item: attendee }) => (
          <View style={styles.cell}>
            <AttendeeCard {...getAttendeeRowProps(view, attendee, refusedIds)} />
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1 },
  list: { paddingHorizontal: 0, paddingRight: SPACING.xxl },
  cell: { paddingBottom: SPACING.md },
  emptyCard: { padding: SPACING.md },
});
