import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import type { Billing } from '@/platform/billing/types';
import type { Entitlement } from '@/types/models';

import { useDependencies } from './DependenciesContext';
import { createEntitlementStore } from './entitlementStore';
import { useAuthenticatedSession, useSession } from './SessionContext';

interface EntitlementContextValue {
  /** The store's last answer. Evaluate it with `canLend` or `getEntitlementStatus`. */
  entitlement: Entitlement;
  billing: Billing;
  /** Records the result of a purchase or a restore. */
  saveEntitlement(entitlement: Entitlement): void;
}

const EntitlementContext = createContext<EntitlementContextValue | null>(null);

/** Requires a signed-in user. Renders nothing until the entitlement is known. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { createBilling, storage, connectivity } = useDependencies();
  const { isNewSignIn } = useSession();
  const { user, api } = useAuthenticatedSession();
  const billing = useMemo(() => createBilling(api), [createBilling, api]);
  const store = useMemo(
    () => createEntitlementStore({ userId: user.id, api, billing, storage }),
    [user.id, api, billing, storage],
  );
  const entitlement = useSyncExternalStore(store.subscribe, store.getEntitlement);

  useEffect(() => store.connect({ prefersFresh: isNewSignIn }), [store, isNewSignIn]);
  useEffect(() => connectivity.onForeground(store.refreshEntitlement), [connectivity, store]);
  useEffect(
    () =>
      connectivity.onOnlineChange((isOnline) => {
        if (isOnline) void store.refreshEntitlement();
      }),
    [connectivity, store],
  );

  const value = useMemo(
    () => entitlement && { entitlement, billing, saveEntitlement: store.saveEntitlement },
    [entitlement, billing, store],
  );
  return value && <EntitlementContext value={value}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementContextValue {
  const value = useContext(EntitlementContext);
  if (!value) throw new Error('useEntitlement requires an EntitlementProvider.');
  return value;
}
