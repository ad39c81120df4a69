import { isListOperation, type QueuedWrite } from '@/domain/writes';
import type { SyncClient } from '@/sync/syncClient';
import type { Changes, Item } from '@/types/models';

import { Device, type HandledRequest } from './device';

export interface ServerState {
  events: Changes[];
  inventory: Item[];
}

function sortById<Value extends { id: string }>(values: Iterable<Value>) {
  return [...values].sort((left, right) => (left.id < right.id ? -1 : 1));
}

function getRoute({ eventId, operation }: QueuedWrite) {
  const [verb, resource] = operation.kind.split(/(?=[A-Z])/);
  const recordPath =
    'recordId' in operation ? `/${resource.toLowerCase()}s/${operation.recordId}` : '';
  return `${verb === 'update' ? 'PATCH' : 'DELETE'} /events/${eventId}${recordPath}`;
}

/** Later edits can overwrite an update, so for those the server's answer is the evidence. */
function hasReachedServer(device: Device, write: QueuedWrite, stored: Changes | undefined) {
  const { operation } = write;
  if (operation.kind === 'deleteEvent') return !stored;
  if (!stored) return false;
  if (operation.kind === 'createEvent') return true;
  if (isListOperation(operation)) {
    const storedIds = [...stored.items, ...stored.attendees, ...stored.loans].map(({ id }) => id);
    return operation.records.every(({ id }) => storedIds.includes(id));
  }
  const requests = device.requests.filter(
    ({ route, idempotencyKey }) => route === getRoute(write) && idempotencyKey === write.id,
  );
  return 'fields' in operation
    ? requests.some(
        ({ body, status }) => status === 200 && body === JSON.stringify(operation.fields),
      )
    : requests.some(({ status }) => status === 200 || status === 404);
}

export function expectNoWriteLost(device: Device, writes: QueuedWrite[], server: ServerState) {
  const refusedIds = device.queue.refused.map(({ id }) => id);
  const lostWrites = writes.filter((write) => {
    const stored = server.events.find(({ event }) => event.id === write.eventId);
    return !refusedIds.includes(write.id) && !hasReachedServer(device, write, stored);
  });
  expect(device.queue.pending).toEqual([]);
  expect(lostWrites).toEqual([]);
}

/** Every action gives its records a unique name or note, which a second copy would repeat. */
export function expectNoDuplicates(server: ServerState) {
  const texts = server.events.flatMap(({ event, items, attendees, loans }) => [
    ...[event, ...items, ...attendees].map(({ name }) => name),
    ...loans.filter(({ note }) => note).map(({ note, itemId }) => `${note} ${itemId}`),
  ]);
  expect(texts).toEqual([...new Set(texts)]);
}

function formatResponseRevision({ responseBody }: HandledRequest) {
  const { event } = JSON.parse(responseBody);
  return `${event.id} at revision ${event.revision}`;
}

/** A resent edit or deletion must answer with a revision that a first request also returned. */
export function expectNoEditAppliedTwice(devices: Device[]) {
  const requests = devices
    .flatMap((device) => device.getWriteRequests())
    .filter(({ status }) => status === 200);
  const keys = requests.map(({ idempotencyKey }) => idempotencyKey);
  const resends = requests.filter(
    ({ idempotencyKey }, index) => idempotencyKey && keys.indexOf(idempotencyKey) < index,
  );
  const revisions = requests
    .filter((request) => !resends.includes(request))
    .map(formatResponseRevision);
  for (const resend of resends) expect(revisions).toContain(formatResponseRevision(resend));
}

/** `writes` is in the order of confirmation, and omits those that were refused and resent. */
export function expectEntriesInOrder(writes: QueuedWrite[], server: ServerState) {
  const entryIds = writes.flatMap(({ operation }) =>
    operation.kind === 'createLoanEntries' ? operation.records.map(({ id }) => id) : [],
  );
  for (const { loans } of server.events) {
    const revisions = entryIds.flatMap(
      (id) => loans.find((entry) => entry.id === id)?.revision ?? [],
    );
    expect(revisions).toEqual([...revisions].sort((left, right) => left - right));
  }
}

async function expectClientToMatch(
  client: SyncClient,
  server: ServerState,
  openedEvents: Changes[],
) {
  await client.loader.loadInventory();
  const summaries = server.events.map(({ event }) => ({ ...event, isPending: false }));
  expect(sortById(client.views.getEvents())).toEqual(sortById(summaries));
  expect(sortById(client.views.getInventory())).toEqual(sortById(server.inventory));
  for (const { event, items, attendees, loans } of openedEvents) {
    await client.loader.loadEvent(event.id);
    const view = client.views.getEventView(event.id);
    const liveRecords = [...items, ...attendees].filter(({ deletedAt }) => !deletedAt);
    expect(view.event).toEqual(event);
    expect(sortById([...view.items, ...view.attendees])).toEqual(sortById(liveRecords));
    expect(sortById(view.entries)).toEqual(sortById(loans));
  }
}

/** Runs `inspect` on what the device would show if it restarted now with no signal. */
async function inspectStorage(device: Device, inspect: (copy: Device) => Promise<void>) {
  const copy = new Device(device.account);
  device.storage.values.forEach((value, key) => copy.storage.values.set(key, value));
  copy.goOffline();
  await copy.restart();
  await inspect(copy).finally(() => copy.stop());
}

export async function expectConvergence(device: Device, server: ServerState) {
  const activeEvents = server.events.filter(({ event }) => event.status === 'active');
  await inspectStorage(device, (copy) => expectClientToMatch(copy.client, server, activeEvents));
  for (const client of device.tabs) await expectClientToMatch(client, server, server.events);
}

/** A handover that has left the queue must be in the stored copy of its event, if there is one. */
export function expectHandoversStored(device: Device, writes: QueuedWrite[]) {
  return inspectStorage(device, async (copy) => {
    const queuedIds = [...copy.queue.pending, ...copy.queue.refused].map(({ id }) => id);
    for (const { id, eventId, operation } of writes) {
      if (operation.kind !== 'createLoanEntries' || queuedIds.includes(id)) continue;
      await Promise.allSettled([copy.client.loader.loadEvent(eventId)]);
      const storedIds = copy.getView(eventId)?.entries.map((entry) => entry.id);
      if (storedIds) operation.records.forEach((entry) => expect(storedIds).toContain(entry.id));
    }
  });
}
