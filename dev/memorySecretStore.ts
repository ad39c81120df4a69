import type { SecretStore } from '@/platform/secrets/types';

export interface MemorySecretStore extends SecretStore {
  /** Notifies the subscribers of `key`, as a change by another browser tab does. */
  notifySubscribers(key: string): void;
}

export function createMemorySecretStore(): MemorySecretStore {
  const values = new Map<string, string>();
  const keysByListener = new Map<() => void, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    subscribe(key, listener) {
      keysByListener.set(listener, key);
      return () => void keysByListener.delete(listener);
    },
    notifySubscribers(changedKey) {
      keysByListener.forEach((key, listener) => {
        if (key === changedKey) listener();
      });
    },
  };
}
