import { formatCompactDuration } from '@/i18n/formatDuration';

const HOUR_MS = 3_600_000;

describe('formatCompactDuration', () => {
  it.each([
    [0.8, '48 min'],
    [9.8, '9.8 h'],
    [46.2, '46 h'],
    [137, '5.7 d'],
    [851, '35 d'],
  ])('formats %d hours as %s', (hours, expected) => {
    expect(formatCompactDuration(hours * HOUR_MS)).toBe(expected);
  });
});
