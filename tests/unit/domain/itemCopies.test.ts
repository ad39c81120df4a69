import { buildCopies, buildCopyNames, parseCopyCount } from '@/domain/itemCopies';

describe('buildCopyNames', () => {
  it.each([
    ['numbers from 1', 'Battery', [], ['Battery 1', 'Battery 2']],
    [
      'continues after the highest number',
      'Battery',
      ['battery 9', 'Battery 2'],
      ['Battery 10', 'Battery 11'],
    ],
    ['counts an unnumbered item as 1', 'Battery', ['Battery'], ['Battery 2', 'Battery 3']],
    ['ignores a longer name', 'Battery', ['Battery grip 4'], ['Battery 1', 'Battery 2']],
    ['starts at a typed 1', 'Battery 1', [], ['Battery 1', 'Battery 2']],
    ['starts at a typed next number', 'Battery 7', ['Battery 6'], ['Battery 7', 'Battery 8']],
    ['keeps a model number', 'Hero 12', [], ['Hero 12 #1', 'Hero 12 #2']],
    ['continues after a model number', 'Hero 12', ['Hero 12 #2'], ['Hero 12 #3', 'Hero 12 #4']],
  ])('%s', (_behaviour, name, existingNames, expectedNames) => {
    const existingItems = existingNames.map((existingName) => ({ name: existingName }));

    expect(buildCopyNames(name, 2, existingItems)).toEqual(expectedNames);
  });

  it('leaves a single item unnumbered', () => {
    expect(buildCopyNames('Battery', 1, [{ name: 'Battery 1' }])).toEqual(['Battery']);
  });
});

describe('buildCopies', () => {
  it('gives the serial number and label code to the first copy only', () => {
    const newItem = { name: 'Battery', category: 'other', serial: '0042', labelCode: '7KQ2M9XD' };

    expect(buildCopies(newItem, ['Battery 1', 'Battery 2'])).toEqual([
      { name: 'Battery 1', category: 'other', serial: '0042', labelCode: '7KQ2M9XD' },
      { name: 'Battery 2', category: 'other', serial: '' },
    ]);
  });
});

describe('parseCopyCount', () => {
  it.each(['', '0', '-1', '2.5', '100', 'six'])('rejects %j', (text) => {
    expect(parseCopyCount(text)).toBeNull();
  });

  it('accepts a number between spaces', () => {
    expect(parseCopyCount(' 6 ')).toBe(6);
  });
});
