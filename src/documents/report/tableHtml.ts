import escapeHtml from 'escape-html';

import type { ReportFormatters } from './reportFormatters';
import type { RowGroup, Table, TableColumn, TableRow } from './table';

const EMPTY_CELL_TEXT = '–';

function renderRow(row: TableRow, columns: TableColumn[]): string {
  let html = '<tr>';
  row.forEach(({ text, detail, emphasis }, columnIndex) => {
    const className = emphasis ?? columns[columnIndex]?.format;
    html += className ? `<td class="${className}">` : '<td>';
    html += escapeHtml(text || EMPTY_CELL_TEXT);
    html += detail ? `<small class="detail">${escapeHtml(detail)}</small></td>` : '</td>';
  });
  return `${html}</tr>`;
}

function renderGroup(group: RowGroup, columns: TableColumn[], continuedText: string): string {
  const { heading, rows, isContinuation } = group;
  const rowsHtml = rows.map((row) => renderRow(row, columns)).join('');
  if (!heading) return rowsHtml;
  return `<tr><td class="group" colspan="${columns.length}">
<small>${escapeHtml(isContinuation ? continuedText : heading.summary)}</small>
<div>${escapeHtml(heading.text)}</div></td></tr>${rowsHtml}`;
}

function renderColumnHeader(column: TableColumn, formatters: ReportFormatters): string {
  const label = escapeHtml(formatters.getText(`report.document.columns.${column.name}`));
  return `<th class="${column.format ?? ''}" style="width: ${column.widthPercent}%">${label}</th>`;
}

export function renderTable(table: Table, formatters: ReportFormatters): string {
  const { title, tone, columns, groups, emptyMessage, isContinuation } = table;
  const continuedText = formatters.getText('report.document.continued');
  const head = columns.map((column) => renderColumnHeader(column, formatters)).join('');
  const body = groups.map((group) => renderGroup(group, columns, continuedText)).join('');
  const content = body
    ? `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`
    : `<p class="empty">${escapeHtml(emptyMessage)}</p>`;
  return `<section class="${tone ?? ''}">
<h2>${escapeHtml(title)} <small>${isContinuation ? escapeHtml(continuedText) : ''}</small></h2>
${content}</section>`;
}
