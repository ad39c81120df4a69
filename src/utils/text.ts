// One collator is reused because `localeCompare` is very slow on Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DASHES = /[\u2010-\u2015]/g;
const APOSTROPHES = /[\u2018\u2019]/g;

export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Folds letter case, accents, dashes and spacing, so that "zoe 70-200" equals "Zoë 70–200". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Whether every word of `normalizedQuery` occurs in `normalizedText`. */
export function matchesQuery(normalizedText: string, normalizedQuery: string): boolean {
  return normalizedQuery.split(' ').every((word) => normalizedText.includes(word));
}

/** The server limits text by code points, whereas `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join('').toUpperCase() || (Array.from(name)[0] ?? '');
}

/** Joins the non-empty `parts` of a detail line: "Canon RF · 7KQ2M9XD". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
