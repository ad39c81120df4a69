import type { SecretStore } from '@/platform/secrets/types';

export function createMemorySecretStore(): SecretStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    subscribe: () => () => undefined,
  };
}
