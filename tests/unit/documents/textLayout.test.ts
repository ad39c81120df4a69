import { isRightToLeft, wrapText } from '@/documents/textLayout';

describe('wrapText', () => {
  it('breaks lines between words', () => {
    expect(wrapText('Carbon travel tripod', 7)).toEqual(['Carbon travel', 'tripod']);
  });

  it('breaks a word that is wider than a line', () => {
    expect(wrapText('WWWWW', 2)).toEqual(['WW', 'WW', 'W']);
  });

  it.each([
    ['a combining accent', 'e\u0301'],
    ['a flag', '🇳🇴'],
    ['a joined emoji', '👩🏽‍🎨'],
  ])('never breaks inside %s', (_description, grapheme) => {
    expect(wrapText(grapheme.repeat(2), 0.5)).toEqual([grapheme, grapheme]);
  });
});

describe('isRightToLeft', () => {
  it.each([
    ['50 عدسة', true],
    ['עדשה 50mm', true],
    ['Canon عدسة', false],
  ])('follows the first letter of "%s"', (text, expected) => {
    expect(isRightToLeft(text)).toBe(expected);
  });
});
