import type { ReactElement } from 'react';

import { formatPeriod } from '@/components/items/formatPeriod';
import { LoanNotes } from '@/components/items/LoanNotes';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventReport, ReportPeriod } from '@/domain/report';
import { formatDuration } from '@/i18n/formatDuration';

interface HistorySheetProps {
  report: EventReport;
  /** An item's or an attendee's id. The record may be deleted, and then has no screen of its own. */
  recordId: string;
  onClose: () => void;
}

export function HistorySheet({ report, recordId, onClose }: HistorySheetProps): ReactElement {
  const { view } = report;
  const itemReport = report.itemReports.find(({ item }) => item.id === recordId);
  const attendeeReport = report.attendeeReports.find(({ attendee }) => attendee.id === recordId);
  const periods = [...((itemReport ?? attendeeReport)?.periods ?? [])].reverse();

  function renderRow(period: ReportPeriod, index: number): ReactElement {
    return (
      <ListRow
        title={
          itemReport
            ? getAttendeeDisplayName(view, period.holderId)
            : getItemDisplayName(view, period.itemId)
        }
        subtitle={formatPeriod(period)}
        trailing={
          <Text variant="detail" color="textSecondary">
            {formatDuration(period.durationMs)}
          </Text>
        }
        isHighlighted={period.endedAt === null}
        {...getRowPosition(index, periods.length)}
      >
        <LoanNotes notes={period.notes} />
      </ListRow>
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
