import { projectEvent } from '@/domain/projection/eventProjection';
import { mergeChanges } from '@/domain/projection/eventRecords';
import {
  buildAttendee,
  buildEvent,
  buildItem,
  buildLoanEntry,
  buildQueuedWrite,
  OWNER_ID,
} from '@tests/support/factories';

const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });
const lens = buildItem({ name: 'Lens' });
const tripod = buildItem({ name: 'Tripod' });
const records = mergeChanges(undefined, {
  event: buildEvent(),
  items: [lens, tripod],
  attendees: [dana, lee],
  loans: [],
});
const entry = buildLoanEntry({ itemId: lens.id, attendeeId: dana.id });
const checkout = buildQueuedWrite({ kind: 'createLoanEntries', records: [entry] });

function mergeRecords(changes) {
  return mergeChanges(records, {
    event: buildEvent({ revision: 2 }),
    items: [],
    attendees: [],
    loans: [],
    ...changes,
  });
}

it('shows a queued checkout', () => {
  const { view } = projectEvent(records, [checkout], OWNER_ID);

  expect(view.itemsByHolderId.get(dana.id)).toMatchObject([{ id: lens.id, state: 'on_loan' }]);
});

it('marks the entry and the item of a queued checkout as pending', () => {
  expect(projectEvent(records, [checkout], OWNER_ID).view.pendingIds).toEqual(
    new Set([entry.id, lens.id]),
  );
});

it('keeps the higher revision when an older record arrives later', () => {
  const merged = mergeRecords({ items: [{ ...lens, name: 'Old name', revision: 0 }] });

  expect(merged.itemsById.get(lens.id)).toBe(lens);
});

it('does not apply an entry that the cache holds over a newer handover', () => {
  const pulled = mergeRecords({
    items: [{ ...lens, state: 'on_loan', holderId: lee.id, revision: 3 }],
    loans: [entry],
  });

  const { view } = projectEvent(pulled, [checkout], OWNER_ID);

  expect(view.itemsById.get(lens.id).holderId).toBe(lee.id);
});

it('does not lend an item that another device has retired', () => {
  const pulled = mergeRecords({ items: [{ ...lens, state: 'retired', revision: 2 }] });

  const { view } = projectEvent(pulled, [checkout], OWNER_ID);

  expect(view.itemsById.get(lens.id)).toMatchObject({ state: 'retired', holderId: null });
});

it('restores a deleted attendee whom a queued loan names', () => {
  const pulled = mergeRecords({ attendees: [{ ...dana, deletedAt: entry.at, revision: 2 }] });

  const { view } = projectEvent(pulled, [checkout], OWNER_ID);

  expect(view.attendees.map(({ name }) => name)).toEqual(['Dana', 'Lee']);
});

it('has no view of an event with a queued deletion', () => {
  expect(
    projectEvent(records, [buildQueuedWrite({ kind: 'deleteEvent' })], OWNER_ID).view,
  ).toBeUndefined();
});

it('gives the same view whether writes are applied one by one or together', () => {
  const writes = [
    checkout,
    buildQueuedWrite({ kind: 'updateItem', recordId: lens.id, fields: { name: 'Zoom' } }),
    buildQueuedWrite({ kind: 'deleteItem', recordId: tripod.id }),
    buildQueuedWrite({ kind: 'deleteAttendee', recordId: lee.id }),
    buildQueuedWrite({ kind: 'createItems', records: [tripod, buildItem({ name: 'Flash' })] }),
  ];

  const incremental = writes.reduce(
    (previous, _, index) => projectEvent(records, writes.slice(0, index + 1), OWNER_ID, previous),
    undefined,
  );

  expect(incremental.view).toEqual(projectEvent(records, writes, OWNER_ID).view);
});

it('keeps the identity of a pending record when another record is pulled', () => {
  const previous = projectEvent(records, [checkout], OWNER_ID);
  const pulled = mergeRecords({ items: [{ ...tripod, serial: '0042', revision: 2 }] });

  const { view } = projectEvent(pulled, [checkout], OWNER_ID, previous);

  expect(view.itemsById.get(lens.id)).toBe(previous.view.itemsById.get(lens.id));
});
