import { describeHolders, getAttendeeDisplayName } from '@/domain/displayNames';
import { buildAttendee, buildEventView, buildItem } from '@tests/support/factories';

describe('getAttendeeDisplayName', () => {
  function listDisplayNames(...fieldSets) {
    const attendees = fieldSets.map((fields) => buildAttendee(fields));
    const view = buildEventView({ attendees });
    return attendees.map(({ id }) => getAttendeeDisplayName(view, id));
  }

  it('leaves a unique name unchanged', () => {
    expect(listDisplayNames({ contact: 'Room 1' }, { name: 'Lee' })).toEqual(['Dana', 'Lee']);
  });

  it('distinguishes duplicate names by contact note', () => {
    const names = listDisplayNames({ contact: 'Room 1' }, { name: 'dana', contact: 'Room 2' });

    expect(names).toEqual(['Dana (Room 1)', 'dana (Room 2)']);
  });

  it.each(['', 'Room 1'])('numbers duplicate names that share the contact note "%s"', (contact) => {
    const names = listDisplayNames(
      { contact, createdAt: '2026-04-11T08:00:00Z' },
      { contact, createdAt: '2026-04-10T08:00:00Z' },
    );

    expect(names).toEqual(['Dana (2)', 'Dana (1)']);
  });
});

describe('describeHolders', () => {
  it('qualifies a holder whose name is a duplicate', () => {
    const attendees = ['Room 1', 'Room 2'].map((contact) => buildAttendee({ contact }));
    const items = [buildItem({ holderId: attendees[1].id })];

    expect(describeHolders(buildEventView({ attendees, items }), items)).toBe('Dana (Room 2)');
  });
});
