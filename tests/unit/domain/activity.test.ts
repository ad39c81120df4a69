import { canUndoEntry, describeEntry, isEntryUndone } from '@/domain/activity';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildId,
  buildItem,
  buildLoanEntry,
  DELETED_AT,
} from '@tests/support/factories';

const itemId = buildId();
const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });

function buildHandover(time, from, to, revertedEntry) {
  return buildLoanEntry({
    itemId,
    at: `2026-04-10T${time}:00Z`,
    fromAttendeeId: from?.id ?? null,
    attendeeId: to?.id ?? null,
    revertsId: revertedEntry?.id ?? null,
  });
}

function buildView(entries, viewFields) {
  const items = [buildItem({ id: itemId, holderId: entries.at(-1).attendeeId })];
  return buildEventView({ items, attendees: [dana, lee], entries, ...viewFields });
}

const checkout = buildHandover('09:00', null, dana);
const swap = buildHandover('10:00', dana, lee);
const checkIn = buildHandover('11:05', dana, null);
const checkoutUndo = buildHandover('12:00', dana, null, checkout);

describe('describeEntry', () => {
  it.each([
    ['Out to Dana', [checkout]],
    ['Swap: Dana → Lee', [checkout, swap]],
    ['Checkout to Dana undone', [checkout, checkoutUndo]],
    ['Swap undone: Lee → Dana', [checkout, swap, buildHandover('12:00', lee, dana, swap)]],
    [
      'Check-in undone: back with Dana',
      [checkout, checkIn, buildHandover('12:00', null, dana, checkIn)],
    ],
  ])('describes an entry as "%s"', (expectedText, entries) => {
    expect(describeEntry(buildView(entries), entries.at(-1))).toBe(expectedText);
  });

  it('adds the holding time to a check-in', () => {
    const view = buildView([checkout, checkIn]);

    expect(describeEntry(view, checkIn)).toMatch(/^In from Dana · 2\sh\s5\smin$/);
  });
});

describe('isEntryUndone', () => {
  it('is true only for the reverted entry', () => {
    const view = buildView([checkout, checkoutUndo]);

    expect(view.entries.map((entry) => isEntryUndone(view, entry))).toEqual([true, false]);
  });
});

describe('canUndoEntry', () => {
  it('allows only the last entry of an item', () => {
    const view = buildView([checkout, checkIn]);

    expect(view.entries.map((entry) => canUndoEntry(view, entry))).toEqual([false, true]);
  });

  it('refuses an entry that is itself an undo', () => {
    expect(canUndoEntry(buildView([checkout, checkoutUndo]), checkoutUndo)).toBe(false);
  });

  it.each([
    ['the event is closed', { event: buildEvent({ status: 'closed' }) }],
    ['the item is retired', { items: [buildItem({ id: itemId, state: 'retired' })] }],
    ['the item is deleted', { items: [buildItem({ id: itemId, deletedAt: DELETED_AT })] }],
    ['the item has a holder conflict', { items: [buildItem({ id: itemId, holderId: lee.id })] }],
    ['the previous holder is deleted', { attendees: [{ ...dana, deletedAt: DELETED_AT }] }],
  ])('refuses a check-in when %s', (_description, viewFields) => {
    expect(canUndoEntry(buildView([checkout, checkIn], viewFields), checkIn)).toBe(false);
  });
});
