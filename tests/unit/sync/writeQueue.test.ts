import { millisecondsInHour } from 'date-fns/constants';

import { installFakeTimers, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

it('shows an offline handover after a restart', async () => {
  const { device, danaId, recordHandover, getHolderId } = await startWorkshop();
  device.goOffline();

  await recordHandover(danaId);
  await device.restart();

  expect(getHolderId()).toBe(danaId);
});

it('counts a queued loan in the event list after a restart', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.goOffline();

  await recordHandover(danaId);
  await device.restart();

  expect(device.client.views.getEvents()).toMatchObject([{ onLoanCount: 1, isPending: true }]);
});

it('writes one entry for a double tap', async () => {
  const { device, danaId, recordHandover, getServerRecords } = await startWorkshop();

  await Promise.allSettled([recordHandover(danaId), recordHandover(danaId)]);
  await device.syncNow();

  expect((await getServerRecords()).loans).toHaveLength(1);
});

it('keeps the order of writes when the clock goes backwards', async () => {
  const { device, eventId, getServerRecords } = await startWorkshop();
  device.goOffline();
  await device.commands.updateEvent(eventId, { name: 'First' });
  jest.setSystemTime(Date.now() - millisecondsInHour);
  await device.commands.updateEvent(eventId, { name: 'Second' });

  await device.restart();
  await device.goOnline();

  expect((await getServerRecords()).event.name).toBe('Second');
});

it('leaves a write of an unknown format version in storage', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);
  const key = [...device.storage.values.keys()].find((name) => name.includes('/queue/'));
  device.storage.values.set(key, JSON.stringify({ formatVersion: 2, value: {} }));

  await device.restart();
  await device.goOnline();

  expect(device.storage.values.has(key)).toBe(true);
  expect(device.getWriteRequests()).toEqual([]);
});

it('removes a discarded handover from the view', async () => {
  const { device, danaId, recordHandover, getHolderId } = await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);

  await device.client.controls.discardWrite(device.queue.pending[0].id);

  expect(getHolderId()).toBeNull();
});

describe('batching', () => {
  async function queueHandovers(count) {
    const { device, danaId, recordHandover } = await startWorkshop();
    device.goOffline();
    for (let index = 0; index < count; index += 1) await recordHandover(index % 2 ? null : danaId);
    return device;
  }

  function getRecordCounts(device) {
    return device.getWriteRequests().map(({ body }) => JSON.parse(body).length);
  }

  it('sends neighbouring handovers in requests of up to 500', async () => {
    const device = await queueHandovers(501);

    await device.goOnline();

    expect(getRecordCounts(device)).toEqual([500, 1]);
  });

  it('removes the writes of one request in one storage call', async () => {
    const device = await queueHandovers(20);
    const removeItems = jest.spyOn(device.storage, 'removeItems');

    await device.goOnline();

    expect(removeItems.mock.calls.map(([keys]) => keys.length)).toEqual([20]);
  });

  it('splits a command with more than 500 records', async () => {
    const { device, eventId } = await startWorkshop();

    await device.commands.addAttendees(eventId, Array(1200).fill({ name: 'Guest' }));
    await device.syncNow();

    expect(getRecordCounts(device)).toEqual([500, 500, 200]);
  });

  it('keeps request bodies and stored values under 2 MB', async () => {
    const { device, eventId, getServerRecords } = await startWorkshop();
    const item = { name: 'Lens', category: 'lens', notes: '📷'.repeat(1000) };
    const setItem = jest.spyOn(device.storage, 'setItem');

    await device.commands.addItems(eventId, Array(500).fill(item));
    await device.syncNow();

    const texts = [
      ...device.getWriteRequests().map(({ body }) => body),
      ...setItem.mock.calls.map(([, value]) => value),
    ];
    expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(2_000_000);
    expect((await getServerRecords()).items).toHaveLength(502);
  });
});
