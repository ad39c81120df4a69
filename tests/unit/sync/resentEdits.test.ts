import { installFakeTimers, startDevice, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

/** The server applies `write`, whose response is lost. The device resends it after `laterWrite`. */
async function resendAfterLaterWrite({ account, device }, write, laterWrite) {
  device.network.failNextRequest('lost_response');
  await write(device.commands);
  await device.waitUntilIdle();
  const laptop = await startDevice(account);
  await laterWrite(laptop.commands);
  await laptop.waitUntilIdle();
  await device.syncNow();
}

it('keeps a later name of an event', async () => {
  const workshop = await startWorkshop();
  const { device, eventId } = workshop;

  await resendAfterLaterWrite(
    workshop,
    (commands) => commands.updateEvent(eventId, { name: 'First' }),
    (commands) => commands.updateEvent(eventId, { name: 'Second' }),
  );

  expect(device.getView(eventId).event.name).toBe('Second');
});

it('keeps a later contact note', async () => {
  const workshop = await startWorkshop();
  const { device, eventId, danaId } = workshop;

  await resendAfterLaterWrite(
    workshop,
    (commands) => commands.updateAttendee(eventId, danaId, { contact: 'Room 1' }),
    (commands) => commands.updateAttendee(eventId, danaId, { contact: 'Room 2' }),
  );

  expect(device.getView(eventId).attendeesById.get(danaId).contact).toBe('Room 2');
});

it('does not retire an item again after its restoration', async () => {
  const workshop = await startWorkshop();
  const { device, eventId, lensId } = workshop;

  await resendAfterLaterWrite(
    workshop,
    (commands) => commands.updateItem(eventId, lensId, { isRetired: true }),
    (commands) => commands.updateItem(eventId, lensId, { isRetired: false }),
  );

  expect(device.getView(eventId).itemsById.get(lensId).state).toBe('available');
});

it('does not delete an item that was added again', async () => {
  const workshop = await startWorkshop();
  const { device, eventId, lensId } = workshop;
  const { name, category, labelCode } = device.getView(eventId).itemsById.get(lensId);

  await resendAfterLaterWrite(
    workshop,
    (commands) => commands.deleteItem(eventId, lensId),
    (commands) => commands.addItems(eventId, [{ name, category, labelCode }]),
  );

  expect(device.getView(eventId).itemsById.get(lensId).deletedAt).toBeNull();
});

it('does not report a stored edit as refused when its record is deleted afterwards', async () => {
  const workshop = await startWorkshop();
  const { device, eventId, danaId } = workshop;

  await resendAfterLaterWrite(
    workshop,
    (commands) => commands.updateAttendee(eventId, danaId, { contact: 'Room 1' }),
    (commands) => commands.deleteAttendee(eventId, danaId),
  );

  expect(device.queue).toEqual({ pending: [], refused: [] });
});
