import { installFakeTimers, startDevice, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

async function addClosedEvent(device) {
  jest.setSystemTime(Date.now() + 1000);
  const eventId = await device.commands.createEvent({ name: 'Past tour' });
  await device.commands.addAttendees(eventId, Array(10).fill({ name: 'Guest' }));
  await device.commands.updateEvent(eventId, { status: 'closed' });
  await device.syncNow();
  return eventId;
}

async function openAfterOfflineRestart(device, eventId) {
  device.goOffline();
  await device.restart();
  await Promise.allSettled([device.client.loader.loadEvent(eventId)]);
  return device.getView(eventId);
}

it("reads neither an event's records nor the inventory at start-up", async () => {
  const { device } = await startWorkshop();
  device.goOffline();
  const getItems = jest.spyOn(device.storage, 'getItems');

  await device.restart();
  await device.client.loader.loadEvents();

  expect(getItems.mock.calls.flat(2)).toEqual([expect.stringContaining('/cache/list/events/')]);
});

it('has the running event in memory soon after start-up', async () => {
  const { device, eventId } = await startWorkshop();
  device.goOffline();
  await device.restart();

  await jest.advanceTimersByTimeAsync(500);

  expect(device.getView(eventId).items).toHaveLength(2);
});

it('caches an active event that was never opened', async () => {
  const { account, eventId } = await startWorkshop();
  const laptop = await startDevice(account);

  expect((await openAfterOfflineRestart(laptop, eventId)).items).toHaveLength(2);
});

it('does not download a closed event that was never opened', async () => {
  const { account, device } = await startWorkshop();
  const closedId = await addClosedEvent(device);
  const laptop = await startDevice(account);

  expect(await openAfterOfflineRestart(laptop, closedId)).toBeUndefined();
});

it('caches a closed event once it is opened', async () => {
  const { account, device } = await startWorkshop();
  const closedId = await addClosedEvent(device);
  const laptop = await startDevice(account);

  await laptop.client.loader.loadEvent(closedId);

  expect((await openAfterOfflineRestart(laptop, closedId)).attendees).toHaveLength(10);
});

it('evicts the least recently opened of eleven closed events', async () => {
  const { device } = await startWorkshop();
  const closedIds = [];
  while (closedIds.length < 10) closedIds.push(await addClosedEvent(device));
  await device.client.loader.loadEvent(closedIds[0]);

  await addClosedEvent(device);

  expect(await openAfterOfflineRestart(device, closedIds[0])).toBeDefined();
  expect(await openAfterOfflineRestart(device, closedIds[1])).toBeUndefined();
});

it('rewrites only the last page of a large event for a handover', async () => {
  const { device, eventId, danaId, recordHandover } = await startWorkshop();
  await device.commands.addAttendees(eventId, Array(410).fill({ name: 'Guest' }));
  await device.syncNow();
  const setItem = jest.spyOn(device.storage, 'setItem');

  await recordHandover(danaId);
  await device.syncNow();

  const pageKeys = setItem.mock.calls.map(([key]) => key).filter((key) => key.includes('/pages/'));
  expect(new Set(pageKeys).size).toBe(1);
});

it('pulls an event again when one of its pages is unreadable', async () => {
  const { device, eventId } = await startWorkshop();
  const pageKey = [...device.storage.values.keys()].find((key) => key.includes('/pages/'));
  device.storage.values.set(pageKey, '{"formatVersion":1,"val');
  await device.restart();

  await device.client.loader.loadEvent(eventId);

  expect(device.getView(eventId).items).toHaveLength(2);
});

describe('when storage is full', () => {
  it('evicts another event to store a handover', async () => {
    const { device, eventId, danaId, recordHandover } = await startWorkshop();
    await addClosedEvent(device);
    device.goOffline();
    device.storage.setCapacity(device.storage.getSize());

    await recordHandover(danaId);

    expect((await openAfterOfflineRestart(device, eventId)).entries).toHaveLength(1);
  });

  it('rejects a handover that cannot be stored, and does not show it', async () => {
    const { device, danaId, recordHandover, getHolderId } = await startWorkshop();
    device.storage.setCapacity(0);

    await expect(recordHandover(danaId)).rejects.toMatchObject({ code: 'storage_full' });

    expect(getHolderId()).toBeNull();
  });

  it('stores no part of a split command that does not fit', async () => {
    const { device, eventId } = await startWorkshop();
    device.storage.setCapacity(80_000);

    await Promise.allSettled([
      device.commands.addAttendees(eventId, Array(1500).fill({ name: 'Guest' })),
    ]);

    expect((await openAfterOfflineRestart(device, eventId)).attendees).toHaveLength(2);
  });

  async function flushWithFullStorage() {
    const workshop = await startWorkshop();
    workshop.device.goOffline();
    await workshop.recordHandover(workshop.danaId);
    workshop.device.storage.setCapacity(0);
    await workshop.device.goOnline();
    return workshop;
  }

  it('still sends the queue and shows the result', async () => {
    const { device, danaId, getHolderId } = await flushWithFullStorage();

    expect(device.queue.pending).toEqual([]);
    expect(getHolderId()).toBe(danaId);
  });

  it('keeps no stored copy that lacks an acknowledged handover', async () => {
    const { device, eventId } = await flushWithFullStorage();

    expect(await openAfterOfflineRestart(device, eventId)).toBeUndefined();
  });

  it('stores the event again once there is room', async () => {
    const { device, eventId } = await flushWithFullStorage();

    device.storage.setCapacity(Infinity);
    await device.syncNow();

    expect((await openAfterOfflineRestart(device, eventId)).entries).toHaveLength(1);
  });
});

it('loads the events on a second attempt after storage failed at start-up', async () => {
  const { device } = await startWorkshop();
  device.storage.setFailing(true);
  await device.restart();

  device.storage.setFailing(false);
  await device.client.loader.loadEvents();

  expect(device.client.views.getEvents()).toHaveLength(1);
});
