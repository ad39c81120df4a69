import { getAttendeeExportName } from '@/domain/displayNames';
import type { AttendeeReport, EventReport, ReportPeriod } from '@/domain/report';
import { formatDuration } from '@/i18n/formatDuration';
import { joinDetails } from '@/utils/text';

import type { ReportFormatters } from './reportFormatters';
import type { Table, TableCell, TableColumn } from './table';

const INTERVAL_COLUMNS: TableColumn[] = [
  { name: 'from', widthPercent: 22 },
  { name: 'until', widthPercent: 22 },
];
const DURATION_COLUMN: TableColumn = { name: 'duration', widthPercent: 12, format: 'numeric' };

function buildIntervalCells(period: ReportPeriod, formatters: ReportFormatters): TableCell[] {
  return [
    { text: formatters.formatDateTime(period.startedAt) },
    period.endedAt
      ? { text: formatters.formatDateTime(period.endedAt) }
      : { text: formatters.getText('report.stillOut'), emphasis: 'danger' },
  ];
}

export function buildItemHistoryTable(report: EventReport, formatters: ReportFormatters): Table {
  const groups = report.itemReports
    .filter(({ loanCount }) => loanCount > 0)
    .map(({ item, periods, loanCount, totalDurationMs }) => ({
      heading: {
        text: item.name,
        summary: joinDetails(
          item.labelCode,
          formatters.formatCount('report.loanCount', loanCount),
          formatDuration(totalDurationMs),
        ),
      },
      rows: periods.map((period) => [
        { text: String(period.loanNumber) },
        {
          text: getAttendeeExportName(report.view, period.holderId),
          detail:
            period.notes.length > 0 ? formatters.getText('report.document.seeNote') : undefined,
        },
        ...buildIntervalCells(period, formatters),
        {
          text: period.endAction
            ? formatters.getText(`report.document.endAction.${period.endAction}`)
            : '',
        },
        { text: formatDuration(period.durationMs) },
      ]),
    }));
  return {
    title: formatters.getText('report.sections.history'),
    columns: [
      { name: 'loanNumber', widthPercent: 7 },
      { name: 'holder', widthPercent: 25 },
      ...INTERVAL_COLUMNS,
      { name: 'endAction', widthPercent: 12 },
      DURATION_COLUMN,
    ],
    groups,
    emptyMessage: formatters.getText('report.document.noLoans'),
  };
}

function formatAttendeeSummary(
  attendeeReport: AttendeeReport,
  formatters: ReportFormatters,
): string {
  const { attendee, borrowedItemCount, heldItemCount } = attendeeReport;
  return joinDetails(
    attendee.deletedAt && formatters.getText('common.deleted'),
    formatters.formatCount('report.borrowedCount', borrowedItemCount),
    heldItemCount > 0
      ? formatters.formatCount('report.heldCount', heldItemCount)
      : borrowedItemCount > 0 && formatters.getText('report.allReturned'),
  );
}

export function buildAttendeeTable(report: EventReport, formatters: ReportFormatters): Table {
  const groups = report.attendeeReports.map((attendeeReport) => ({
    heading: {
      text: getAttendeeExportName(report.view, attendeeReport.attendee.id),
      summary: formatAttendeeSummary(attendeeReport, formatters),
    },
    rows: attendeeReport.periods.map((period) => [
      { text: period.item.name },
      { text: period.item.labelCode },
      ...buildIntervalCells(period, formatters),
      { text: formatDuration(period.durationMs) },
    ]),
  }));
  return {
    title: formatters.getText('report.sections.attendees'),
    columns: [
      { name: 'item', widthPercent: 32 },
      { name: 'code', widthPercent: 12, format: 'monospace' },
      ...INTERVAL_COLUMNS,
      DURATION_COLUMN,
    ],
    groups,
    emptyMessage: formatters.getText('report.document.noAttendees'),
  };
}
