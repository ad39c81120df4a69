import { getAttendeeName, getItemDisplayName } from '@/domain/displayNames';
import {
  buildAttendee,
  buildEventView,
  buildItem,
  buildLoanEntry,
  DELETED_AT,
} from '@tests/support/factories';

const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });

it('sorts items by name, with numbers in numeric order', () => {
  const items = ['tripod', '100mm', '24mm'].map((name) => buildItem({ name }));

  const view = buildEventView({ items });

  expect(view.items.map(({ name }) => name)).toEqual(['24mm', '100mm', 'tripod']);
});

it('sorts entries by time, whatever the precision of the timestamps', () => {
  const later = buildLoanEntry({ at: '2026-04-10T09:00:00.500000Z' });
  const earlier = buildLoanEntry({ at: '2026-04-10T09:00:00Z' });

  expect(buildEventView({ entries: [later, earlier] }).entries).toEqual([earlier, later]);
});

it('counts items, loans and attendees without tombstones', () => {
  const items = [
    buildItem(),
    buildItem({ holderId: dana.id }),
    buildItem({ deletedAt: DELETED_AT }),
  ];
  const attendees = [dana, buildAttendee({ deletedAt: DELETED_AT })];

  const { event } = buildEventView({ items, attendees });

  expect(event).toMatchObject({ itemCount: 2, onLoanCount: 1, attendeeCount: 1 });
});

it('keeps the name of a deleted attendee for the history', () => {
  const view = buildEventView({ attendees: [{ ...dana, deletedAt: DELETED_AT }] });

  expect(getAttendeeName(view, dana.id)).toBe('Dana');
});

it('adds the code only to the names that two items share', () => {
  const items = [
    buildItem({ name: 'Flash', labelCode: 'AAAA2222' }),
    buildItem({ name: 'flash', labelCode: 'BBBB3333' }),
    buildItem({ name: 'Tripod' }),
  ];

  const view = buildEventView({ items });

  expect(items.map(({ id }) => getItemDisplayName(view, id))).toEqual([
    'Flash (AAAA2222)',
    'flash (BBBB3333)',
    'Tripod',
  ]);
});

it('adds the code to names that differ only in their dashes', () => {
  const items = ['70-200mm', '70–200mm'].map((name) => buildItem({ name }));

  expect(getItemDisplayName(buildEventView({ items }), items[0].id)).toContain(items[0].labelCode);
});

it('reports a conflict when the latest handover names another holder', () => {
  const item = buildItem({ holderId: dana.id });
  const toDana = buildLoanEntry({ itemId: item.id, attendeeId: dana.id, revision: 3 });
  const toLee = buildLoanEntry({ itemId: item.id, attendeeId: lee.id, revision: 2 });

  const view = buildEventView({ items: [item], entries: [toDana, toLee] });

  expect(view.conflictsByItemId.get(item.id)).toEqual({
    itemId: item.id,
    recordedHolderId: dana.id,
    latestEntry: toLee,
  });
});

it('reports no conflict when the latest handover names the holder', () => {
  const item = buildItem({ holderId: lee.id });
  const entries = [dana, lee].map(({ id }) => buildLoanEntry({ itemId: item.id, attendeeId: id }));

  expect(buildEventView({ items: [item], entries }).conflictsByItemId.size).toBe(0);
});
