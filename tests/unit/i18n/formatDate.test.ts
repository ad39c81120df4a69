/** @jest-environment <rootDir>/tests/support/timeZoneEnvironment.js */
import { formatDateRange, formatDay, formatTime } from '@/i18n/formatDate';
import { formatCalendarDate, parseCalendarDate } from '@/utils/calendarDates';

describe.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('keeps the day of a calendar date through the date picker', () => {
    expect(formatCalendarDate(parseCalendarDate('2027-03-12'))).toBe('2027-03-12');
  });

  it('shows the stored days of a date range', () => {
    expect(formatDateRange('2027-03-12', '2027-03-15')).toContain('12–15');
  });
});

it('names both months of a range that spans two', () => {
  expect(formatDateRange('2020-03-30', '2020-04-02')).toMatch(/Mar.* – .*Apr/);
});

describe('a range within one month', () => {
  const { DateTimeFormat } = Intl;

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en-GB', '3–5 March 2028'],
    ['es-ES', '3–5 de marzo de 2028'],
    ['ja-JP', '2028年3月3–5日'],
    ['ar-EG', '٣ مارس ٢٠٢٨ – ٥ مارس ٢٠٢٨'],
  ])('needs no formatToParts in %s', (locale, expectedText) => {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, options) => ({
      format: new DateTimeFormat(locale, options).format,
    }));
    jest.resetModules();

    const text = jest
      .requireActual('@/i18n/formatDate')
      .formatDateRange('2028-03-03', '2028-03-05');

    expect(text).toBe(expectedText);
  });
});

it('shows a single day once', () => {
  expect(formatDateRange('2020-02-06', '2020-02-06')).toBe(formatDateRange('2020-02-06', null));
});

it('returns an empty range for an event without dates', () => {
  expect(formatDateRange(null, null)).toBe('');
});

it('adds the year to a day of another year', () => {
  expect(formatDay('2020-02-06T12:00:00Z')).toContain('2020');
});

it('follows a change of time zone while the app is running', () => {
  setTimeZone('Europe/London');
  formatTime('2027-01-05T09:40:00Z');

  setTimeZone('Europe/Athens');

  expect(formatTime('2027-01-05T09:40:00Z')).toContain('11:40');
});
