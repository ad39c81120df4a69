import { parseList } from './parseList';
import { parseTable } from './parseTable';
import type { PastedEntry } from './types';

const LINE_BREAKS = /[\n\r\v\u2028\u2029]/;
/** Messaging apps add these. The joiners U+200C and U+200D stay, because some scripts need them. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** U+F0B7 and "o" before a tab are the bullets of Microsoft Word. */
const BULLET = /^\s*(?:[-–—*•·◦▪‣⁃●○■□☐☑✓✔>\uf0b7]|o\t)\s*(?:\[[ x]\]\s*)?/;
const NUMBERING = /^\s*(?:\(?\d{1,4}[.):](?! ?\d)|\d{1,4} ?[-–] |#\d{1,4} )\s*/;
const BARE_NUMBERING = /^ *\d{1,4} +(?=\p{L})/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function splitIntoLines(text: string): string[] {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAKS)
    .map((line) => line.replace(BULLET, '').replace(NUMBERING, ''))
    .filter((line) => LETTER_OR_DIGIT.test(line));
  // On a single line, a bare number can be part of the name.
  const hasBareNumbering = lines.filter((line) => BARE_NUMBERING.test(line)).length > 1;
  return hasBareNumbering ? lines.map((line) => line.replace(BARE_NUMBERING, '')) : lines;
}

/** Reads the people in `text`, in order. One who has only an email address is named by it. */
export function parsePastedNames(text: string): PastedEntry[] {
  const lines = splitIntoLines(text);
  const entries = parseTable(lines) ?? parseList(lines.map((line) => line.trim()));
  return entries.map((entry) =>
    !entry.name && entry.contact.includes('@') ? { name: entry.contact, contact: '' } : entry,
  );
}
