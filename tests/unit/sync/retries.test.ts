import { installFakeTimers, startDevice, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);
afterEach(() => jest.restoreAllMocks());

it.each(['unreachable', 'server_error', 'captive_portal', 'lost_response'])(
  'delivers a handover once after the fault %s',
  async (fault) => {
    const { device, danaId, recordHandover, getServerRecords } = await startWorkshop();
    device.network.failNextRequest(fault);
    const entryId = await recordHandover(danaId);
    await device.waitUntilIdle();

    await jest.advanceTimersByTimeAsync(1000);

    expect((await getServerRecords()).loans).toMatchObject([{ id: entryId }]);
    expect(device.queue.pending).toEqual([]);
  },
);

it('waits longer after each failure', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.network.setFault('unreachable');
  const adapter = jest.spyOn(device.network, 'adapter');
  // Without jitter, the delays are 0.5, 1, 2, 4, 8, 15 and 15 seconds.
  jest.spyOn(Math, 'random').mockReturnValue(0);

  await recordHandover(danaId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(adapter).toHaveBeenCalledTimes(8);
});

it('keeps the queue through a 401, and sends it after the next sign-in', async () => {
  const { device, danaId, recordHandover, getServerRecords } = await startWorkshop();
  device.network.failNextRequest('unauthorized');
  await recordHandover(danaId);
  await device.waitUntilIdle();

  await device.restart();

  expect((await getServerRecords()).loans).toHaveLength(1);
});

it('sends nothing more after a 401', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.network.failNextRequest('unauthorized');

  await recordHandover(danaId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.requests).toEqual([]);
});

it("shows another device's newer handover while a delivered write is still queued", async () => {
  const { account, device, danaId, leeId, recordHandover, getHolderId } = await startWorkshop();
  device.network.failNextRequest('lost_response');
  await recordHandover(danaId);
  await device.waitUntilIdle();
  const laptop = await startDevice(account);
  await recordHandover(leeId, { client: laptop.client });
  await laptop.syncNow();

  device.network.failNextRequest('server_error');
  await device.syncNow();

  expect(device.queue.pending).toHaveLength(1);
  expect(getHolderId()).toBe(leeId);
});

it.each([0, 1, 2, 3, 4])(
  'shows a handover after a crash %i storage writes into its response',
  async (writeCount) => {
    const { device, eventId, danaId, recordHandover, getHolderId } = await startWorkshop();
    await recordHandover(danaId);

    device.process.remainingWriteCount = writeCount;
    await device.process.exited;
    device.goOffline();
    await device.restart();

    expect(getHolderId()).toBe(danaId);
    expect(device.getView(eventId).entries).toHaveLength(1);
  },
);

describe('crash reports', () => {
  it('reports a failing route once, however often it is retried', async () => {
    const { device, danaId, recordHandover } = await startWorkshop();
    device.network.setFault('captive_portal');

    await recordHandover(danaId);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(device.reportedSyncFailures).toEqual([
      { route: 'POST /events/{id}/loans', status: 200 },
    ]);
  });

  it('reports nothing while the device has no network', async () => {
    const { device, danaId, recordHandover } = await startWorkshop();
    device.goOffline();

    await recordHandover(danaId);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.reportedSyncFailures).toEqual([]);
  });
});
