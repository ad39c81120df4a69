import { selectNewestPerLabel } from '@/domain/inventory';
import { buildItem } from '@tests/support/factories';

const spring = buildItem({ createdAt: '2026-04-10T08:00:00Z' });
const autumn = buildItem({ labelCode: spring.labelCode, createdAt: '2026-10-10T08:00:00Z' });

it('selects the most recently added item of a label', () => {
  expect(selectNewestPerLabel([spring, autumn])).toEqual([autumn]);
});

it('falls back to an earlier item when the newest is deleted', () => {
  expect(selectNewestPerLabel([spring, { ...autumn, deletedAt: autumn.createdAt }])).toEqual([
    spring,
  ]);
});

it('keeps the first of two items that were added at the same time', () => {
  expect(selectNewestPerLabel([spring, { ...autumn, createdAt: spring.createdAt }])).toEqual([
    spring,
  ]);
});
