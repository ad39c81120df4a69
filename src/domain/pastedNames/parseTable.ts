import { joinDetails } from '@/utils/text';

import { collapseSpaces, extractContact, isNameLike, removeQuotes } from './contacts';
import { COMMAS, SEMICOLONS, splitFields } from './splitFields';
import type { PastedEntry } from './types';

const FULL_NAME_HEADING = /^((full|attendee|participant|guest) )?names?$|^(attendee|participant)$/i;
const GIVEN_NAME_HEADING = /^(first|given|fore)[ _]?name$|^first$/i;
const FAMILY_NAME_HEADING = /^(last|family|sur)[ _]?name$|^last$/i;
const CONTACT_HEADING = /mail|phone|mobile|\btel\b|contact|room|note/i;

type Row = string[];

/** Returns the indexes of the columns that make up a name; none if `row` holds no headings. */
function findNameColumns(row: Row): number[] {
  const findColumn = (heading: RegExp): number => row.findIndex((cell) => heading.test(cell));
  const givenNameColumn = findColumn(GIVEN_NAME_HEADING);
  const firstColumn = givenNameColumn >= 0 ? givenNameColumn : findColumn(FULL_NAME_HEADING);
  return [firstColumn, findColumn(FAMILY_NAME_HEADING)].filter((index) => index >= 0);
}

function parseRowsByHeading(headings: Row, rows: Row[]): PastedEntry[] {
  const nameColumns = findNameColumns(headings);
  return rows.map((row) => ({
    name: collapseSpaces(nameColumns.map((index) => row[index]).join(' ')),
    contact: joinDetails(
      ...row.filter((_cell, index) => CONTACT_HEADING.test(headings[index] ?? '')),
    ),
  }));
}

/** Whether most rows start their name with a single word, and continue it in the next column. */
function hasFamilyNameColumn(rows: Row[]): boolean {
  const splitRows = rows.filter((row) => {
    const nameIndex = row.findIndex(isNameLike);
    return !row[nameIndex]?.includes(' ') && isNameLike(row[nameIndex + 1] ?? '');
  });
  return splitRows.length >= rows.length / 2;
}

function parseRowByContent(row: Row, nameColumnCount: number): PastedEntry {
  const isRowNumber = /^\d{1,4}$/.test(row[0] ?? '');
  const cells = row.slice(isRowNumber ? 1 : 0);
  const nameIndex = cells.findIndex(isNameLike);
  if (nameIndex < 0) return extractContact(cells.join(' '));
  const isNamePart = (cell: string, index: number): boolean =>
    index < nameIndex + nameColumnCount && isNameLike(cell);
  return {
    name: cells.filter(isNamePart).join(' '),
    contact: joinDetails(...cells.filter((cell, index) => !isNamePart(cell, index))),
  };
}

/** Parses spreadsheet columns. Returns null unless `lines` have tabs or a row of headings. */
export function parseTable(lines: string[]): PastedEntry[] | null {
  const hasTabs = lines.some((line) => line.trim().includes('\t'));
  const rows = lines.map((line) => {
    const cells = hasTabs ? line.split('\t') : splitFields(line, COMMAS + SEMICOLONS);
    return cells.map((cell) => removeQuotes(collapseSpaces(cell)));
  });

  const headings = rows.find((row) => row.length > 1 && findNameColumns(row).length > 0);
  if (headings) {
    const bodyIndex = rows.indexOf(headings) + 1;
    const headingEntries = rows
      .slice(0, bodyIndex)
      .map((row) => ({ name: joinDetails(...row), contact: '', isHeading: true }));
    return [...headingEntries, ...parseRowsByHeading(headings, rows.slice(bodyIndex))];
  }
  if (!hasTabs) return null;
  const nameColumnCount = hasFamilyNameColumn(rows) ? 2 : 1;
  return rows.map((row) => parseRowByContent(row, nameColumnCount));
}
