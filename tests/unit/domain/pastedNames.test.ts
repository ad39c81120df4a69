import { parsePastedNames } from '@/domain/pastedNames/parsePastedNames';
import { buildPreviewRows, isRowSelected } from '@/domain/pastedNames/preview';

function parsePeople(text) {
  return parsePastedNames(text).filter((entry) => !entry.isHeading);
}

function parseNames(text) {
  return parsePeople(text).map((entry) => entry.name);
}

describe('parsePastedNames', () => {
  it.each([
    ['lines', 'Dana Reyes\nLee Park'],
    ['blank lines and Windows line ends', '\r\n  Dana Reyes \r\n\r\n\tLee Park\r\n'],
    ['bullets', '• Dana Reyes\n- Lee Park'],
    ['bullets from a word processor', '\uf0b7\tDana Reyes\no\tLee Park'],
    ['a checklist', '- [x] Dana Reyes\n- [ ] Lee Park'],
    ['numbering', '1. Dana Reyes\n2) Lee Park'],
    ['numbering without punctuation', '1 Dana Reyes\n2 Lee Park'],
    ['numbering from a messaging app', ' 1.\u2060 \u2060Dana Reyes\n 2.\u2060 \u2060Lee\u00a0Park'],
    ['commas', 'Dana Reyes, Lee Park,'],
    ['a comma at each line end', 'Dana Reyes,\nLee Park,'],
    ['semicolons', 'Dana Reyes; Lee Park;'],
    ['a title and a rule', 'Saturday group:\n------\nDana Reyes\nLee Park'],
    ['a label before the names', 'Attendees: Dana Reyes, Lee Park'],
    ['one column with its heading', 'Name\nDana Reyes\nLee Park'],
    ['first and last name columns', 'Dana\tReyes\nLee\tPark'],
    ['last and first name columns with headings', 'Surname\tFirst name\nReyes\tDana\nPark\tLee'],
  ])('reads the names from %s', (_format, text) => {
    expect(parsePeople(text)).toEqual([
      { name: 'Dana Reyes', contact: '' },
      { name: 'Lee Park', contact: '' },
    ]);
  });

  it.each([
    ['a recipient line', 'To: Dana Reyes <dana@example.com>, "Lee Park" <lee@example.com>'],
    ['dashes and brackets', 'Dana Reyes - dana@example.com\nLee Park (lee@example.com)'],
    ['comma-separated rows', 'Dana Reyes,dana@example.com\nLee Park,lee@example.com'],
    ['semicolon-separated rows', 'Dana Reyes;dana@example.com\nLee Park;lee@example.com'],
    ['rows that start with the address', 'dana@example.com,Dana Reyes\nlee@example.com;Lee Park'],
    ['spreadsheet columns', 'Dana Reyes\tdana@example.com\nLee Park\tlee@example.com'],
    ['numbered rows', '1\tDana\tReyes\tdana@example.com\n2\tLee\tPark\tlee@example.com'],
    [
      'columns with headings',
      'Email,First Name,Last Name,Paid\ndana@example.com,Dana,Reyes,Yes\nlee@example.com,Lee,Park,No',
    ],
  ])('reads names and email addresses from %s', (_format, text) => {
    expect(parsePeople(text)).toEqual([
      { name: 'Dana Reyes', contact: 'dana@example.com' },
      { name: 'Lee Park', contact: 'lee@example.com' },
    ]);
  });

  it.each([
    ['Reyes, Dana\nvan der Berg, Mary Ann', ['Reyes, Dana', 'van der Berg, Mary Ann']],
    ['Reyes, Dana <d@example.com>; Park, Lee <l@example.com>', ['Reyes, Dana', 'Park, Lee']],
    ['"Reyes, Dana" <d@example.com>, Lee Park', ['Reyes, Dana', 'Lee Park']],
    ['Sam Ito, Jr., Lee Park', ['Sam Ito, Jr.', 'Lee Park']],
  ])('keeps a comma that is part of a name in %j', (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it.each([
    ['Dana, Lee and Sam', ['Dana', 'Lee', 'Sam']],
    ['Dana, Lee, and Sam', ['Dana', 'Lee', 'Sam']],
    ['Dana, Lee, Sam,\nZoe, Mina', ['Dana', 'Lee', 'Sam', 'Zoe', 'Mina']],
    ['Dana, Sam 1, Sam 2', ['Dana', 'Sam 1', 'Sam 2']],
    ['山田太郎、佐藤花子', ['山田太郎', '佐藤花子']],
  ])('finds every person in %j', (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it.each([
    "Siobhán O'Neill-Smith",
    '50 Cent',
    'Sam (Leeds)',
    'Rob "Bo" Hart',
    '<b>&',
    'علی\u200cرضا',
  ])('keeps %j as typed', (name) => {
    expect(parseNames(`${name}\nLee`)).toEqual([name, 'Lee']);
  });

  it('joins a phone number and a room into the contact', () => {
    expect(parsePeople('Dana Reyes +44 7700 900123, Room 12')).toEqual([
      { name: 'Dana Reyes', contact: '+44 7700 900123 · Room 12' },
    ]);
  });

  it('names a recipient without a name by the address', () => {
    expect(parseNames('Dana <dana@example.com>, lee@example.com')).toEqual([
      'Dana',
      'lee@example.com',
    ]);
  });

  it('finds nobody in blank text', () => {
    expect(parsePastedNames(' \n\t\n')).toEqual([]);
  });
});

describe('buildPreviewRows', () => {
  it('marks a name that the event has in another letter case or without accents', () => {
    const [row] = buildPreviewRows('tomas vidal', [{ name: 'Tomás Vidal' }]);

    expect(row.warning).toBe('in_event');
  });

  it('marks only the later occurrence of a repeated name', () => {
    const rows = buildPreviewRows('Sam\nSam', []);

    expect(rows.map((row) => row.warning)).toEqual([null, 'repeated']);
  });

  it('lists a heading instead of dropping it', () => {
    const [row] = buildPreviewRows('Attendees:\nSam', []);

    expect(row).toMatchObject({ name: 'Attendees:', warning: 'heading' });
  });

  it('marks an over-long name without cutting it', () => {
    const name = 'a'.repeat(81);

    expect(buildPreviewRows(name, [])).toMatchObject([{ name, error: 'name_too_long' }]);
  });

  it('measures a name in code points', () => {
    expect(buildPreviewRows('𠮷'.repeat(80), [])).toMatchObject([{ error: null }]);
  });

  it('marks an over-long contact', () => {
    const [row] = buildPreviewRows(`Dana Reyes\t${'a'.repeat(121)}`, []);

    expect(row.error).toBe('contact_too_long');
  });

  it('marks a phone number without a name', () => {
    expect(buildPreviewRows('07700 900123', [])).toMatchObject([{ error: 'name_missing' }]);
  });

  it('refuses text that is longer than a full event’s list', () => {
    expect(buildPreviewRows('a'.repeat(400_001), [])).toBeNull();
  });

  it('refuses text with more fields than a full event’s list', () => {
    expect(buildPreviewRows('a\t'.repeat(20_001), [])).toBeNull();
  });
});

describe('isRowSelected', () => {
  it('selects only unmarked rows by default', () => {
    const rows = buildPreviewRows(`Sam\nSam\n${'a'.repeat(81)}`, []);

    expect(rows.map((row) => isRowSelected(row, new Set()))).toEqual([true, false, false]);
  });

  it('reverses the default of toggled rows that have no error', () => {
    const rows = buildPreviewRows(`Sam\nSam\n${'a'.repeat(81)}`, []);
    const toggledKeys = new Set(rows.map((row) => row.key));

    expect(rows.map((row) => isRowSelected(row, toggledKeys))).toEqual([false, true, false]);
  });
});
