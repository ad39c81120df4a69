import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';

export type GetRandomBytes = (count: number) => Uint8Array;

export function generateId(getRandomBytes: GetRandomBytes): string {
  return uuidV4({ random: getRandomBytes(16) });
}

/** Two devices that add the same label to an event derive the same id. */
export function deriveItemId(eventId: string, labelCode: string): string {
  return uuidV5(labelCode, eventId);
}
