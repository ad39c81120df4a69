import { deleteAttendee } from '@/services/attendeeService';
import { getChanges, updateEvent } from '@/services/eventService';
import { deleteItem, updateItem } from '@/services/itemService';
import { createLoanEntries } from '@/services/loanService';
import { buildId } from '@tests/support/factories';

import { BACKENDS, expectRefusal, setUpBackend } from './backends';
import { buildLoanRequest, createPopulatedEvent } from './requests';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const createOwnerApi = setUpBackend(startBackend);
  let api;

  beforeAll(async () => {
    api = await createOwnerApi();
  });

  it('returns a checkout together with its item', async () => {
    const { eventId, dana, checkout } = await createPopulatedEvent(api);

    const changes = await createLoanEntries(api, eventId, [checkout]);

    expect(changes).toMatchObject({
      items: [{ state: 'on_loan', holderId: dana.id, revision: 4 }],
      attendees: [],
      loans: [{ id: checkout.id, action: 'out', revision: 4 }],
    });
  });

  it('applies the entries of a list in order', async () => {
    const { eventId, item, dana, lee, checkout } = await createPopulatedEvent(api);
    const swap = buildLoanRequest({ itemId: item.id, fromAttendeeId: dana.id, attendeeId: lee.id });
    const checkIn = buildLoanRequest({ itemId: item.id, fromAttendeeId: lee.id });

    const { items, loans } = await createLoanEntries(api, eventId, [checkout, swap, checkIn]);

    expect(items).toMatchObject([{ state: 'available', holderId: null }]);
    expect(loans.map(({ action }) => action)).toEqual(['out', 'swap', 'in']);
  });

  it('ignores a resent entry', async () => {
    const { eventId, item, dana, checkout } = await createPopulatedEvent(api);
    const checkIn = buildLoanRequest({ itemId: item.id, fromAttendeeId: dana.id });
    await createLoanEntries(api, eventId, [checkout, checkIn]);

    const changes = await createLoanEntries(api, eventId, [checkout]);

    expect(changes).toMatchObject({
      event: { revision: 4 },
      items: [{ state: 'available' }],
      loans: [{ id: checkout.id }],
    });
  });

  it('keeps both of two conflicting entries, and the one received later sets the holder', async () => {
    const { eventId, item, dana, lee, checkout } = await createPopulatedEvent(api);
    await createLoanEntries(api, eventId, [
      buildLoanRequest({ itemId: item.id, attendeeId: lee.id }),
    ]);

    await createLoanEntries(api, eventId, [checkout]);

    const { items, loans } = await getChanges(api, eventId, 0);
    expect(items).toMatchObject([{ holderId: dana.id }]);
    expect(loans).toHaveLength(2);
  });

  it('refuses a checkout of a retired item', async () => {
    const { eventId, item, checkout } = await createPopulatedEvent(api);
    await updateItem(api, eventId, item.id, { isRetired: true });

    await expectRefusal(createLoanEntries(api, eventId, [checkout]), 'item_retired', checkout.id);
  });

  it('stores a check-in of a retired item, which stays retired', async () => {
    const { eventId, item, dana } = await createPopulatedEvent(api);
    await updateItem(api, eventId, item.id, { isRetired: true });
    const checkIn = buildLoanRequest({ itemId: item.id, fromAttendeeId: dana.id });

    const changes = await createLoanEntries(api, eventId, [checkIn]);

    expect(changes).toMatchObject({ items: [{ state: 'retired' }], loans: [{ action: 'in' }] });
  });

  it('refuses a new entry in a closed event', async () => {
    const { eventId, checkout } = await createPopulatedEvent(api);
    await updateEvent(api, eventId, { status: 'closed' });

    await expectRefusal(createLoanEntries(api, eventId, [checkout]), 'event_closed', checkout.id);
  });

  it('accepts a resent entry in a closed event', async () => {
    const { eventId, checkout } = await createPopulatedEvent(api);
    await createLoanEntries(api, eventId, [checkout]);
    await updateEvent(api, eventId, { status: 'closed' });

    const { loans } = await createLoanEntries(api, eventId, [checkout]);

    expect(loans).toMatchObject([{ id: checkout.id, revision: 4 }]);
  });

  it('restores the deleted item and holder that a late entry names', async () => {
    const { eventId, item, dana, checkout } = await createPopulatedEvent(api);
    await deleteItem(api, eventId, item.id);
    await deleteAttendee(api, eventId, dana.id);

    const changes = await createLoanEntries(api, eventId, [checkout]);

    expect(changes).toMatchObject({
      items: [{ holderId: dana.id, deletedAt: null }],
      attendees: [{ id: dana.id, deletedAt: null }],
    });
  });

  it.each(['itemId', 'attendeeId', 'revertsId'])('refuses an unknown %s', async (fieldName) => {
    const { eventId, checkout } = await createPopulatedEvent(api);
    const entry = { ...checkout, [fieldName]: buildId() };

    await expectRefusal(createLoanEntries(api, eventId, [entry]), 'not_found', entry.id);
  });

  it('refuses a checkout without an attendee', async () => {
    const { eventId, checkout } = await createPopulatedEvent(api);

    await expectRefusal(
      createLoanEntries(api, eventId, [{ ...checkout, attendeeId: null }]),
      'validation_error',
    );
  });
});
