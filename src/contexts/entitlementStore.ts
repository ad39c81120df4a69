import { NO_ENTITLEMENT } from '@/domain/entitlement';
import type { Billing } from '@/platform/billing/types';
import type { KeyValueStorage } from '@/platform/storage/types';
import { updateEntitlement } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { getUserKeyPrefix } from '@/sync/storageKeys';
import type { Entitlement } from '@/types/models';
import { createEmitter } from '@/utils/emitter';

const FIRST_CHECK_TIMEOUT_MS = 3000;

interface CachedEntitlement extends Entitlement {
  checkedAt: string;
}

interface EntitlementStoreOptions {
  userId: string;
  api: ApiClient;
  billing: Billing;
  storage: KeyValueStorage;
}

interface EntitlementStore {
  /** Undefined until `connect` has found a value. */
  getEntitlement(): Entitlement | undefined;
  subscribe(listener: () => void): () => void;
  /**
   * Publishes the cached entitlement and rechecks it. Without a cache, or with `prefersFresh`, it
   * first waits briefly for the check. Returns the function that stops all writes to the cache.
   */
  connect(options: { prefersFresh: boolean }): () => void;
  /** Asks `billing` again. The current value stands if the store is unreachable. */
  refreshEntitlement(): Promise<void>;
  /** Publishes and caches an answer of `billing`, and copies it to the account. */
  saveEntitlement(entitlement: Entitlement): void;
}

export function getEntitlementKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}entitlement`;
}

export function createEntitlementStore({
  userId,
  api,
  billing,
  storage,
}: EntitlementStoreOptions): EntitlementStore {
  const cacheKey = getEntitlementKey(userId);
  const changes = createEmitter();
  let current: Entitlement | undefined;
  let isConnected = false;

  function publishEntitlement(entitlement: Entitlement): void {
    current = entitlement;
    changes.emit();
  }

  function saveEntitlement(entitlement: Entitlement): void {
    // An answer that arrives after sign-out must not recreate the user's cache.
    if (!isConnected) return;
    publishEntitlement(entitlement);
    const cached: CachedEntitlement = { ...entitlement, checkedAt: new Date().toISOString() };
    const isFromStore = billing.canPurchase && entitlement.plan !== null;
    // The next check repeats both writes, so a failure needs no handling.
    void Promise.allSettled([
      storage.setItem(cacheKey, JSON.stringify(cached)),
      isFromStore && updateEntitlement(api, entitlement),
    ]);
  }

  function refreshEntitlement(): Promise<void> {
    return billing.getEntitlement().then(saveEntitlement, () => undefined);
  }

  async function loadEntitlement(prefersFresh: boolean): Promise<void> {
    // The splash screen waits for a value, so an unreadable cache counts as an empty one.
    const cached: CachedEntitlement | null = await storage
      .getItem(cacheKey)
      .then((json) => (json === null ? null : JSON.parse(json)))
      .catch(() => null);
    const publishFallback = (): void => publishEntitlement(current ?? cached ?? NO_ENTITLEMENT);
    if (cached && !prefersFresh) publishFallback();
    const timeoutId = setTimeout(publishFallback, FIRST_CHECK_TIMEOUT_MS);
    await refreshEntitlement();
    clearTimeout(timeoutId);
    publishFallback();
  }

  return {
    getEntitlement: () => current,
    subscribe: changes.subscribe,
    connect({ prefersFresh }) {
      isConnected = true;
      void loadEntitlement(prefersFresh);
      return () => {
        isConnected = false;
      };
    },
    refreshEntitlement,
    saveEntitlement,
  };
}
