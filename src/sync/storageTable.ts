import type { KeyValueStorage } from '@/platform/storage/types';

/** Raising it makes devices pull their cache again. */
export const CACHE_FORMAT_VERSION = 1;

/** JSON values under one key prefix. A value of another format version reads as missing. */
export class StorageTable<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly formatVersion: number,
  ) {}

  async listIds(): Promise<string[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  async get(id: string): Promise<Value | undefined> {
    return this.parseValue(await this.storage.getItem(this.keyPrefix + id));
  }

  /** Omits missing and unreadable values. */
  async getMany(ids: readonly string[]): Promise<Value[]> {
    if (ids.length === 0) return [];
    const texts = await this.storage.getItems(ids.map((id) => this.keyPrefix + id));
    return texts.map((text) => this.parseValue(text)).filter((value) => value !== undefined);
  }

  async getAll(): Promise<Value[]> {
    return this.getMany(await this.listIds());
  }

  set(id: string, value: Value): Promise<void> {
    const text = JSON.stringify({ formatVersion: this.formatVersion, value });
    return this.storage.setItem(this.keyPrefix + id, text);
  }

  async remove(ids: readonly string[]): Promise<void> {
    if (ids.length > 0) await this.storage.removeItems(ids.map((id) => this.keyPrefix + id));
  }

  async clear(): Promise<void> {
    await this.remove(await this.listIds());
  }

  private parseValue(text: string | null): Value | undefined {
    if (text === null) return undefined;
    try {
      const { formatVersion, value } = JSON.parse(text);
      return formatVersion === this.formatVersion ? value : undefined;
    } catch {
      return undefined;
    }
  }
}
