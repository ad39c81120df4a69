import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import type { HeldItem } from '@/domain/attendeeLoans';
import type { AttendeeReport, EventReport, ItemReport, ReportPeriod } from '@/domain/report';

export type SectionName = 'outstanding' | 'notes' | 'items' | 'attendees';

type RowContent =
  | { type: 'header'; section: SectionName }
  | { type: 'toggle'; section: SectionName; rowCount: number }
  | { type: 'nothingOutstanding' }
  | { type: 'outstanding'; outstandingItem: HeldItem }
  | { type: 'note'; period: ReportPeriod }
  | { type: 'item'; itemReport: ItemReport; maxDurationMs: number }
  | { type: 'attendee'; attendeeReport: AttendeeReport };

export type ReportRow = RowContent & RowPosition & { id: string };

const COLLAPSED_ROW_COUNT = 5;

function buildOutstandingRows({ outstandingItems }: EventReport): ReportRow[] {
  if (outstandingItems.length === 0) return [{ type: 'nothingOutstanding', id: 'banner' }];
  return outstandingItems.map((outstandingItem) => ({
    type: 'outstanding',
    id: outstandingItem.item.id,
    outstandingItem,
  }));
}

function buildNoteRows({ periodsWithNotes }: EventReport): ReportRow[] {
  return periodsWithNotes.map((period) => ({ type: 'note', id: period.startEntryId, period }));
}

/** Longest time out first. */
function buildItemRows({ itemReports }: EventReport): ReportRow[] {
  const sortedReports = [...itemReports].sort(
    (left, right) => right.totalDurationMs - left.totalDurationMs,
  );
  const maxDurationMs = sortedReports[0]?.totalDurationMs ?? 0;
  return sortedReports.map((itemReport) => ({
    type: 'item',
    id: itemReport.item.id,
    itemReport,
    maxDurationMs,
  }));
}

/** Current holders first. */
function buildAttendeeRows({ attendeeReports }: EventReport): ReportRow[] {
  return [...attendeeReports]
    .sort((left, right) => right.heldItemCount - left.heldItemCount)
    .map((attendeeReport) => ({
      type: 'attendee',
      id: attendeeReport.attendee.id,
      attendeeReport,
    }));
}

const ROW_BUILDERS = {
  outstanding: buildOutstandingRows,
  notes: buildNoteRows,
  items: buildItemRows,
  attendees: buildAttendeeRows,
};

/** Flattens `sections` into one list. All but the last start collapsed, to keep each in reach. */
export function buildReportRows(
  report: EventReport,
  sections: readonly SectionName[],
  expandedSections: ReadonlySet<string>,
): ReportRow[] {
  return sections.flatMap((section): ReportRow[] => {
    const rows = ROW_BUILDERS[section](report);
    if (rows.length === 0) return [];
    const isCollapsible = section !== sections.at(-1) && rows.length > COLLAPSED_ROW_COUNT;
    const visibleRows =
      isCollapsible && !expandedSections.has(section) ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
    const toggleRow: ReportRow = { type: 'toggle', id: section, section, rowCount: rows.length };
    return [
      { type: 'header', id: section, section },
      ...visibleRows.map((row, index) => ({
        ...row,
        ...getRowPosition(index, visibleRows.length),
      })),
      ...(isCollapsible ? [toggleRow] : []),
    ];
  });
}
