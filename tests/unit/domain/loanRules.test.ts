import { randomBytes } from 'node:crypto';

import { planConflictResolution, planHandovers, planUndo } from '@/domain/rules/loanRules';
import { expectDomainError } from '@tests/support/domainErrors';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildId,
  buildItem,
  buildLoanEntry,
} from '@tests/support/factories';

const context = {
  deviceId: 'phone',
  nowMs: Date.parse('2026-05-01T10:00:00Z'),
  getRandomBytes: randomBytes,
};
const itemId = buildId();
const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });
const checkout = { itemId, fromAttendeeId: null, toAttendeeId: dana.id };

function buildView(itemFields = {}, viewFields = {}) {
  return buildEventView({
    items: [buildItem({ id: itemId, ...itemFields })],
    attendees: [dana, lee],
    ...viewFields,
  });
}

describe('planHandovers', () => {
  it.each([
    ['out', null, dana.id],
    ['in', dana.id, null],
    ['swap', dana.id, lee.id],
  ])('writes the action %s with both holders', (action, fromAttendeeId, toAttendeeId) => {
    const view = buildView({ holderId: fromAttendeeId });

    const { records } = planHandovers(view, [{ itemId, fromAttendeeId, toAttendeeId }], context);

    expect(records).toMatchObject([{ action, fromAttendeeId, attendeeId: toAttendeeId }]);
  });

  it('dates an entry after the last one when the clock is behind', () => {
    const view = buildView(
      {},
      { entries: [buildLoanEntry({ itemId, at: '2026-05-01T11:00:00Z' })] },
    );

    const { records } = planHandovers(view, [checkout], context);

    expect(records[0].at).toBe('2026-05-01T11:00:00.001Z');
  });

  it.each([
    ['of an item that someone else has taken', buildView({ holderId: lee.id }), 'holder_changed'],
    ['of a retired item', buildView({ state: 'retired' }), 'item_retired'],
    ['of a deleted item', buildView({ deletedAt: dana.createdAt }), 'not_found'],
    ['to an unknown attendee', buildView({}, { attendees: [] }), 'not_found'],
    [
      'in a closed event',
      buildView({}, { event: buildEvent({ status: 'closed' }) }),
      'event_closed',
    ],
  ])('rejects a checkout %s', (_, view, code) => {
    expectDomainError(() => planHandovers(view, [checkout], context), code);
  });

  it('rejects a swap to the current holder', () => {
    const swap = { ...checkout, fromAttendeeId: dana.id };

    expectDomainError(
      () => planHandovers(buildView({ holderId: dana.id }), [swap], context),
      'holder_changed',
    );
  });

  it('rejects the same item twice in one command', () => {
    expectDomainError(
      () => planHandovers(buildView(), [checkout, checkout], context),
      'holder_changed',
    );
  });
});

describe('planUndo', () => {
  const checkoutEntry = buildLoanEntry({ itemId, attendeeId: dana.id });
  const swapEntry = buildLoanEntry({ itemId, fromAttendeeId: dana.id, attendeeId: lee.id });
  const view = buildView({ holderId: lee.id }, { entries: [checkoutEntry, swapEntry] });

  it('appends the opposite entry', () => {
    const { records } = planUndo(view, [swapEntry.id], context);

    expect(records).toMatchObject([
      { action: 'swap', fromAttendeeId: lee.id, attendeeId: dana.id, revertsId: swapEntry.id },
    ]);
  });

  it("rejects an entry that is not the item's last", () => {
    expectDomainError(() => planUndo(view, [checkoutEntry.id], context), 'not_last_entry');
  });
});

describe('planConflictResolution', () => {
  const entries = [dana, lee].map(({ id }) => buildLoanEntry({ itemId, attendeeId: id }));
  const view = buildView({ holderId: dana.id }, { entries });

  it('moves the item to the holder of the later handover', () => {
    const { records } = planConflictResolution(view, itemId, lee.id, context);

    expect(records).toMatchObject([{ fromAttendeeId: dana.id, attendeeId: lee.id }]);
  });

  it('confirms the recorded holder with an entry from the other one', () => {
    const { records } = planConflictResolution(view, itemId, dana.id, context);

    expect(records).toMatchObject([{ fromAttendeeId: lee.id, attendeeId: dana.id }]);
  });

  it('rejects an item without a conflict', () => {
    expectDomainError(
      () => planConflictResolution(buildView(), itemId, dana.id, context),
      'holder_changed',
    );
  });
});
