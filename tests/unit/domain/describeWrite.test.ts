import { describeWrite } from '@/domain/describeWrite';

const recordNames = { lens: '50mm', body: 'Body A', dana: 'Dana' };

it.each([
  ['Event closed', { kind: 'updateEvent', fields: { status: 'closed' } }],
  ['Event details edited', { kind: 'updateEvent', fields: { name: 'Tour' } }],
  ['2 items added', { kind: 'createItems', records: [{ id: 'lens' }, { id: 'body' }] }],
  ['Dana added', { kind: 'createAttendees', records: [{ id: 'dana' }] }],
  ['50mm retired', { kind: 'updateItem', recordId: 'lens', fields: { isRetired: true } }],
  ['Dana deleted', { kind: 'deleteAttendee', recordId: 'dana' }],
  [
    '50mm out to Dana',
    { kind: 'createLoanEntries', records: [{ itemId: 'lens', action: 'out', attendeeId: 'dana' }] },
  ],
  [
    'Handover of 50mm undone',
    { kind: 'createLoanEntries', records: [{ itemId: 'lens', action: 'in', revertsId: 'out' }] },
  ],
])('describes a write as "%s"', (expectedText, operation) => {
  expect(describeWrite({ operation, recordNames })).toBe(expectedText);
});
