import escapeHtml from 'escape-html';

import type { EventReport } from '@/domain/report';
import { formatDuration } from '@/i18n/formatDuration';
import { i18n } from '@/i18n/i18n';
import { BRAND_MARK } from '@/styles/brandMark';
import type { Event } from '@/types/models';
import { parseCalendarDate } from '@/utils/calendarDates';

import { wrapText } from '../textLayout';
import type { ReportFormatters } from './reportFormatters';
import { METRICS } from './reportStyles';

const MARK_SVG = `<svg viewBox="${BRAND_MARK.viewBox}"><path d="${BRAND_MARK.path}"/></svg>`;

function renderField(label: string, value: string | number, className = ''): string {
  const text = escapeHtml(value.toLocaleString());
  return text && `<div class="${className}"><dt>${escapeHtml(label)}</dt><dd>${text}</dd></div>`;
}

function formatEventDates({ startDate, endDate }: Event, formatters: ReportFormatters): string {
  return [...new Set([startDate, endDate])]
    .flatMap((date) => (date ? formatters.formatDate(parseCalendarDate(date)) : []))
    .join(' – ');
}

export function getSummaryHeight(eventName: string, pageWidth: number): number {
  const lineCount = wrapText(eventName, pageWidth / METRICS.eventNameFontSize).length;
  return METRICS.summaryHeight + lineCount * METRICS.eventNameLineHeight;
}

export function renderSummary(report: EventReport, formatters: ReportFormatters): string {
  const { event, items, attendees } = report.view;
  const outstandingCount = report.outstandingItems.length;
  const duration = report.loanCount > 0 ? formatDuration(report.totalDurationMs) : '–';
  return `<header>
<div class="brand">
  ${MARK_SVG}${escapeHtml(i18n.t('common.appName'))}
  <span>${escapeHtml(i18n.t('report.document.title'))}</span>
</div>
<h1><bdi>${escapeHtml(event.name)}</bdi></h1>
<dl class="facts">
  ${renderField(i18n.t('report.document.dates'), formatEventDates(event, formatters))}
  ${renderField(i18n.t('report.document.status'), i18n.t(`events.status.${event.status}`))}
  ${renderField(i18n.t('report.document.exportedAt'), formatters.formatDateTime(report.generatedAtMs))}
  ${renderField(i18n.t('report.document.timeZone'), formatters.timeZone)}
</dl>
<dl class="counts">
  ${renderField(i18n.t('report.counts.outstanding'), outstandingCount, outstandingCount > 0 ? 'danger' : 'success')}
  ${renderField(i18n.t('report.counts.items'), items.length)}
  ${renderField(i18n.t('report.counts.people'), attendees.length)}
  ${renderField(i18n.t('report.counts.loans'), report.loanCount)}
  ${renderField(i18n.t('report.counts.totalDuration'), duration)}
</dl>
<p class="method">${escapeHtml(i18n.t('report.document.method'))}</p>
</header>`;
}

export function renderRunningHeader(
  eventName: string,
  pageNumber: number,
  pageCount: number,
): string {
  const details = i18n.t('report.document.runningHeader', { pageNumber, pageCount });
  return `<header class="running-header">
${MARK_SVG}<bdi>${escapeHtml(eventName)}</bdi><span>${escapeHtml(details)}</span></header>`;
}
