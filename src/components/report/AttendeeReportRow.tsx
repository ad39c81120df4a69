import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import type { AttendeeReport } from '@/domain/report';
import { joinDetails } from '@/utils/text';

interface AttendeeReportRowProps extends RowPosition {
  view: EventView;
  attendeeReport: AttendeeReport;
  onOpenHistory: (attendeeId: string) => void;
}

export function AttendeeReportRow({
  view,
  attendeeReport: { attendee, borrowedItemCount, heldItemCount },
  onOpenHistory,
  ...position
}: AttendeeReportRowProps): ReactElement {
  const { t } = useTranslation();
  const hasBorrowed = borrowedItemCount > 0;
  const statusChip =
    heldItemCount > 0 ? (
      <Chip
        tone={view.event.status === 'closed' ? 'danger' : 'warning'}
        label={t('report.heldCount', { count: heldItemCount })}
      />
    ) : (
      hasBorrowed && <Chip tone="success" label={t('report.allReturned')} />
    );
  return (
    <ListRow
      title={getAttendeeDisplayName(view, attendee.id)}
      subtitle={joinDetails(
        t('report.borrowedCount', { count: borrowedItemCount }),
        attendee.deletedAt && t('common.deleted'),
      )}
      leading={<Avatar name={attendee.name} />}
      trailing={statusChip}
      onPress={hasBorrowed ? () => onOpenHistory(attendee.id) : undefined}
      {...position}
    />
  );
}
