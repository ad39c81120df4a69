import { eventSchema } from '@/domain/schemas/eventSchema';

function getInvalidFieldNames(fields) {
  const validFields = { name: 'Tour', startDate: null, endDate: null, notes: '' };
  const { error } = eventSchema.safeParse({ ...validFields, ...fields });
  return error?.issues.flatMap((issue) => issue.path) ?? [];
}

describe('eventSchema', () => {
  it.each([
    ['no dates', {}],
    ['only an end date', { endDate: '2026-03-12' }],
    ['a one-day event', { startDate: '2026-03-12', endDate: '2026-03-12' }],
    ['the longest name and notes', { name: 'n'.repeat(80), notes: 'n'.repeat(1000) }],
  ])('accepts %s', (_description, fields) => {
    expect(getInvalidFieldNames(fields)).toEqual([]);
  });

  it.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name of 81 characters', { name: 'n'.repeat(81) }, 'name'],
    ['notes of 1,001 characters', { notes: 'n'.repeat(1001) }, 'notes'],
    ['an end before the start', { startDate: '2026-03-12', endDate: '2026-03-11' }, 'endDate'],
  ])('rejects %s', (_description, fields, expectedFieldName) => {
    expect(getInvalidFieldNames(fields)).toEqual([expectedFieldName]);
  });
});
