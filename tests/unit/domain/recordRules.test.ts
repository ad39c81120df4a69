import { randomBytes } from 'node:crypto';

import { EVENT_LIMITS } from '@/domain/limits';
import { planAttendeeCreation, planAttendeeDeletion } from '@/domain/rules/attendeeRules';
import { planEventUpdate } from '@/domain/rules/eventRules';
import { planItemCreation, planItemDeletion, planItemUpdate } from '@/domain/rules/itemRules';
import { expectDomainError } from '@tests/support/domainErrors';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildId,
  buildItem,
} from '@tests/support/factories';

const dana = buildAttendee();
const lens = buildItem({ holderId: dana.id });
const view = buildEventView({ items: [lens], attendees: [dana] });
const closedView = buildEventView({ event: buildEvent({ status: 'closed' }) });

describe('events', () => {
  it('rejects an edit of a closed event', () => {
    expectDomainError(() => planEventUpdate(closedView, { name: 'Autumn' }), 'event_closed');
  });

  it('reopens a closed event', () => {
    expect(planEventUpdate(closedView, { status: 'active' }).fields).toEqual({ status: 'active' });
  });
});

describe('items', () => {
  const earlierItem = buildItem({ eventId: buildId() });

  it('rejects a code that the event has already', () => {
    const newItems = [{ ...lens, reusesLabel: true }];

    expectDomainError(() => planItemCreation(view, newItems, [], randomBytes), 'label_code_taken');
  });

  it("rejects the code of another event's item", () => {
    expectDomainError(
      () => planItemCreation(view, [earlierItem], [earlierItem], randomBytes),
      'label_code_taken',
    );
  });

  it("keeps the code of another event's item when its label is reused", () => {
    const newItems = [{ ...earlierItem, reusesLabel: true }];

    const { records } = planItemCreation(view, newItems, [earlierItem], randomBytes);

    expect(records).toMatchObject([{ labelCode: earlierItem.labelCode, reusesLabel: true }]);
  });

  it('sends only the fields that changed', () => {
    const update = { name: lens.name, serial: '0042', notes: undefined, isRetired: false };

    expect(planItemUpdate(view, lens.id, update).fields).toStrictEqual({ serial: '0042' });
  });

  it('plans nothing when no field changed', () => {
    expect(planItemUpdate(view, lens.id, { name: ` ${lens.name} ` })).toBeNull();
  });

  it('rejects retiring an item on loan', () => {
    expectDomainError(() => planItemUpdate(view, lens.id, { isRetired: true }), 'item_on_loan');
  });

  it('rejects deleting an item on loan', () => {
    expectDomainError(() => planItemDeletion(view, lens.id), 'item_on_loan');
  });
});

describe('attendees', () => {
  it('rejects deleting an attendee who holds items', () => {
    expectDomainError(() => planAttendeeDeletion(view, dana.id), 'attendee_holds_items');
  });

  it("rejects attendees past the event's limit", () => {
    const newAttendees = Array(EVENT_LIMITS.attendees).fill({ name: 'Lee' });

    expectDomainError(
      () => planAttendeeCreation(view, newAttendees, randomBytes),
      'limit_exceeded',
    );
  });

  it('removes only the characters that the server cannot store', () => {
    const { records } = planAttendeeCreation(view, [{ name: 'Zoë\0 📷\ud83d' }], randomBytes);

    expect(records[0].name).toBe('Zoë 📷');
  });
});
