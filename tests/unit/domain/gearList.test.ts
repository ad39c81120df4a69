import { filterItems, getItemSearchText, sortItems, toggleSort } from '@/domain/gearList';
import { buildAttendee, buildEventView, buildItem } from '@tests/support/factories';

const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });
const body = buildItem({
  name: 'Body',
  makeModel: 'Canon R6',
  serial: '004217',
  labelCode: 'P4WN8CZT',
  holderId: lee.id,
});
const view = buildEventView({
  attendees: [dana, lee],
  items: [
    body,
    buildItem({ name: 'Flash', labelCode: 'X2LF7GUA', state: 'retired' }),
    buildItem({ name: 'Lens', labelCode: '7KQ2M9XD' }),
    buildItem({ name: 'Tripod', labelCode: 'H6RB3VJE', holderId: dana.id }),
  ],
});

function getNames(items) {
  return items.map((item) => item.name);
}

describe('filterItems', () => {
  it.each([
    ['all', ['Body', 'Flash', 'Lens', 'Tripod']],
    ['on_loan', ['Body', 'Tripod']],
    ['available', ['Lens']],
    ['retired', ['Flash']],
  ])('keeps the items of the %s filter', (filter, expectedNames) => {
    expect(getNames(filterItems(view.items, filter))).toEqual(expectedNames);
  });
});

describe('getItemSearchText', () => {
  it('covers the name, model, label code, serial number and holder', () => {
    expect(getItemSearchText(view, body)).toBe('Body Canon R6 P4WN8CZT 004217 Lee');
  });
});

describe('sortItems', () => {
  it.each([
    ['name', 'descending', ['Tripod', 'Lens', 'Flash', 'Body']],
    ['labelCode', 'ascending', ['Lens', 'Tripod', 'Body', 'Flash']],
  ])('sorts by %s in %s order', (column, direction, expectedNames) => {
    expect(getNames(sortItems(view, view.items, { column, direction }))).toEqual(expectedNames);
  });

  it('sorts by status with loans first, ordered by holder', () => {
    const sortedItems = sortItems(view, view.items, { column: 'status', direction: 'ascending' });

    expect(getNames(sortedItems)).toEqual(['Tripod', 'Body', 'Lens', 'Flash']);
  });
});

describe('toggleSort', () => {
  const sortByName = { column: 'name', direction: 'ascending' };

  it('reverses the current column', () => {
    expect(toggleSort(sortByName, 'name')).toEqual({ column: 'name', direction: 'descending' });
  });

  it('starts another column in ascending order', () => {
    expect(toggleSort(sortByName, 'status')).toEqual({ column: 'status', direction: 'ascending' });
  });
});
