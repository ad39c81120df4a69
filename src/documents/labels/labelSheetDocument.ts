import escapeHtml from 'escape-html';

import { i18n } from '@/i18n/i18n';
import { buildFileBaseName } from '@/utils/fileName';

import { createHtmlDocument, DOCUMENT_MONOSPACE_FONT, type HtmlDocument } from '../htmlDocument';
import { PAPER_SIZES } from '../paper';
import { computeLabelLayout, type LabelItem } from './labelLayout';
import {
  getCellCount,
  getCellOrigin,
  type LabelStock,
  type Point,
  splitIntoSheets,
} from './labelStocks';

interface LabelSheetOptions {
  eventName: string;
  items: readonly LabelItem[];
  stock: LabelStock;
  startCellIndex: number;
  /** Moves every label right (x) and down (y), to correct a printer. */
  offset: Point;
}

const CSS = `
.page > svg { display: block; width: 100%; }
.name, .code { font-weight: 700; }
.code, .serial { font-family: ${DOCUMENT_MONOSPACE_FONT}; }
text { text-rendering: geometricPrecision; white-space: pre; }`;

/** The nested `<svg>` clips its content, so no glyph can reach a neighbouring label. */
function renderLabel(item: LabelItem, stock: LabelStock, cellIndex: number): string {
  const { x, y } = getCellOrigin(stock, cellIndex);
  const { qrPath, qrTransform, textX, textAnchor, lines } = computeLabelLayout(item, stock);
  const textElements = lines.map(
    ({ role, text, fontSize, baselineY }) =>
      `<text class="${role}" x="${textX}" y="${baselineY}" font-size="${fontSize}">${escapeHtml(text)}</text>`,
  );
  return `<svg x="${x}" y="${y}" width="${stock.labelWidth}" height="${stock.labelHeight}" text-anchor="${textAnchor}">
<path transform="${qrTransform}" d="${qrPath}"/>${textElements.join('')}</svg>`;
}

/**
 * A sheet is sized relative to the page width, because iOS prints CSS millimetres 6.7% too large.
 * It ends at its last row, because any overflow of the page adds a blank one.
 */
function renderSheet(cells: (LabelItem | null)[], stock: LabelStock, offset: Point): string {
  const height = getCellOrigin(stock, getCellCount(stock) - 1).y + stock.labelHeight + offset.y;
  const viewBox = `${-offset.x} ${-offset.y} ${PAPER_SIZES[stock.paper].widthMm} ${height}`;
  const labels = cells.map((item, cellIndex) => (item ? renderLabel(item, stock, cellIndex) : ''));
  return `<div class="page"><svg viewBox="${viewBox}">${labels.join('')}</svg></div>`;
}

export function buildLabelSheetDocument(options: LabelSheetOptions): HtmlDocument {
  const { eventName, items, stock, startCellIndex, offset } = options;
  return createHtmlDocument({
    baseName: buildFileBaseName(eventName, i18n.t('labels.fileName')),
    paper: stock.paper,
    marginMm: 0,
    css: CSS,
    bodyHtml: splitIntoSheets(items, stock, startCellIndex)
      .map((cells) => renderSheet(cells, stock, offset))
      .join(''),
  });
}
