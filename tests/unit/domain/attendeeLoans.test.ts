import { getAttendeeLoans } from '@/domain/attendeeLoans';
import {
  buildAttendee,
  buildEventView,
  buildItem,
  buildLoanEntry,
  DELETED_AT,
} from '@tests/support/factories';

const dana = buildAttendee();

function buildReturnedLoan(item) {
  return [
    buildLoanEntry({ itemId: item.id, attendeeId: dana.id }),
    buildLoanEntry({ itemId: item.id, fromAttendeeId: dana.id }),
  ];
}

describe('getAttendeeLoans', () => {
  it('dates a held item from its latest checkout', () => {
    const item = buildItem({ holderId: dana.id });
    const entries = [
      ...buildReturnedLoan(item),
      buildLoanEntry({ itemId: item.id, attendeeId: dana.id }),
    ];
    const view = buildEventView({ items: [item], attendees: [dana], entries });

    expect(getAttendeeLoans(view, dana.id).heldItems).toEqual([{ item, heldSince: entries[2].at }]);
  });

  it('lists earlier loans newest first', () => {
    const items = [buildItem({ name: 'Body A' }), buildItem({ name: 'Tripod' })];
    const view = buildEventView({
      items,
      attendees: [dana],
      entries: items.flatMap(buildReturnedLoan),
    });

    const { earlierLoans } = getAttendeeLoans(view, dana.id);

    expect(earlierLoans.map(({ item }) => item.name)).toEqual(['Tripod', 'Body A']);
  });

  it('keeps the earlier loan of a deleted item', () => {
    const item = buildItem({ deletedAt: DELETED_AT });
    const view = buildEventView({
      items: [item],
      attendees: [dana],
      entries: buildReturnedLoan(item),
    });

    expect(getAttendeeLoans(view, dana.id).earlierLoans).toMatchObject([{ item }]);
  });
});
