import { useMemo, useState } from 'react';

import { matchesQuery, normalizeForSearch } from '@/utils/text';

interface Search<Row> {
  query: string;
  setQuery: (query: string) => void;
  matches: readonly Row[];
}

/** Filters `rows` by a typed query. `getSearchText` must keep its identity between renders. */
export function useSearch<Row>(
  rows: readonly Row[],
  getSearchText: (row: Row) => string,
): Search<Row> {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeForSearch(query);
  const hasQuery = normalizedQuery !== '';

  const searchTexts = useMemo(
    () => (hasQuery ? rows.map((row) => normalizeForSearch(getSearchText(row))) : null),
    [rows, getSearchText, hasQuery],
  );
  const matches = useMemo(
    () =>
      searchTexts
        ? rows.filter((_row, index) => matchesQuery(searchTexts[index] ?? '', normalizedQuery))
        : rows,
    [rows, searchTexts, normalizedQuery],
  );
  return { query, setQuery, matches };
}
