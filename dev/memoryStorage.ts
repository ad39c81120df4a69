import type { KeyValueStorage } from '@/platform/storage/types';

interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** The total length of all values. */
  getSize(): number;
  /** Rejects any `setItem` that would grow the size past `capacity`. Zero makes it full. */
  setCapacity(capacity: number): void;
  /** Rejects every call while `isFailing` is true. */
  setFailing(isFailing: boolean): void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const faults = { capacity: Infinity, isFailing: false };

  function getSize(): number {
    return [...values.values()].reduce((size, value) => size + value.length, 0);
  }

  function assertAvailable(): void {
    if (faults.isFailing) throw new Error('Storage is unavailable');
  }

  return {
    values,
    getSize,
    setCapacity(capacity) {
      faults.capacity = capacity;
    },
    setFailing(isFailing) {
      faults.isFailing = isFailing;
    },
    async getItem(key) {
      assertAvailable();
      return values.get(key) ?? null;
    },
    async getItems(keys) {
      assertAvailable();
      return keys.map((key) => values.get(key) ?? null);
    },
    async setItem(key, value) {
      assertAvailable();
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (growth > 0 && faults.capacity < Infinity && getSize() + growth > faults.capacity) {
        throw new Error(`Writing key=${key} exceeds capacity=${faults.capacity}`);
      }
      values.set(key, value);
    },
    async removeItems(keys) {
      assertAvailable();
      keys.forEach((key) => values.delete(key));
    },
    async listKeys(prefix) {
      assertAvailable();
      return [...values.keys()].filter((key) => key.startsWith(prefix));
    },
  };
}
