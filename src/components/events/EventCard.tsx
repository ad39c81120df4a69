import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncChips } from '@/components/sync/SyncChips';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { EventSummary } from '@/domain/eventView';
import { formatDateRange } from '@/i18n/formatDate';
import { SPACING } from '@/styles/tokens/layout';
import { joinDetails } from '@/utils/text';

interface EventCardProps {
  event: EventSummary;
  isRefused: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  isRefused,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = event.status === 'active';
  const hasLoans = event.onLoanCount > 0;
  const dates = formatDateRange(event.startDate, event.endDate);
  const onLoanText = t('events.itemsOnLoan', { count: event.onLoanCount });
  const totalsText = joinDetails(
    t('common.itemCount', { count: event.itemCount }),
    t('common.personCount', { count: event.attendeeCount }),
  );

  return (
    <Card
      variant={isActive && hasLoans ? 'highlighted' : 'plain'}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="title" numberOfLines={3}>
            {event.name}
          </Text>
          {dates ? (
            <Text variant="detail" color="textSecondary">
              {dates}
            </Text>
          ) : null}
          <ChipRow>
            <SyncChips isPending={event.isPending} isRefused={isRefused} />
          </ChipRow>
        </View>
        <Chip label={t(`events.status.${event.status}`)} tone={isActive ? 'success' : 'neutral'} />
      </View>
      {isActive && <ProgressBar value={event.onLoanCount} total={event.itemCount} />}
      <Text variant="detail" color="textSecondary">
        {hasLoans ? (
          <Text variant="label" color={isActive ? 'text' : 'danger'}>
            {onLoanText}
          </Text>
        ) : (
          onLoanText
        )}
        {` · ${totalsText}`}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  titles: { flex: 1 },
});
