import { formatDuration } from '@/i18n/formatDuration';

const MINUTE_MS = 60_000;

it.each([
  [0.5, '< 1 min'],
  [48, '48 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [46 * 60, '46 h'],
  [123 * 60 + 20, '5 d 3 h'],
])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expectedText);
});
