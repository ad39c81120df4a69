import { listAttendeeChoices } from '@/domain/attendeeChoices';
import { getAttendeeDisplayName } from '@/domain/displayNames';
import { buildAttendee, buildEventView, buildLoanEntry } from '@tests/support/factories';

describe('listAttendeeChoices', () => {
  const attendees = ['Ann', 'Bo', 'Cy', 'Di', 'Ed'].map((name) => buildAttendee({ name }));
  const [ann, , cy, di, ed] = attendees;

  it('lists recent attendees first, and the others by name', () => {
    const entries = [
      buildLoanEntry({ attendeeId: cy.id }),
      buildLoanEntry({ fromAttendeeId: di.id, attendeeId: ed.id }),
    ];

    const choices = listAttendeeChoices(buildEventView({ attendees, entries }));

    expect(choices.map(({ name }) => name)).toEqual(['Ed', 'Di', 'Cy', 'Ann', 'Bo']);
  });

  it('omits the excluded attendee', () => {
    const choices = listAttendeeChoices(buildEventView({ attendees }), ann.id);

    expect(choices.map(({ name }) => name)).toEqual(['Bo', 'Cy', 'Di', 'Ed']);
  });
});

describe('getAttendeeDisplayName', () => {
  function listDisplayNames(...fieldSets) {
    const attendees = fieldSets.map((fields) => buildAttendee(fields));
    const view = buildEventView({ attendees });
    return attendees.map(({ id }) => getAttendeeDisplayName(view, id));
  }

  it('leaves a unique name unchanged', () => {
    expect(listDisplayNames({ contact: 'Room 1' }, { name: 'Lee' })).toEqual(['Dana', 'Lee']);
  });

  it('distinguishes namesakes by contact note', () => {
    const names = listDisplayNames({ contact: 'Room 1' }, { name: 'dana', contact: 'Room 2' });

    expect(names).toEqual(['Dana (Room 1)', 'dana (Room 2)']);
  });

  it.each(['', 'Room 1'])('numbers namesakes who share the contact note "%s"', (contact) => {
    const names = listDisplayNames(
      { contact, createdAt: '2026-04-11T08:00:00Z' },
      { contact, createdAt: '2026-04-10T08:00:00Z' },
    );

    expect(names).toEqual(['Dana (2)', 'Dana (1)']);
  });
});
