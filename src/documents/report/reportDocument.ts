import type { EventReport } from '@/domain/report';
import { i18n } from '@/i18n/i18n';
import { formatCalendarDate } from '@/utils/calendarDates';
import { buildFileBaseName } from '@/utils/fileName';

import { createHtmlDocument, type HtmlDocument } from '../htmlDocument';
import { convertMmToPoints, type Paper, PAPER_SIZES } from '../paper';
import { getSummaryHeight, renderRunningHeader, renderSummary } from './headerHtml';
import { buildAttendeeTable, buildItemHistoryTable } from './historyTables';
import { type PageArea, paginateTables } from './pagination';
import { createReportFormatters } from './reportFormatters';
import { REPORT_CSS } from './reportStyles';
import {
  buildConflictTable,
  buildItemTable,
  buildNoteTable,
  buildOutstandingTable,
} from './summaryTables';
import { renderTable } from './tableHtml';

const MARGIN_MM = 13;
/** iOS prints a CSS pixel as 0.8 pt and other engines as 0.75 pt, so iOS fits the least. */
const IOS_POINTS_PER_PIXEL = 0.8;

const TABLE_BUILDERS = [
  buildOutstandingTable,
  buildConflictTable,
  buildNoteTable,
  buildItemTable,
  buildItemHistoryTable,
  buildAttendeeTable,
];

function getPageArea(paper: Paper): PageArea {
  const getContentLength = (paperLengthMm: number): number =>
    (convertMmToPoints(paperLengthMm) - 2 * convertMmToPoints(MARGIN_MM)) / IOS_POINTS_PER_PIXEL;
  const { widthMm, heightMm } = PAPER_SIZES[paper];
  return { width: getContentLength(widthMm), height: getContentLength(heightMm) };
}

export function buildReportDocument(report: EventReport, paper: Paper): HtmlDocument {
  const eventName = report.view.event.name;
  const formatters = createReportFormatters();
  const tables = TABLE_BUILDERS.map((buildTable) => buildTable(report, formatters)).filter(
    (table) => table.groups.length > 0 || table.emptyMessage,
  );
  const area = getPageArea(paper);
  const pages = paginateTables(tables, area, getSummaryHeight(eventName, area.width));
  const pageElements = pages.map((pageTables, pageIndex) => {
    const header =
      pageIndex === 0
        ? renderSummary(report, formatters)
        : renderRunningHeader(eventName, pageIndex + 1, pages.length);
    const sections = pageTables.map((table) => renderTable(table, formatters));
    return `<div class="page">${header}${sections.join('')}</div>`;
  });

  const exportDate = formatCalendarDate(new Date(report.generatedAtMs));
  return createHtmlDocument({
    baseName: buildFileBaseName(eventName, i18n.t('report.fileName'), exportDate),
    paper,
    marginMm: MARGIN_MM,
    css: REPORT_CSS,
    bodyHtml: pageElements.join(''),
  });
}
