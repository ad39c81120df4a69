import { millisecondsInHour } from 'date-fns/constants';

import { installFakeTimers, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

it('shows a pending write at once offline', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.goOffline();

  await recordHandover(danaId);

  expect(device.client.getStatus()).toMatchObject({ pendingCount: 1, isPendingVisible: true });
});

it.each([
  [900, false],
  [1000, true],
])('after waiting %i ms online, has isPendingVisible=%s', async (waitMs, expected) => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.holdResponses();

  await recordHandover(danaId);
  await jest.advanceTimersByTimeAsync(waitMs);

  expect(device.client.getStatus().isPendingVisible).toBe(expected);
});

it('clears the pending state after reconnecting', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);

  await device.goOnline();

  expect(device.client.getStatus()).toMatchObject({ isOnline: true, isPendingVisible: false });
});

it('is offline when the device has a network but the API does not answer', async () => {
  const { device } = await startWorkshop();
  device.network.setFault('captive_portal');

  await device.syncNow();

  expect(device.client.getStatus().isOnline).toBe(false);
});

it('remembers the time of the last sync across an offline restart', async () => {
  const { device } = await startWorkshop();
  const syncedAt = new Date().toISOString();
  device.goOffline();
  jest.setSystemTime(Date.now() + millisecondsInHour);

  await device.restart();

  expect(device.client.getStatus().lastSyncedAt).toBe(syncedAt);
});
