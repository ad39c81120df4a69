import { deleteEvent, updateEvent } from '@/services/eventService';
import { installFakeTimers, startWorkshop } from '@tests/support/sync/scenarios';

beforeEach(installFakeTimers);

const NEW_NAME = 'Renamed elsewhere';

async function startLiveWorkshop() {
  const workshop = await startWorkshop();
  const [socket] = workshop.device.sockets;
  socket.onopen();
  socket.receive({ type: 'ready' });
  await workshop.device.waitUntilIdle();
  workshop.device.requests.length = 0;
  return { ...workshop, socket };
}

it('sends the token as the first message, not in the URL', async () => {
  const { account, socket } = await startLiveWorkshop();

  expect(socket).toMatchObject({
    url: 'ws://127.0.0.1/api/live',
    sentMessages: [{ token: account.token }],
  });
});

it('pulls only the event that a message names', async () => {
  const { account, device, eventId, socket } = await startLiveWorkshop();
  const { event } = await updateEvent(account.api, eventId, { name: NEW_NAME });

  socket.receive({ eventId, revision: event.revision });
  await device.waitUntilIdle();

  expect(device.requests).toMatchObject([{ since: event.revision - 1 }]);
  expect(device.getView(eventId).event.name).toBe(NEW_NAME);
});

it('notifies subscribers of a pulled change before it is stored', async () => {
  const { account, device, eventId, socket } = await startLiveWorkshop();
  const { event } = await updateEvent(account.api, eventId, { name: NEW_NAME });
  jest.spyOn(device.storage, 'setItem').mockReturnValue(new Promise(() => {}));
  const changedEventPromise = new Promise((resolve) => {
    device.client.subscribe(() => {
      const shownEvent = device.getView(eventId).event;
      if (shownEvent.revision === event.revision) resolve(shownEvent);
    });
  });

  socket.receive({ eventId, revision: event.revision });

  await expect(changedEventPromise).resolves.toMatchObject({ name: NEW_NAME });
});

it('removes an event when a message says that it was deleted', async () => {
  const { account, device, eventId, socket } = await startLiveWorkshop();
  await deleteEvent(account.api, eventId);

  socket.receive({ eventId, revision: null });
  await device.waitUntilIdle();

  expect(device.client.views.getEvents()).toEqual([]);
});

it('requests no changes of an event that a message reports as deleted', async () => {
  const { account, device, eventId, socket } = await startLiveWorkshop();
  await deleteEvent(account.api, eventId);

  socket.receive({ eventId, revision: null });
  await device.waitUntilIdle();

  expect(device.requests.map(({ route }) => route)).toEqual(['GET /events', 'GET /inventory']);
});

it('catches up after the socket reconnects', async () => {
  const { account, device, eventId, socket } = await startLiveWorkshop();
  socket.close();
  await jest.advanceTimersByTimeAsync(1000);
  await updateEvent(account.api, eventId, { name: NEW_NAME });

  device.sockets[1].receive({ type: 'ready' });
  await device.waitUntilIdle();

  expect(device.getView(eventId).event.name).toBe(NEW_NAME);
});

it('replaces the socket on foreground', async () => {
  const { device } = await startLiveWorkshop();

  device.connectivity.enterForeground();

  expect(device.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('replaces a socket that never becomes ready', async () => {
  const { device } = await startWorkshop();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(device.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('polls while sockets are blocked', async () => {
  const { account, device, eventId } = await startWorkshop();
  await updateEvent(account.api, eventId, { name: NEW_NAME });

  await jest.advanceTimersByTimeAsync(5000);

  expect(device.getView(eventId).event.name).toBe(NEW_NAME);
});

it('discovers a revoked session when the socket closes', async () => {
  const { device, socket } = await startLiveWorkshop();
  device.network.setFault('unauthorized');

  socket.close();
  await device.waitUntilIdle();

  expect(device.isSessionExpired).toBe(true);
});

it('leaves no timer running once stopped', async () => {
  const { device, danaId, recordHandover } = await startWorkshop();
  device.goOffline();
  await recordHandover(danaId);
  await device.waitUntilIdle();

  device.client.stop();

  expect(jest.getTimerCount()).toBe(0);
});
