import { MM_PER_INCH, type Paper } from '../paper';

export type LabelSize = 'small' | 'large';

/** A commercial sheet of labels. Lengths are in millimetres. */
export interface LabelStock {
  productName: string;
  paper: Paper;
  columnCount: number;
  rowCount: number;
  labelWidth: number;
  labelHeight: number;
  marginLeft: number;
  marginTop: number;
  pitchX: number;
  pitchY: number;
  qrSize: number;
  qrPosition: 'left' | 'top';
  maxNameFontSize: number;
  codeFontSize: number;
}

export const LABEL_STOCKS: Record<Paper, Record<LabelSize, LabelStock>> = {
  a4: {
    small: {
      productName: 'Avery L7159',
      paper: 'a4',
      columnCount: 3,
      rowCount: 8,
      labelWidth: 63.5,
      labelHeight: 33.9,
      marginLeft: 7.2,
      marginTop: 12.9,
      pitchX: 66.04,
      pitchY: 33.9,
      qrSize: 21,
      qrPosition: 'left',
      maxNameFontSize: 3.8,
      codeFontSize: 3.3,
    },
    large: {
      productName: 'Avery L7165',
      paper: 'a4',
      columnCount: 2,
      rowCount: 4,
      labelWidth: 99.06,
      labelHeight: 67.73,
      marginLeft: 4.67,
      marginTop: 13.04,
      pitchX: 101.64,
      pitchY: 67.73,
      qrSize: 36,
      qrPosition: 'left',
      maxNameFontSize: 6,
      codeFontSize: 5,
    },
  },
  letter: {
    small: {
      productName: 'OL2681',
      paper: 'letter',
      columnCount: 4,
      rowCount: 6,
      labelWidth: 1.5 * MM_PER_INCH,
      labelHeight: 1.5 * MM_PER_INCH,
      marginLeft: 0.7812 * MM_PER_INCH,
      marginTop: 0.5 * MM_PER_INCH,
      pitchX: 1.8125 * MM_PER_INCH,
      pitchY: 1.7 * MM_PER_INCH,
      qrSize: 16,
      qrPosition: 'top',
      maxNameFontSize: 3.2,
      codeFontSize: 2.5,
    },
    large: {
      productName: 'Avery 5395',
      paper: 'letter',
      columnCount: 2,
      rowCount: 4,
      labelWidth: 3.375 * MM_PER_INCH,
      labelHeight: 2.3333 * MM_PER_INCH,
      marginLeft: 0.6875 * MM_PER_INCH,
      marginTop: 0.5833 * MM_PER_INCH,
      pitchX: 3.75 * MM_PER_INCH,
      pitchY: 2.5 * MM_PER_INCH,
      qrSize: 31,
      qrPosition: 'left',
      maxNameFontSize: 5.2,
      codeFontSize: 4.4,
    },
  },
};

/** A position or displacement in millimetres; y increases downwards. */
export interface Point {
  x: number;
  y: number;
}

export function getCellCount(stock: LabelStock): number {
  return stock.columnCount * stock.rowCount;
}

/** Returns the top-left corner of a cell. Cells are indexed row by row from 0. */
export function getCellOrigin(stock: LabelStock, cellIndex: number): Point {
  return {
    x: stock.marginLeft + (cellIndex % stock.columnCount) * stock.pitchX,
    y: stock.marginTop + Math.floor(cellIndex / stock.columnCount) * stock.pitchY,
  };
}

/** Splits `items` into sheets indexed by cell. Cells before `startCellIndex` are null. */
export function splitIntoSheets<T>(
  items: readonly T[],
  stock: LabelStock,
  startCellIndex: number,
): (T | null)[][] {
  const cellCount = getCellCount(stock);
  const cells = [...Array<null>(startCellIndex).fill(null), ...items];
  return Array.from({ length: Math.ceil(cells.length / cellCount) }, (_, sheetIndex) =>
    cells.slice(sheetIndex * cellCount, (sheetIndex + 1) * cellCount),
  );
}
