import {
  markItemSeen,
  EMPTY_PROGRESS,
  groupGearCheckItems,
  parseProgress,
  markItemUnseen,
} from '@/domain/gearCheck';
import { buildAttendee, buildEventView, buildItem, buildLoanEntry } from '@tests/support/factories';

const NOW = new Date('2026-04-10T09:00:00Z');
const dana = buildAttendee();
const item = buildItem();
const checkout = buildLoanEntry({ itemId: item.id, attendeeId: dana.id });
const checkIn = buildLoanEntry({ itemId: item.id, fromAttendeeId: dana.id });

function buildViewAfter(entries) {
  const holderId = entries.at(-1)?.attendeeId ?? null;
  return buildEventView({
    items: [buildItem({ id: item.id, holderId })],
    attendees: [dana],
    entries,
  });
}

function buildProgressAfter(entries) {
  return markItemSeen(EMPTY_PROGRESS, buildViewAfter(entries), item.id, NOW);
}

function findGroup(progress, entries) {
  const groups = groupGearCheckItems(progress, buildViewAfter(entries));
  return Object.keys(groups).find((group) => groups[group].length > 0);
}

it('counts an available item as unseen at first', () => {
  expect(findGroup(EMPTY_PROGRESS, [])).toBe('unseen');
});

it('counts an item that is marked seen as present', () => {
  expect(findGroup(buildProgressAfter([]), [])).toBe('present');
});

it('counts an item as unseen once its mark is removed', () => {
  expect(findGroup(markItemUnseen(buildProgressAfter([]), item.id), [])).toBe('unseen');
});

it('counts an item lent after its mark as loaned', () => {
  expect(findGroup(buildProgressAfter([]), [checkout])).toBe('loaned');
});

it('counts an item lent and returned after its mark as unseen', () => {
  expect(findGroup(buildProgressAfter([]), [checkout, checkIn])).toBe('unseen');
});

it('keeps a mark when the later checkout is undone', () => {
  const undo = { ...checkIn, revertsId: checkout.id };

  expect(findGroup(buildProgressAfter([]), [checkout, undo])).toBe('present');
});

it('keeps a mark made while the item was being checked in', () => {
  expect(findGroup(buildProgressAfter([checkout]), [checkout, checkIn])).toBe('present');
});

it('does not count a retired item as unseen', () => {
  const retiredItem = buildItem({ state: 'retired' });

  const groups = groupGearCheckItems(EMPTY_PROGRESS, buildEventView({ items: [retiredItem] }));

  expect(groups).toEqual({ unseen: [], loaned: [], present: [], retired: [retiredItem] });
});

it('keeps the time of the first mark', () => {
  const progress = markItemSeen(buildProgressAfter([]), buildViewAfter([]), item.id, new Date());

  expect(progress.startedAt).toBe(NOW.toISOString());
});

it('rejects stored progress of another shape', () => {
  expect(() => parseProgress('{"seenItems":[]}')).toThrow();
});
