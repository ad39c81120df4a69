import { listAttendeeChoices } from '@/domain/attendeeChoices';
import { buildAttendee, buildEventView, buildLoanEntry } from '@tests/support/factories';

describe('listAttendeeChoices', () => {
  const attendees = ['Ann', 'Bo', 'Cy', 'Di', 'Ed'].map((name) => buildAttendee({ name }));
  const [, , cy, di, ed] = attendees;

  it('lists recent attendees first, and the others by name', () => {
    const entries = [
      buildLoanEntry({ attendeeId: cy.id }),
      buildLoanEntry({ fromAttendeeId: di.id, attendeeId: ed.id }),
    ];

    const choices = listAttendeeChoices(buildEventView({ attendees, entries }));

    expect(choices.map(({ name }) => name)).toEqual(['Ed', 'Di', 'Cy', 'Ann', 'Bo']);
  });
});
