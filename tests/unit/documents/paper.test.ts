import { getDefaultPaper } from '@/documents/paper';

describe('getDefaultPaper', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('maps region %s to %s', (regionCode, expected) => {
    expect(getDefaultPaper(regionCode)).toBe(expected);
  });
});
