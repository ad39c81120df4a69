import { getAttendeeExportName } from '@/domain/displayNames';
import type { EventReport } from '@/domain/report';
import { formatDuration } from '@/i18n/formatDuration';
import type { Item } from '@/types/models';

import type { ReportFormatters } from './reportFormatters';
import { createUngroupedRows, type Table, type TableCell } from './table';

function buildItemCell(item: Item): TableCell {
  return { text: item.name, detail: item.makeModel, emphasis: 'strong' };
}

function buildStatusCell({ state, deletedAt }: Item, formatters: ReportFormatters): TableCell {
  return {
    text: deletedAt
      ? formatters.getText('common.deleted')
      : formatters.getText(`common.itemState.${state}`),
    emphasis: state === 'on_loan' ? 'danger' : undefined,
  };
}

function getConflictMarker(
  { view }: EventReport,
  item: Item,
  formatters: ReportFormatters,
): string | undefined {
  return view.conflictsByItemId.has(item.id)
    ? formatters.getText('report.sections.conflicts')
    : undefined;
}

export function buildOutstandingTable(report: EventReport, formatters: ReportFormatters): Table {
  const rows = report.outstandingItems.map(({ item, heldSince }) => [
    buildItemCell(item),
    { text: item.labelCode },
    { text: item.serial },
    {
      text: getAttendeeExportName(report.view, item.holderId),
      detail: getConflictMarker(report, item, formatters),
    },
    { text: heldSince ? formatters.formatDateTime(heldSince) : '' },
  ]);
  return {
    title: formatters.getText('report.sections.outstanding'),
    tone: rows.length > 0 ? 'danger' : 'success',
    columns: [
      { name: 'item', widthPercent: 28 },
      { name: 'code', widthPercent: 12, format: 'monospace' },
      { name: 'serial', widthPercent: 19, format: 'monospace' },
      { name: 'holder', widthPercent: 19 },
      { name: 'since', widthPercent: 22 },
    ],
    groups: createUngroupedRows(rows),
    emptyMessage: formatters.getText('report.nothingOutstanding'),
  };
}

export function buildConflictTable(report: EventReport, formatters: ReportFormatters): Table {
  const formatHolder = (holderId: string | null): string =>
    holderId
      ? getAttendeeExportName(report.view, holderId)
      : formatters.getText('report.document.endAction.in');
  const rows = report.conflicts.map(({ item, recordedHolderId, latestEntry }) => [
    { ...buildItemCell(item), detail: formatters.getText('report.document.conflictReason') },
    { text: item.labelCode },
    { text: formatHolder(recordedHolderId) },
    { text: formatHolder(latestEntry.attendeeId) },
    { text: formatters.formatDateTime(latestEntry.at) },
  ]);
  return {
    title: formatters.getText('report.sections.conflicts'),
    tone: 'warning',
    columns: [
      { name: 'item', widthPercent: 28 },
      { name: 'code', widthPercent: 12, format: 'monospace' },
      { name: 'recordedHolder', widthPercent: 19 },
      { name: 'latestHolder', widthPercent: 19 },
      { name: 'time', widthPercent: 22 },
    ],
    groups: createUngroupedRows(rows),
  };
}

export function buildNoteTable(report: EventReport, formatters: ReportFormatters): Table {
  const rows = report.periodsWithNotes.flatMap(({ item, holderId, startedAt, endedAt, notes }) =>
    notes.map((note) => [
      buildItemCell(item),
      { text: item.labelCode },
      { text: note },
      {
        text: getAttendeeExportName(report.view, holderId),
        detail: formatters.formatDateTime(endedAt ?? startedAt),
      },
    ]),
  );
  return {
    title: formatters.getText('report.sections.notes'),
    columns: [
      { name: 'item', widthPercent: 28 },
      { name: 'code', widthPercent: 12, format: 'monospace' },
      { name: 'note', widthPercent: 38 },
      { name: 'holder', widthPercent: 22 },
    ],
    groups: createUngroupedRows(rows),
  };
}

export function buildItemTable(report: EventReport, formatters: ReportFormatters): Table {
  const rows = report.itemReports.map(({ item, loanCount, totalDurationMs }) => [
    buildItemCell(item),
    { text: item.labelCode },
    { text: item.serial },
    { ...buildStatusCell(item, formatters), detail: getConflictMarker(report, item, formatters) },
    { text: String(loanCount) },
    { text: loanCount > 0 ? formatDuration(totalDurationMs) : '' },
  ]);
  return {
    title: formatters.getText('report.sections.items'),
    columns: [
      { name: 'item', widthPercent: 28 },
      { name: 'code', widthPercent: 12, format: 'monospace' },
      { name: 'serial', widthPercent: 19, format: 'monospace' },
      { name: 'status', widthPercent: 19 },
      { name: 'loanCount', widthPercent: 9, format: 'numeric' },
      { name: 'duration', widthPercent: 13, format: 'numeric' },
    ],
    groups: createUngroupedRows(rows),
    emptyMessage: formatters.getText('report.document.noItems'),
  };
}
