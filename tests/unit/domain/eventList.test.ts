import { buildEventListRows } from '@/domain/eventList';
import { buildEvent } from '@tests/support/factories';

const TODAY = '2026-06-15';

function listRowNames(...eventFields) {
  const rows = buildEventListRows(eventFields.map(buildEvent), TODAY);
  return rows.map((row) => row.name ?? row);
}

describe('buildEventListRows', () => {
  it('puts active and closed events under their own headings', () => {
    const names = listRowNames({ name: 'Winter', status: 'closed' }, { name: 'Summer' });

    expect(names).toEqual(['active', 'Summer', 'closed', 'Winter']);
  });

  it('has no headings without events', () => {
    expect(listRowNames()).toEqual([]);
  });

  it('lists an event on its last day before upcoming ones, soonest first', () => {
    const names = listRowNames(
      { name: 'Autumn', startDate: '2026-10-04' },
      { name: 'Running', startDate: '2026-06-12', endDate: TODAY },
      { name: 'Summer', startDate: '2026-07-01' },
    );

    expect(names).toEqual(['active', 'Running', 'Summer', 'Autumn']);
  });

  it('lists an ended event that is still active after upcoming ones', () => {
    const names = listRowNames(
      { name: 'Spring', startDate: '2026-03-12' },
      { name: 'Autumn', startDate: '2026-10-04' },
    );

    expect(names).toEqual(['active', 'Autumn', 'Spring']);
  });

  it('lists closed events latest first, dating an undated one by its creation', () => {
    const names = listRowNames(
      { name: 'January', status: 'closed', startDate: '2026-01-16' },
      { name: 'March', status: 'closed', startDate: '2026-03-12' },
      { name: 'February', status: 'closed', createdAt: '2026-02-06T09:00:00Z' },
    );

    expect(names).toEqual(['closed', 'March', 'February', 'January']);
  });
});
