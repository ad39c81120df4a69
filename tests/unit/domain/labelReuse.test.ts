import {
  buildReusedItem,
  findReuseWarnings,
  selectItemsOfEvent,
  selectReusableItems,
} from '@/domain/labelReuse';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildId,
  buildItem,
} from '@tests/support/factories';

const labelCode = '7KQ2M9XD';
const olderEvent = buildEvent({ id: buildId(), name: 'Winter Birds' });
const newerEvent = buildEvent({ id: buildId(), name: 'City Lights' });
const lee = buildAttendee({ eventId: olderEvent.id, name: 'Lee' });

/** One label in two events, of which only the older one's records are on the device. */
function findWarning({ olderFields = {}, newerFields = {} }) {
  const olderItem = buildItem({ eventId: olderEvent.id, labelCode, ...olderFields });
  const newerItem = buildItem({
    eventId: newerEvent.id,
    labelCode,
    createdAt: '2026-06-01T08:00:00.000Z',
    ...newerFields,
  });
  const olderView = buildEventView({ event: olderEvent, items: [olderItem], attendees: [lee] });
  return findReuseWarnings([newerItem], [olderEvent, newerEvent], [olderView]).get(labelCode);
}

describe('findReuseWarnings', () => {
  it('has no warning for an item that is available everywhere', () => {
    expect(findWarning({})).toBeUndefined();
  });

  it('warns of a loan in the newest event without that event’s records', () => {
    const warning = findWarning({ newerFields: { holderId: buildId() } });

    expect(warning).toEqual({ state: 'on_loan', eventName: 'City Lights', holderName: '' });
  });

  it('warns of a loan that is outstanding in an older event', () => {
    const warning = findWarning({ olderFields: { holderId: lee.id } });

    expect(warning).toEqual({ state: 'on_loan', eventName: 'Winter Birds', holderName: 'Lee' });
  });

  it('warns of a retirement in the newest event', () => {
    const warning = findWarning({ newerFields: { state: 'retired' } });

    expect(warning).toMatchObject({ state: 'retired', eventName: 'City Lights' });
  });

  it('ignores a retirement from before the item was added to a later event', () => {
    const olderFields = { state: 'retired', updatedAt: '2026-05-01T08:00:00.000Z' };

    expect(findWarning({ olderFields })).toBeUndefined();
  });

  it('warns of a retirement from after the item was added to a later event', () => {
    const olderFields = { state: 'retired', updatedAt: '2026-07-01T08:00:00.000Z' };

    expect(findWarning({ olderFields })).toMatchObject({ eventName: 'Winter Birds' });
  });

  it('prefers a loan to a retirement', () => {
    const olderFields = { state: 'retired', updatedAt: '2026-07-01T08:00:00.000Z' };

    const warning = findWarning({ olderFields, newerFields: { holderId: buildId() } });

    expect(warning.state).toBe('on_loan');
  });

  it('ignores a loan in the current event', () => {
    const inventory = [buildItem({ holderId: buildId() })];

    expect(findReuseWarnings(inventory, [olderEvent], []).size).toBe(0);
  });
});

describe('buildReusedItem', () => {
  it('keeps the details, label and photo, but not the loan', () => {
    const fields = {
      name: 'Body A',
      category: 'body',
      makeModel: 'R6',
      serial: '0042',
      notes: 'Strap',
      photoId: buildId(),
      labelCode,
    };

    const newItem = buildReusedItem(buildItem({ ...fields, holderId: lee.id }));

    expect(newItem).toEqual({ ...fields, reusesLabel: true });
  });
});

describe('selectReusableItems', () => {
  it('omits a label that the event already has', () => {
    const view = buildEventView({ items: [buildItem({ labelCode })] });
    const inventory = [buildItem({ eventId: newerEvent.id, labelCode })];

    expect(selectReusableItems(view, inventory)).toEqual([]);
  });

  it('sorts numbered names numerically', () => {
    const inventory = [buildItem({ name: 'Battery 10' }), buildItem({ name: 'Battery 2' })];

    const items = selectReusableItems(buildEventView(), inventory);

    expect(items.map((item) => item.name)).toEqual(['Battery 2', 'Battery 10']);
  });
});

describe('selectItemsOfEvent', () => {
  it('includes an item that a later event has used as well', () => {
    const olderItem = buildItem({ eventId: olderEvent.id, labelCode });
    const olderView = buildEventView({ event: olderEvent, items: [olderItem] });
    const reusedItem = buildItem({ eventId: newerEvent.id, labelCode });
    const inventory = [reusedItem, buildItem({ eventId: newerEvent.id })];

    expect(selectItemsOfEvent(inventory, olderEvent.id, olderView)).toEqual([reusedItem]);
  });
});
