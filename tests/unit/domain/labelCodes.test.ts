import { deriveItemId } from '@/domain/ids';
import {
  formatLabelPayload,
  generateLabelCode,
  parseLabelPayload,
  parseTypedLabelCode,
} from '@/domain/labelCodes';
import { buildId, EVENT_ID } from '@tests/support/factories';

it('generates eight characters without 0, O, 1 or I from any bytes', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    generateLabelCode((count) => new Uint8Array(count).fill(byte)),
  );

  expect(codes.filter((code) => !/^[2-9A-HJ-NP-Z]{8}$/.test(code))).toEqual([]);
});

it('reads the code back from its payload', () => {
  expect(parseLabelPayload(formatLabelPayload('K7MQ2XPA'))).toBe('K7MQ2XPA');
});

it.each(['hello', 'K7MQ2XPA', 'GEAR:K7MQ2XP', 'GEAR:K7MQ2XP0', 'gear:k7mq2xpa', 'GEAR:K7MQ2XPA\n'])(
  'rejects the payload %j',
  (payload) => {
    expect(parseLabelPayload(payload)).toBeNull();
  },
);

it.each(['k7mq2xpa', ' K7MQ 2XPA ', 'k7mq-2xpa', 'gear:K7MQ2XPA', 'Ｋ７ＭＱ２ＸＰＡ'])(
  'accepts the typed code %j',
  (text) => {
    expect(parseTypedLabelCode(text)).toBe('K7MQ2XPA');
  },
);

it('rejects a typed code with a character outside the alphabet', () => {
  expect(parseTypedLabelCode('K7MQ2XPO')).toBeNull();
});

it('derives the same item id from the same event and code', () => {
  expect(deriveItemId(EVENT_ID, 'K7MQ2XPA')).toBe(deriveItemId(EVENT_ID, 'K7MQ2XPA'));
});

it('derives another item id for the same code in another event', () => {
  expect(deriveItemId(EVENT_ID, 'K7MQ2XPA')).not.toBe(deriveItemId(buildId(), 'K7MQ2XPA'));
});
