import { DEVICE_ID_KEY } from '@/sync/storageKeys';
import { installFakeTimers, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

async function startTwoTabs() {
  const workshop = await startWorkshop();
  const secondTab = workshop.device.openTab();
  await secondTab.loader.loadEvent(workshop.eventId);
  await workshop.device.waitUntilIdle();
  return { ...workshop, secondTab };
}

it("shows one tab's offline handover in the other", async () => {
  const { device, secondTab, danaId, recordHandover, getHolderId } = await startTwoTabs();
  device.goOffline();

  await recordHandover(danaId);
  await device.waitUntilIdle();

  expect(getHolderId(secondTab)).toBe(danaId);
});

it('keeps showing a handover in every tab while one of them sends it', async () => {
  const { device, danaId, recordHandover, getHolderId } = await startTwoTabs();
  device.goOffline();
  await recordHandover(danaId);
  await device.waitUntilIdle();
  const shownHolderIds = new Set();
  device.tabs.forEach((tab) => tab.subscribe(() => shownHolderIds.add(getHolderId(tab))));

  await device.goOnline();

  expect([...shownHolderIds]).toEqual([danaId]);
});

it('loses no write when two tabs lend offline at the same moment', async () => {
  const { device, secondTab, tripodId, danaId, leeId, recordHandover, getServerRecords } =
    await startTwoTabs();
  device.goOffline();

  await Promise.all([
    recordHandover(danaId),
    recordHandover(leeId, { client: secondTab, itemId: tripodId }),
  ]);
  await device.restart();
  await device.goOnline();

  expect((await getServerRecords()).loans).toHaveLength(2);
});

it('sends a write from one tab only', async () => {
  const { device, eventId } = await startTwoTabs();
  device.goOffline();
  await device.commands.updateEvent(eventId, { name: 'Autumn Tour' });
  await device.waitUntilIdle();

  await device.goOnline();

  expect(device.getWriteRequests()).toHaveLength(1);
});

describe('signing out', () => {
  it('signs the other tab out', async () => {
    const { device } = await startTwoTabs();

    await device.client.controls.clearLocalData();
    await device.waitUntilIdle();

    expect(device.signedOutTabCount).toBe(1);
  });

  it.each([
    ['this tab', 0],
    ['another tab', 1],
  ])('stores nothing of a response that %s was waiting for', async (_, tabIndex) => {
    const { device } = await startTwoTabs();
    const releaseResponses = device.holdResponses();
    const syncing = device.tabs[tabIndex].controls.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    await device.client.controls.clearLocalData();
    releaseResponses();
    await syncing;
    await device.waitUntilIdle();

    expect([...device.storage.values.keys()]).toEqual([DEVICE_ID_KEY]);
  });
});
