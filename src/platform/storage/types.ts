/** Durable string storage. `setItem` is atomic, and rejects when the storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`, with null for a missing key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
