import { deleteEvent, updateEvent } from '@/services/eventService';
import { updateItem } from '@/services/itemService';
import { installFakeTimers, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

async function refuseHandoversAsClosed() {
  const workshop = await startWorkshop();
  const { account, device, eventId, danaId, leeId, recordHandover } = workshop;
  device.goOffline();
  await recordHandover(danaId);
  await recordHandover(leeId);
  await updateEvent(account.api, eventId, { status: 'closed' });
  await device.goOnline();
  return workshop;
}

it('refuses only the write that holds the refused record of a merged request', async () => {
  const { account, device, eventId, tripodId, danaId, leeId, recordHandover, getServerRecords } =
    await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);
  await recordHandover(danaId, { itemId: tripodId });
  await recordHandover(leeId);
  await updateItem(account.api, eventId, tripodId, { isRetired: true });

  await device.goOnline();

  expect(device.queue.refused).toMatchObject([{ refusal: { code: 'item_retired' } }]);
  expect((await getServerRecords()).loans).toMatchObject([{ action: 'out' }, { action: 'swap' }]);
});

it('keeps refused writes across a restart', async () => {
  const { device } = await refuseHandoversAsClosed();

  await device.restart();

  expect(device.queue.refused.map(({ refusal }) => refusal.code)).toEqual([
    'event_closed',
    'event_closed',
  ]);
});

it('takes a refused handover out of the view', async () => {
  const { getHolderId } = await refuseHandoversAsClosed();

  expect(getHolderId()).toBeNull();
});

it('reopens the event and resends its refused writes in order', async () => {
  const { device, eventId, leeId, getHolderId } = await refuseHandoversAsClosed();

  await device.client.controls.resendRefused(eventId, { reopen: true });
  await device.waitUntilIdle();

  expect(device.queue).toEqual({ pending: [], refused: [] });
  expect(getHolderId()).toBe(leeId);
});

it('resends refused writes after a reopening that is still queued', async () => {
  const { device, eventId, getServerRecords } = await refuseHandoversAsClosed();
  device.goOffline();
  await device.commands.updateEvent(eventId, { status: 'active' });

  await device.client.controls.resendRefused(eventId);
  await device.goOnline();

  expect((await getServerRecords()).loans).toHaveLength(2);
});

it('does not restore a discarded write after a restart', async () => {
  const { device } = await refuseHandoversAsClosed();
  const [discardedWrite, remainingWrite] = device.queue.refused;

  await device.client.controls.discardWrite(discardedWrite.id);
  await device.restart();

  expect(device.queue).toEqual({ pending: [], refused: [remainingWrite] });
});

it('names the event, item and person of a write whose event was deleted elsewhere', async () => {
  const { account, device, eventId, lensId, danaId, recordHandover } = await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);
  await deleteEvent(account.api, eventId);

  await device.goOnline();

  expect(device.queue.refused).toMatchObject([
    {
      eventName: 'Spring Coast Workshop',
      recordNames: { [lensId]: '50mm f/1.8', [danaId]: 'Dana' },
    },
  ]);
});

it('treats a 404 to a deletion as success', async () => {
  const { account, device, eventId, lensId } = await startWorkshop();
  await deleteEvent(account.api, eventId);

  await device.commands.deleteItem(eventId, lensId);
  await device.waitUntilIdle();

  expect(device.queue).toEqual({ pending: [], refused: [] });
});

it('shows a loan as refused when the creation of its attendee was discarded', async () => {
  const { device, eventId, recordHandover } = await startWorkshop();
  device.goOffline();
  const [samId] = await device.commands.addAttendees(eventId, [{ name: 'Sam' }]);
  await recordHandover(samId);

  await device.client.controls.discardWrite(device.queue.pending[0].id);
  await device.goOnline();

  expect(device.queue.refused).toMatchObject([{ refusal: { code: 'not_found' } }]);
});

it('drops the refused writes of an event that is deleted on this device', async () => {
  const { device, eventId } = await refuseHandoversAsClosed();

  await device.commands.deleteEvent(eventId);
  await device.waitUntilIdle();

  expect(device.queue.refused).toEqual([]);
});
