import { generateId, type GetRandomBytes } from '@/domain/ids';
import type { KeyValueStorage } from '@/platform/storage/types';

import { DEVICE_ID_KEY } from './storageKeys';

/** Returns the id of this installation, creating it on first use. */
export async function loadDeviceId(
  storage: KeyValueStorage,
  getRandomBytes: GetRandomBytes,
): Promise<string> {
  const newId = generateId(getRandomBytes);
  try {
    const storedId = await storage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    await storage.setItem(DEVICE_ID_KEY, newId);
  } catch {
    // The id only labels entries, so full storage must not fail a handover here.
  }
  return newId;
}
