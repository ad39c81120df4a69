import type { SecretStore } from './types';

/** Browsers have no keychain. localStorage is private to the origin and notifies its other tabs. */
export const secretStore: SecretStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  subscribe(key, listener) {
    const handleStorageEvent = (event: StorageEvent): void => {
      // `event.key` is null when the whole storage was cleared.
      if (event.key === key || event.key === null) listener();
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
