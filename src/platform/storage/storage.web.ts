import { createStore, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStorage } from './types';

const store = createStore('kitroll', 'keyValues');

let persistenceRequest: Promise<boolean> | undefined;

export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,

  async getItems(keys) {
    const values = await getMany<string | undefined>([...keys], store);
    return values.map((value) => value ?? null);
  },

  setItem(key, value) {
    // Without this grant the browser may evict the write queue when the disk runs low.
    persistenceRequest ??= navigator.storage.persist();
    return set(key, value, store);
  },

  removeItems: (keys) => delMany([...keys], store),

  async listKeys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (values) => promisifyRequest(values.getAllKeys(range)));
    return keys.map(String);
  },
};
