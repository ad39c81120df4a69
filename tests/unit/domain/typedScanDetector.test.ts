import { createTypedScanDetector, parseTypedPayload } from '@/domain/scanning/typedScanDetector';

const PAYLOAD = 'GEAR:7KQ2M9XD';

function detectPayloads(keys, { intervalMs = 10, isInTextField = false } = {}) {
  const detectPayload = createTypedScanDetector();
  return keys
    .map((key, index) => detectPayload({ key, timeMs: index * intervalMs, isInTextField }))
    .filter((payload) => payload !== null);
}

it.each(['Enter', 'Tab'])('detects a payload that ends with %s', (terminator) => {
  expect(detectPayloads([...PAYLOAD, terminator])).toEqual([PAYLOAD]);
});

it('skips the Shift keystrokes between characters', () => {
  const keys = [...PAYLOAD].flatMap((character) => ['Shift', character]);

  expect(detectPayloads([...keys, 'Enter'])).toEqual([PAYLOAD]);
});

it('separates a payload from a search typed just before it', () => {
  expect(detectPayloads([...`lens${PAYLOAD}`, 'Enter'], { isInTextField: true })).toEqual([
    PAYLOAD,
  ]);
});

it('leaves other text in a text field to the user', () => {
  expect(detectPayloads([...'tripod', 'Enter'], { isInTextField: true })).toEqual([]);
});

it('detects another barcode outside a text field', () => {
  expect(detectPayloads([...'4549292037692', 'Enter'])).toEqual(['4549292037692']);
});

it('leaves keyboard navigation alone', () => {
  expect(detectPayloads(['Tab', ' ', ' ', ' ', ' ', 'Tab', 'Enter'])).toEqual([]);
});

it('detects a payload whose keystrokes stall', () => {
  expect(detectPayloads([...PAYLOAD, 'Enter'], { intervalMs: 2000 })).toEqual([PAYLOAD]);
});

it('ignores other keys that are typed slowly', () => {
  expect(detectPayloads([...'hello', 'Enter'], { intervalMs: 600 })).toEqual([]);
});

it('reads a payload typed with Caps Lock on', () => {
  expect(parseTypedPayload('gear:7kq2m9xd')).toBe('7KQ2M9XD');
});
