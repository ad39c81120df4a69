import type { ReactElement } from 'react';

import { HoldingPeriodRow } from '@/components/items/HoldingPeriodRow';
import { getRowPosition } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventReport, ReportPeriod } from '@/domain/report';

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
      <HoldingPeriodRow
        period={period}
        nowMs={report.generatedAtMs}
        title={
          itemReport
            ? getAttendeeDisplayName(view, period.holderId)
            : getItemDisplayName(view, period.itemId)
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
      list={{ rows: periods, getKey: (period) => period.startEntryId, renderRow, isReadOnly: true }}
      onClose={onClose}
    />
  );
}
