import { installFakeTimers, startDevice, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

/** The phone lends the lens to Dana. An offline laptop then lends it to Lee, and undoes that. */
async function undoStaleCheckout() {
  const workshop = await startWorkshop();
  const { account, device, eventId, danaId, leeId, recordHandover } = workshop;
  const laptop = await startDevice(account);
  laptop.goOffline();
  await recordHandover(danaId);
  await device.waitUntilIdle();
  jest.setSystemTime(Date.now() + 60_000);
  const entryId = await recordHandover(leeId, { client: laptop.client });
  await laptop.commands.undoEntries(eventId, [entryId]);
  await laptop.goOnline();
  await device.syncNow();
  return workshop;
}

it("reports a conflict when an undo on another device erases this device's checkout", async () => {
  const { device, eventId, lensId, danaId } = await undoStaleCheckout();

  expect(device.getView(eventId).conflictsByItemId.get(lensId)).toMatchObject({
    recordedHolderId: null,
    latestEntry: { attendeeId: danaId },
  });
});

it('ends that conflict when it is resolved', async () => {
  const { device, eventId, lensId, danaId } = await undoStaleCheckout();

  await device.commands.resolveConflict(eventId, lensId, danaId);

  expect(device.getView(eventId).conflictsByItemId.size).toBe(0);
});

it('reports the conflict again when its resolution is undone', async () => {
  const { device, eventId, lensId, danaId } = await undoStaleCheckout();
  const entryIds = await device.commands.resolveConflict(eventId, lensId, danaId);

  await device.commands.undoEntries(eventId, entryIds);

  expect(device.getView(eventId).conflictsByItemId.has(lensId)).toBe(true);
});

it("reports a conflict when a checkout falls between another device's entry and its undo", async () => {
  const { account, device, eventId, lensId, danaId, leeId, recordHandover } = await startWorkshop();
  const laptop = await startDevice(account);
  laptop.goOffline();
  const entryId = await recordHandover(leeId, { client: laptop.client });
  jest.setSystemTime(Date.now() + 60_000);
  await recordHandover(danaId);
  await device.waitUntilIdle();
  jest.setSystemTime(Date.now() + 60_000);

  await laptop.commands.undoEntries(eventId, [entryId]);
  await laptop.goOnline();
  await device.syncNow();

  const conflict = device.getView(eventId).conflictsByItemId.get(lensId);
  expect(conflict?.latestEntry.attendeeId).toBe(danaId);
});

it('refuses to retire an item whose holder is in conflict', async () => {
  const { device, eventId, lensId } = await undoStaleCheckout();

  const retirement = device.commands.updateItem(eventId, lensId, { isRetired: true });

  await expect(retirement).rejects.toMatchObject({ code: 'holder_conflict' });
});
