import { memoize } from '@/utils/memoize';

import { estimateTextWidth, wrapText } from '../textLayout';
import { METRICS } from './reportStyles';
import type { RowGroup, Table, TableColumn, TableRow } from './table';

/** The printable area of a page in CSS pixels. */
export interface PageArea {
  width: number;
  height: number;
}

/** The unit of pagination: one row, a group without rows, or a table without groups. */
interface Block {
  table: Table;
  group?: RowGroup;
  row?: TableRow;
  rowHeight: number;
}

const MONOSPACE_WIDTH_EM = 0.62;
/** A table starts on the next page unless about two more rows fit under its first. */
const MIN_HEIGHT_AFTER_FIRST_ROW = 60;

function getRowHeight(lineCount: number): number {
  return lineCount * METRICS.lineHeight + 2 * METRICS.cellPaddingY + METRICS.borderWidth;
}

function getTextWidthEm(cellWidth: number): number {
  return (cellWidth - 2 * METRICS.cellPaddingX) / METRICS.fontSize;
}

function createLineCounter(column: TableColumn, pageWidth: number): (text?: string) => number {
  const widthEm = getTextWidthEm((pageWidth * column.widthPercent) / 100);
  const charactersPerLine =
    column.format === 'monospace' ? Math.floor(widthEm / MONOSPACE_WIDTH_EM) : Infinity;
  // A column repeats the same names thousands of times.
  const countWrappedLines = memoize((text: string) => wrapText(text, widthEm).length);
  return (text) => {
    if (!text) return 0;
    // `wrapText` has the same check, but caching thousands of distinct dates would cost more.
    const lineCount = estimateTextWidth(text) <= widthEm ? 1 : countWrappedLines(text);
    return Math.max(lineCount, Math.ceil(text.length / charactersPerLine));
  };
}

function splitIntoBlocks(table: Table, pageWidth: number): Block[] {
  if (table.groups.length === 0) return [{ table, rowHeight: METRICS.emptyMessageHeight }];

  const lineCounters = table.columns.map((column) => createLineCounter(column, pageWidth));
  const countRowLines = (row: TableRow): number =>
    lineCounters.reduce(
      (maxCount, countLines, index) =>
        Math.max(maxCount, countLines(row[index]?.text) + countLines(row[index]?.detail)),
      1,
    );
  return table.groups.flatMap((group): Block[] =>
    group.rows.length === 0
      ? [{ table, group, rowHeight: 0 }]
      : group.rows.map((row) => ({
          table,
          group,
          row,
          rowHeight: getRowHeight(countRowLines(row)),
        })),
  );
}

/** Includes the table and group headings that `block` needs when it follows `previousBlock`. */
function getBlockHeight(block: Block, previousBlock: Block | undefined, pageWidth: number): number {
  const { table, group, rowHeight } = block;
  let height = rowHeight;
  if (table !== previousBlock?.table) {
    height += METRICS.tableTitleHeight + (group ? METRICS.columnHeaderHeight : 0);
  }
  if (group?.heading && group !== previousBlock?.group) {
    const widthEm = getTextWidthEm(pageWidth - METRICS.groupSummaryWidth);
    height += getRowHeight(wrapText(group.heading.text, widthEm).length);
  }
  return height;
}

/** Reassembles one page's blocks. `precedingBlock` is the last block of the page before. */
function joinBlocks(blocks: Block[], precedingBlock: Block | undefined): Table[] {
  const tables: Table[] = [];
  blocks.forEach(({ table, group, row }, index) => {
    if (table !== blocks[index - 1]?.table) {
      tables.push({ ...table, groups: [], isContinuation: table === precedingBlock?.table });
    }
    const groups = tables.at(-1)?.groups;
    if (group && group !== blocks[index - 1]?.group) {
      groups?.push({ ...group, rows: [], isContinuation: group === precedingBlock?.group });
    }
    if (row) groups?.at(-1)?.rows.push(row);
  });
  return tables;
}

/**
 * Distributes `tables` over pages by estimated row heights. The browser cannot be left to do this:
 * WebKit, which prints on iOS, repeats no `<thead>` and breaks pages inside rows.
 */
export function paginateTables(
  tables: Table[],
  area: PageArea,
  firstHeaderHeight: number,
): Table[][] {
  let page: Block[] = [];
  const pages = [page];
  let usedHeight = firstHeaderHeight;
  for (const block of tables.flatMap((table) => splitIntoBlocks(table, area.width))) {
    usedHeight += getBlockHeight(block, page.at(-1), area.width);
    const reservedHeight = block.table === page.at(-1)?.table ? 0 : MIN_HEIGHT_AFTER_FIRST_ROW;
    if (usedHeight + reservedHeight > area.height) {
      page = [];
      pages.push(page);
      usedHeight = METRICS.runningHeaderHeight + getBlockHeight(block, undefined, area.width);
    }
    page.push(block);
  }
  return pages.map((blocks, pageIndex) => joinBlocks(blocks, pages[pageIndex - 1]?.at(-1)));
}
