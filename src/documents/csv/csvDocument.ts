import { unparse } from 'papaparse';

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Includes the full-width forms, which East Asian editions of Excel also evaluate. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
/** The letters that occur in numbers, dates and times: "2E5", "3 Mar", "9 pm". */
const VALUE_WORDS = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m?|e/gi;
const BOOLEAN = /^(true|false)$/i;

export type CsvCell = string | number;

export interface CsvColumn<Row> {
  header: string;
  getCell: (row: Row) => CsvCell;
  /** Lets the spreadsheet convert the column's strings, as it should for timestamps. */
  isConvertible?: boolean;
}

function isConvertedBySpreadsheet(text: string): boolean {
  return BOOLEAN.test(text) || (/\d/.test(text) && !/\p{L}/u.test(text.replace(VALUE_WORDS, '')));
}

/** A trailing tab keeps "00981" as text. Unlike `="00981"` it is no formula, and is invisible. */
function preserveText(cell: CsvCell): CsvCell {
  return typeof cell === 'string' && isConvertedBySpreadsheet(cell) ? `${cell}\t` : cell;
}

/** Excel splits columns at semicolons wherever the decimal separator is a comma. */
export function getCsvDelimiter(decimalSeparator: string | null): string {
  return decimalSeparator === ',' ? ';' : ',';
}

export function renderCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
  delimiter: string,
): string {
  const headers = columns.map((column) => column.header);
  const records = rows.map((row) =>
    columns.map(({ getCell, isConvertible }) =>
      isConvertible ? getCell(row) : preserveText(getCell(row)),
    ),
  );
  const options = { delimiter, quotes: true, escapeFormulae: FORMULA_START };
  return `${BYTE_ORDER_MARK}${unparse([headers, ...records], options)}\r\n`;
}
