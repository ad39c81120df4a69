import { buildFileBaseName } from '@/utils/fileName';

describe('buildFileBaseName', () => {
  it('drops path separators and reserved characters', () => {
    expect(buildFileBaseName('../Dana’s "Coast": 1/2?', 'labels')).toBe('Danas-Coast-1-2-labels');
  });

  it('keeps letters of any script', () => {
    expect(buildFileBaseName('京都 Zoë', 'labels')).toBe('京都-Zoë-labels');
  });

  it('stays within the file system limit for the longest event name', () => {
    const fileName = `${buildFileBaseName('𠮷'.repeat(80), 'loan report', '2026-03-15')}.pdf`;

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
