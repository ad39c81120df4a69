import { collapseSpaces } from './contacts';

export const COMMAS = ',，、،';
export const SEMICOLONS = ';；';

/** A span in quotes or brackets, or else one character. */
const TOKENS = /"[^"]{0,200}"|<[^<>]{0,200}>|\([^()]{0,200}\)|./gu;

/** Splits `line` at any character of `delimiters` that is outside quotes and brackets. */
export function splitFields(line: string, delimiters: string): string[] {
  const fields: string[] = [];
  let field = '';
  for (const token of line.match(TOKENS) ?? []) {
    if (delimiters.includes(token)) {
      fields.push(field);
      field = '';
    } else {
      field += token;
    }
  }
  return [...fields, field].map(collapseSpaces);
}
