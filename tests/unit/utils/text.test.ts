import { compareNames, getInitials, matchesQuery, normalizeForSearch } from '@/utils/text';

function isMatch(text, query) {
  return matchesQuery(normalizeForSearch(text), normalizeForSearch(query));
}

it.each([
  ['Zoë Böhm', 'zoe bohm'],
  ['70–200mm f/2.8', '70-200'],
  ['Sean O’Neil', "o'neil"],
  ['Dana Reyes', ' reyes  DANA '],
])('finds "%s" by the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

it('requires every word of a query to match', () => {
  expect(isMatch('Dana Reyes', 'dana park')).toBe(false);
});

it('sorts numbered names by their numbers', () => {
  expect(['Battery 10', 'battery 2'].sort(compareNames)).toEqual(['battery 2', 'Battery 10']);
});

it.each([
  ['Dana Maria Reyes', 'DR'],
  ['dana', 'D'],
  ['王芳', '王'],
  ['📷', '📷'],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
