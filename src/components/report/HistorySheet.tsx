import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName } from '@/domain/attendeeChoices';
import { getItemDisplayName } from '@/domain/eventView';
import type { EventReport, ReportPeriod } from '@/domain/report';
import { formatDateTime } from '@/i18n/formatDate';
import { formatDuration } from '@/i18n/formatDuration';

interface HistorySheetProps {
  report: EventReport;
  /** An item's or an attendee's id. The record may be deleted, and then has no screen of its own. */
  recordId: string;
  onClose: () => void;
}

export function HistorySheet({ report, recordId, onClose }: HistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { view } = report;
  const itemReport = report.itemReports.find(({ item }) => item.id === recordId);
  const attendeeReport = report.attendeeReports.find(({ attendee }) => attendee.id === recordId);
  const periods = [...((itemReport ?? attendeeReport)?.periods ?? [])].reverse();

  function renderRow(period: ReportPeriod, index: number): ReactElement {
    const end = period.endedAt ? formatDateTime(period.endedAt) : t('report.stillOut');
    return (
      <ListRow
        title={
          itemReport
            ? getAttendeeDisplayName(view, period.holderId)
            : getItemDisplayName(view, period.itemId)
        }
        subtitle={`${formatDateTime(period.startedAt)} – ${end}`}
        trailing={
          <Text variant="detail" color="textSecondary">
            {formatDuration(period.durationMs)}
          </Text>
        }
        {...getRowPosition(index, periods.length)}
      />
    );
  }

  return (
    <Sheet
      title={
        itemReport ? getItemDisplayName(view, recordId) : getAttendeeDisplayName(view, recordId)
      }
      list={{ rows: periods, getKey: (period) => period.startEntryId, renderRow }}
      onClose={onClose}
    />
  );
}
