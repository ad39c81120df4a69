import { createRepeatScanFilter } from '@/domain/scanning/repeatScanFilter';

let nowMs;
let filter;

beforeEach(() => {
  nowMs = 0;
  filter = createRepeatScanFilter(() => nowMs);
});

function scanAt(timeMs, payload = 'A') {
  nowMs = timeMs;
  return filter.acceptScan(payload);
}

function setPausedAt(timeMs, isPaused) {
  nowMs = timeMs;
  filter.setPaused(isPaused);
}

it('ignores the same code within 2 seconds', () => {
  expect([scanAt(0), scanAt(1999)]).toEqual([true, false]);
});

it('accepts the same code after 2 seconds', () => {
  expect([scanAt(0), scanAt(2000)]).toEqual([true, true]);
});

it('accepts a code that stays in view only once', () => {
  expect([scanAt(0), scanAt(1500), scanAt(3000), scanAt(4500)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('accepts two alternating codes once each', () => {
  const results = [scanAt(0, 'A'), scanAt(10, 'B'), scanAt(20, 'A'), scanAt(30, 'B')];

  expect(results).toEqual([true, true, false, false]);
});

it('does not let a code expire during a pause', () => {
  scanAt(0);
  setPausedAt(0, true);
  setPausedAt(60_000, false);

  expect(scanAt(61_000)).toBe(false);
});

it('accepts a code that had expired before the pause', () => {
  scanAt(0);
  setPausedAt(5000, true);
  setPausedAt(6000, false);

  expect(scanAt(6000)).toBe(true);
});

it('lets a code expire between pauses that are less than 2 seconds apart', () => {
  scanAt(0);
  setPausedAt(1500, true);
  setPausedAt(5000, false);
  setPausedAt(6500, true);
  setPausedAt(9000, false);

  expect(scanAt(9000)).toBe(true);
});

it('defers a code that first appears during a pause', () => {
  setPausedAt(0, true);
  const resultWhilePaused = scanAt(100);
  setPausedAt(200, false);

  expect([resultWhilePaused, scanAt(300)]).toEqual([false, true]);
});
