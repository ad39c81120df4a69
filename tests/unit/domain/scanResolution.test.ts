import { resolveScan, startsHandover } from '@/domain/scanning/scanResolution';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildId,
  buildItem,
} from '@tests/support/factories';

const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });
const items = {
  available: buildItem(),
  heldByDana: buildItem({ holderId: dana.id }),
  heldByLee: buildItem({ holderId: lee.id }),
  retired: buildItem({ state: 'retired' }),
};
const otherEventItem = buildItem({ eventId: buildId() });
const STANDARD = { mode: 'standard' };

function resolveCode(labelCode, settings = STANDARD, status = 'active') {
  const event = buildEvent({ status });
  const view = buildEventView({ event, items: Object.values(items), attendees: [dana, lee] });
  return resolveScan(labelCode, view, () => [otherEventItem], settings);
}

it.each([
  ['standard', 'available', 'pick_borrower'],
  ['standard', 'heldByDana', 'return_or_swap'],
  ['standard', 'retired', 'item_retired'],
  ['quick_lend', 'available', 'lend'],
  ['quick_lend', 'heldByDana', 'already_held'],
  ['quick_lend', 'heldByLee', 'confirm_swap'],
  ['quick_lend', 'retired', 'item_retired'],
  ['quick_check_in', 'available', 'already_available'],
  ['quick_check_in', 'heldByDana', 'check_in'],
  ['quick_check_in', 'retired', 'item_retired'],
  ['gear_check', 'available', 'mark_seen'],
  ['gear_check', 'heldByDana', 'check_in'],
  ['gear_check', 'retired', 'mark_seen'],
])('in mode %s resolves the %s item to %s', (mode, itemKey, expectedKind) => {
  const item = items[itemKey];

  const outcome = resolveCode(item.labelCode, { mode, borrower: dana });

  expect(outcome).toMatchObject({ kind: expectedKind, item });
});

it('asks for a borrower when Quick lend has none', () => {
  const settings = { mode: 'quick_lend', borrower: null };

  expect(resolveCode(items.available.labelCode, settings).kind).toBe('pick_borrower');
});

it('rejects a payload without a label code', () => {
  expect(resolveCode(null)).toEqual({ kind: 'invalid_payload' });
});

it('reports a code that the owner does not have as unknown', () => {
  expect(resolveCode('ZZZZZZZZ')).toEqual({ kind: 'unknown_code', labelCode: 'ZZZZZZZZ' });
});

it.each(['active', 'closed'])('finds another event’s item from an event that is %s', (status) => {
  const outcome = resolveCode(otherEventItem.labelCode, STANDARD, status);

  expect(outcome).toEqual({ kind: 'other_event', item: otherEventItem });
});

it('prefers this event’s item to another event’s item with the same label', () => {
  const item = buildItem({ labelCode: otherEventItem.labelCode });

  const outcome = resolveScan(
    item.labelCode,
    buildEventView({ items: [item] }),
    () => [otherEventItem],
    STANDARD,
  );

  expect(outcome).toEqual({ kind: 'pick_borrower', item });
});

it('offers neither a handover nor registration in a closed event', () => {
  const codes = [items.heldByDana.labelCode, 'ZZZZZZZZ'];

  const kinds = codes.map((labelCode) => resolveCode(labelCode, STANDARD, 'closed').kind);

  expect(kinds).toEqual(['event_closed', 'event_closed']);
});

it('does not treat marking an item seen as a handover', () => {
  expect(startsHandover(resolveCode(items.available.labelCode, { mode: 'gear_check' }))).toBe(
    false,
  );
});
