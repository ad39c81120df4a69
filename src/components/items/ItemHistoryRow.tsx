import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getDurationMs, type HoldingPeriod } from '@/domain/loanHistory';
import { formatDuration } from '@/i18n/formatDuration';
import type { Attendee } from '@/types/models';

import { formatPeriod } from './formatPeriod';
import { LoanNotes } from './LoanNotes';

interface ItemHistoryRowProps extends RowPosition {
  period: HoldingPeriod;
  holder: Attendee;
  displayName: string;
  nowMs: number;
}

export const ItemHistoryRow = memo(function ItemHistoryRow({
  period,
  holder: { id: attendeeId, eventId, name },
  displayName,
  nowMs,
  ...position
}: ItemHistoryRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={displayName}
      subtitle={formatPeriod(period)}
      leading={<Avatar name={name} />}
      trailing={
        <Text variant="detail" color="textSecondary">
          {formatDuration(getDurationMs(period, nowMs))}
        </Text>
      }
      isHighlighted={period.endedAt === null}
      onPress={() => navigation.navigate('Person', { eventId, attendeeId })}
      {...position}
    >
      <LoanNotes notes={period.notes} />
    </ListRow>
  );
});
