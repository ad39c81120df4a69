import { renderGearCsv } from '@/documents/csv/gearCsv';
import { renderLoanHistoryCsv } from '@/documents/csv/loanHistoryCsv';
import { buildReportDocument } from '@/documents/report/reportDocument';
import { buildReport } from '@/domain/report';
import { buildAttendee, buildEventView, buildItem, buildLoanEntry } from '@tests/support/factories';

const firstDana = buildAttendee({ contact: 'Room 1', createdAt: '2026-04-10T08:00:00Z' });
const secondDana = buildAttendee({ contact: 'Room 2', createdAt: '2026-04-11T08:00:00Z' });
const item = buildItem({ holderId: secondDana.id });
const view = buildEventView({
  attendees: [firstDana, secondDana],
  items: [item],
  entries: [buildLoanEntry({ itemId: item.id, attendeeId: secondDana.id })],
});

describe.each([
  ['report', buildReportDocument(buildReport(view, Date.now()), 'a4').html],
  ['gear CSV', renderGearCsv(view, ',')],
  ['loan history CSV', renderLoanHistoryCsv(view, ',', Date.now())],
])('the %s of an event with two people of the same name', (_documentName, text) => {
  it('says which of them is the holder', () => {
    expect(text).toContain('Dana (2)');
  });

  it('contains no contact note', () => {
    expect(text).not.toContain('Room');
  });
});
