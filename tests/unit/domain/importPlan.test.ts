import { planImport } from '@/domain/importPlan';
import { buildAttendee, buildEventView, buildItem } from '@tests/support/factories';
import { buildAttendeePreview, buildItemPreview } from '@tests/support/importPreviews';

function planAttendee(row, existing) {
  const view = buildEventView({ attendees: [buildAttendee(existing)] });
  return planImport(buildAttendeePreview([row]), view, [])[0];
}

function getItemAdditions(rows, { items = [], inventory = [] } = {}) {
  const view = buildEventView({ items: items.map((fields) => buildItem(fields)) });
  const ownedItems = [...view.items, ...inventory.map((fields) => buildItem(fields))];
  return planImport(buildItemPreview(rows), view, ownedItems).flatMap((row) => row.additions);
}

describe('an attendee import', () => {
  it.each(['', 'ZOE@example.com', 'zoe@example.com, 0161 496 0000'])(
    'leaves out a present person whose imported contact is %j',
    (contact) => {
      const row = planAttendee(
        { name: 'zoe', contact },
        { name: 'Zoë', contact: 'zoe@example.com' },
      );

      expect(row.additions).toEqual([]);
    },
  );

  it('adds and marks a duplicate name with another contact', () => {
    const attendee = { name: 'Sam', contact: 'sam@example.com' };

    const row = planAttendee(attendee, { name: 'Sam', contact: 'other.sam@example.com' });

    expect(row).toMatchObject({ additions: [attendee], hasDuplicateName: true });
  });
});

describe('a gear import', () => {
  it.each([
    ['label code', { labelCode: '7KQ2M9XD' }],
    ['model and serial number', { makeModel: 'Nikon Z8', serial: '301' }],
  ])('recognises a renamed item by its %s', (_, identity) => {
    const items = [{ name: 'New name', ...identity }];

    expect(getItemAdditions([{ name: 'Old name', ...identity }], { items })).toEqual([]);
  });

  it.each([
    ['serial number', { serial: '301' }, { serial: '302' }],
    ['label code', { labelCode: '7KQ2M9XD' }, { labelCode: 'H6RB3VJE' }],
  ])('adds an item that differs from one of the same name in its %s', (_, stored, imported) => {
    const items = [{ name: 'Z8', ...stored }];

    expect(getItemAdditions([{ name: 'Z8', ...imported }], { items })).toMatchObject([imported]);
  });

  it('marks an item that matches earlier gear by name alone', () => {
    const preview = buildItemPreview([{ name: 'Body A' }]);

    const [row] = planImport(preview, buildEventView({}), [buildItem({ name: 'Body A' })]);

    expect(row.resemblesEarlierGear).toBe(true);
  });

  it('adds only the identical items that the event lacks', () => {
    const torch = { name: 'Torch' };

    expect(getItemAdditions([torch, torch, torch], { items: [torch] })).toHaveLength(2);
  });

  it('expands a quantity into numbered copies', () => {
    expect(getItemAdditions([{ name: 'Torch', serial: '7', quantity: 2 }])).toMatchObject([
      { name: 'Torch 1', serial: '7' },
      { name: 'Torch 2', serial: '' },
    ]);
  });

  it('adds only the numbered copies that the event lacks', () => {
    const items = [{ name: 'Torch 1' }];

    const additions = getItemAdditions([{ name: 'Torch', quantity: 2 }], { items });

    expect(additions).toMatchObject([{ name: 'Torch 2' }]);
  });

  it('keeps the label and photo of the same gear in another event', () => {
    const label = { labelCode: '7KQ2M9XD', photoId: 'photo-1' };
    const inventory = [{ name: 'Z8', serial: '301', ...label }];

    const additions = getItemAdditions([{ name: 'Z8', serial: '301' }], { inventory });

    expect(additions).toMatchObject([{ ...label, reusesLabel: true }]);
  });

  it('takes no label from gear that only shares a name', () => {
    const [addition] = getItemAdditions([{ name: 'Torch' }], { inventory: [{ name: 'Torch' }] });

    expect(addition.labelCode).toBeUndefined();
  });
});
