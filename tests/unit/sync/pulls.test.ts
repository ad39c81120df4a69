import { createAttendees } from '@/services/attendeeService';
import { deleteEvent } from '@/services/eventService';
import { buildId } from '@tests/support/factories';
import { Device } from '@tests/support/sync/device';
import {
  createInMemoryAccount,
  installFakeTimers,
  startWorkshop,
} from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

it("pulls another device's change that precedes this device's own write", async () => {
  const { account, device, eventId, danaId, recordHandover } = await startWorkshop();
  await createAttendees(account.api, eventId, [{ id: buildId(), name: 'Sam' }]);
  await recordHandover(danaId);

  await device.syncNow();

  expect(device.getView(eventId).attendees.map(({ name }) => name)).toContain('Sam');
});

it('requests no changes of an event whose revision is unchanged', async () => {
  const { device } = await startWorkshop();

  await device.restart();

  expect(device.requests.map(({ route }) => route)).toEqual(['GET /events', 'GET /inventory']);
});

it('keeps the identity of the views through a sync that finds nothing new', async () => {
  const { device, eventId } = await startWorkshop();
  const view = device.getView(eventId);
  const events = device.client.views.getEvents();

  await device.syncNow();

  expect(device.getView(eventId)).toBe(view);
  expect(device.client.views.getEvents()).toBe(events);
});

it('leaves nothing in storage of an event that was deleted elsewhere', async () => {
  const { account, device, eventId } = await startWorkshop();
  await deleteEvent(account.api, eventId);

  await device.syncNow();

  expect(JSON.stringify([...device.storage.values])).not.toContain(eventId);
});

it('keeps an event that is created while an older list is in flight', async () => {
  const { device } = await startWorkshop();
  const releaseResponses = device.holdResponses();
  const syncing = device.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  await device.commands.createEvent({ name: 'Autumn Tour' });
  releaseResponses();
  await syncing;

  expect(device.client.views.getEvents().map(({ name }) => name)).toContain('Autumn Tour');
});

it('does not restore an event that is deleted while an older list is in flight', async () => {
  const { device, eventId } = await startWorkshop();
  const releaseResponses = device.holdResponses();
  const syncing = device.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  await device.commands.deleteEvent(eventId);
  releaseResponses();
  await syncing;

  expect(device.client.views.getEvents()).toEqual([]);
});

it('rebuilds an event after the server is restored from a backup', async () => {
  const { account, device, eventId, danaId, recordHandover, getServerRecords } =
    await startWorkshop();
  const backup = await getServerRecords();
  await recordHandover(danaId);
  await device.syncNow();
  const bodies = { '/events': [backup.event], '/inventory': backup.items };
  account.adapter = async (config) => ({ status: 200, data: bodies[config.url] ?? backup, config });

  await device.syncNow();

  expect(device.getView(eventId)).toMatchObject({ event: backup.event, entries: [] });
});

it('fails to load an event list that was never pulled while offline', async () => {
  const device = new Device(await createInMemoryAccount());
  device.goOffline();
  await device.restart();

  await expect(device.client.loader.loadEvents()).rejects.toThrow('unreachable');
});

it('has no view of an event that the server does not know', async () => {
  const { device } = await startWorkshop();
  const unknownId = buildId();

  await device.client.loader.loadEvent(unknownId);

  expect(device.getView(unknownId)).toBeUndefined();
});

describe('inventory', () => {
  it('lists a reused label once, as its queued item', async () => {
    const { device, eventId, lensId } = await startWorkshop();
    const lens = device.getView(eventId).itemsById.get(lensId);
    device.goOffline();
    const tourId = await device.commands.createEvent({ name: 'Autumn Tour' });

    await device.commands.addItems(tourId, [{ ...lens, reusesLabel: true }]);

    const inventory = device.client.views.getInventory();
    expect(inventory.filter(({ labelCode }) => labelCode === lens.labelCode)).toMatchObject([
      { eventId: tourId },
    ]);
  });

  it('accepts a reused label that is deleted offline and registered again', async () => {
    const { device, eventId, lensId } = await startWorkshop();
    const { name, category, labelCode } = device.getView(eventId).itemsById.get(lensId);
    const lens = { name, category, labelCode };
    const tourId = await device.commands.createEvent({ name: 'Autumn Tour' });
    const [reusedId] = await device.commands.addItems(tourId, [{ ...lens, reusesLabel: true }]);
    await device.syncNow();
    device.goOffline();
    await device.commands.deleteItem(tourId, reusedId);

    await device.commands.addItems(tourId, [lens]);
    await device.goOnline();

    expect(device.queue).toEqual({ pending: [], refused: [] });
  });

  it('knows of an acknowledged loan after an offline restart', async () => {
    const { device, lensId, danaId, recordHandover } = await startWorkshop();
    await recordHandover(danaId);
    await device.waitUntilIdle();

    device.goOffline();
    await device.restart();
    await device.client.loader.loadInventory();

    expect(device.client.views.getInventory().find(({ id }) => id === lensId).state).toBe(
      'on_loan',
    );
  });
});
