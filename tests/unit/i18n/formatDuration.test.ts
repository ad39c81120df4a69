import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatCompactDuration, formatDuration } from '@/i18n/formatDuration';

it.each([
  [0.5, '< 1 min'],
  [48, '48 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [46 * 60, '46 h'],
  [123 * 60 + 20, '5 d 3 h'],
])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * millisecondsInMinute)).toBe(expectedText);
});

describe('formatCompactDuration', () => {
  it.each([
    [0.8, '48 min'],
    [9.8, '9.8 h'],
    [46.2, '46 h'],
    [137, '5.7 d'],
    [851, '35 d'],
  ])('formats %d hours as %s', (hours, expected) => {
    expect(formatCompactDuration(hours * millisecondsInHour)).toBe(expected);
  });
});
