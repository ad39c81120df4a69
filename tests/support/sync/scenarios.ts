import { getChanges } from '@/services/eventService';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';

import { signUpAccount, type TestAccount } from '../accounts';
import { Device } from './device';

/** Retries and polls run only when a test advances the clock. */
export function installFakeTimers() {
  jest.useFakeTimers({
    now: Date.parse('2026-04-10T08:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

/** Signs up on a new in-memory API. The account's `api` never has a fault injected. */
export function createInMemoryAccount() {
  return signUpAccount('http://127.0.0.1/api', createInMemoryApi().adapter);
}

export async function startDevice(account: TestAccount) {
  const device = new Device(account);
  await device.restart();
  return device;
}

/** Starts a device with a synced event that has a lens, a tripod, Dana and Lee. */
export async function startWorkshop() {
  const account = await createInMemoryAccount();
  const device = await startDevice(account);
  const eventId = await device.commands.createEvent({ name: 'Spring Coast Workshop' });
  const [lensId, tripodId] = await device.commands.addItems(eventId, [
    { name: '50mm f/1.8', category: 'lens' },
    { name: 'Tripod', category: 'tripod' },
  ]);
  const [danaId, leeId] = await device.commands.addAttendees(eventId, [
    { name: 'Dana' },
    { name: 'Lee' },
  ]);
  await device.syncNow();
  device.requests.length = 0;

  const getHolderId = (viewer = device.client, itemId = lensId) =>
    viewer.views.getEventView(eventId).itemsById.get(itemId).holderId;

  return {
    account,
    device,
    eventId,
    lensId,
    tripodId,
    danaId,
    leeId,
    getHolderId,
    getServerRecords: () => getChanges(account.api, eventId, 0),
    /** Moves an item, by default the lens, from its current holder to `toAttendeeId`. */
    async recordHandover(
      toAttendeeId: string | null,
      { client = device.client, itemId = lensId } = {},
    ) {
      const handover = { itemId, fromAttendeeId: getHolderId(client, itemId), toAttendeeId };
      const [entryId] = await client.commands.recordHandovers(eventId, [handover]);
      return entryId;
    },
  };
}
