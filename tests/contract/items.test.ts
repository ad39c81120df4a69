import { getChanges } from '@/services/eventService';
import { createItems, deleteItem, getInventory, updateItem } from '@/services/itemService';
import { createLoanEntries } from '@/services/loanService';
import { buildId } from '@tests/support/factories';

import { BACKENDS, expectRefusal, setUpBackend } from './backends';
import { buildItemRequest, createEmptyEvent, createPopulatedEvent } from './requests';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const createOwnerApi = setUpBackend(startBackend);
  let api;

  beforeAll(async () => {
    api = await createOwnerApi();
  });

  it('stores a list of available items under one revision', async () => {
    const eventId = await createEmptyEvent(api);

    const { items } = await createItems(api, eventId, [buildItemRequest(), buildItemRequest()]);

    const expected = {
      state: 'available',
      holderId: null,
      serial: '',
      photoId: null,
      deletedAt: null,
      revision: 2,
    };
    expect(items).toMatchObject([expected, expected]);
  });

  it('ignores a resent create', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await updateItem(api, eventId, item.id, { name: 'Nifty fifty' });

    const changes = await createItems(api, eventId, [item]);

    expect(changes).toMatchObject({ event: { revision: 4 }, items: [{ name: 'Nifty fifty' }] });
  });

  it('refuses a label code that the same event uses', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    const duplicate = buildItemRequest({ labelCode: item.labelCode, reusesLabel: true });

    await expectRefusal(createItems(api, eventId, [duplicate]), 'label_code_taken', duplicate.id);
  });

  it("refuses another event's label code without reusesLabel", async () => {
    const { item } = await createPopulatedEvent(api);
    const duplicate = buildItemRequest({ labelCode: item.labelCode });

    await expectRefusal(
      createItems(api, await createEmptyEvent(api), [duplicate]),
      'label_code_taken',
    );
  });

  it('lists only the newest item of a reused label in the inventory', async () => {
    const { item } = await createPopulatedEvent(api);
    const reusedItem = buildItemRequest({ labelCode: item.labelCode, reusesLabel: true });
    await createItems(api, await createEmptyEvent(api), [reusedItem]);

    const inventory = await getInventory(api);

    expect(inventory.filter(({ labelCode }) => labelCode === item.labelCode)).toMatchObject([
      { id: reusedItem.id },
    ]);
  });

  it('stores nothing of a list in which one record is refused', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    const items = [buildItemRequest(), buildItemRequest({ labelCode: item.labelCode })];

    await Promise.allSettled([createItems(api, eventId, items)]);

    expect(await getChanges(api, eventId, 0)).toMatchObject({
      event: { revision: 3 },
      items: [{ id: item.id }],
    });
  });

  it('restores a retired item', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await updateItem(api, eventId, item.id, { isRetired: true });

    const { items } = await updateItem(api, eventId, item.id, { isRetired: false });

    expect(items).toMatchObject([{ state: 'available', revision: 5 }]);
  });

  it('refuses to retire an item on loan', async () => {
    const { eventId, item, checkout } = await createPopulatedEvent(api);
    await createLoanEntries(api, eventId, [checkout]);

    await expectRefusal(updateItem(api, eventId, item.id, { isRetired: true }), 'item_on_loan');
  });

  it('refuses to delete an item on loan', async () => {
    const { eventId, item, checkout } = await createPopulatedEvent(api);
    await createLoanEntries(api, eventId, [checkout]);

    await expectRefusal(deleteItem(api, eventId, item.id), 'item_on_loan');
  });

  it('refuses to update a deleted item', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await deleteItem(api, eventId, item.id);

    await expectRefusal(updateItem(api, eventId, item.id, { name: 'Renamed' }), 'not_found');
  });

  it('keeps the revision when a delete is resent', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await deleteItem(api, eventId, item.id);

    const { event } = await deleteItem(api, eventId, item.id);

    expect(event).toMatchObject({ revision: 4, itemCount: 0 });
  });

  it('restores a deleted item that is added again', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await deleteItem(api, eventId, item.id);

    const { items } = await createItems(api, eventId, [{ ...item, creationId: buildId() }]);

    expect(items).toMatchObject([{ id: item.id, deletedAt: null }]);
  });

  it('keeps an item deleted when its create is resent', async () => {
    const { eventId, item } = await createPopulatedEvent(api);
    await deleteItem(api, eventId, item.id);

    const { items } = await createItems(api, eventId, [item]);

    expect(items).toMatchObject([{ deletedAt: expect.any(String) }]);
  });
});
