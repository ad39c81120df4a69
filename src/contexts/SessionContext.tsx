import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { type ApiClient, createApiClient } from '@/services/apiClient';
import type { AuthSession, User } from '@/types/models';

import { useDependencies } from './DependenciesContext';
import { createSessionStore } from './sessionStore';

interface SessionContextValue {
  session: AuthSession | null;
  /** The user whose session the server ended. Their cache and queue are still on the device. */
  expiredUser: User | null;
  /** True when the user has just signed in, and false when the session was read from storage. */
  isNewSignIn: boolean;
  /** Sends the session's token when there is one. */
  api: ApiClient;
  startSession(session: AuthSession): Promise<void>;
  expireSession(): void;
  endSession(): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, httpAdapter, secretStore, crashReporter } = useDependencies();
  const [store] = useState(() => createSessionStore(secretStore, crashReporter.reportError));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  useEffect(() => store.connect(), [store]);

  const value = useMemo((): SessionContextValue | null => {
    if (!state) return null;
    const { stored, isNewSignIn } = state;
    const session = stored?.token ? { token: stored.token, user: stored.user } : null;
    const expireSession = (): void => {
      if (session) store.expireToken(session.token);
    };
    return {
      session,
      expiredUser: stored && !session ? stored.user : null,
      isNewSignIn,
      api: createApiClient({
        baseUrl: apiUrl,
        adapter: httpAdapter,
        token: session?.token,
        onUnauthorized: expireSession,
      }),
      startSession: store.startSession,
      expireSession,
      endSession: store.endSession,
    };
  }, [state, store, apiUrl, httpAdapter]);

  return value && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession requires a SessionProvider.');
  return value;
}

export function useAuthenticatedSession(): AuthSession & { api: ApiClient } {
  const { session, api } = useSession();
  if (!session) throw new Error('useAuthenticatedSession requires a signed-in user.');
  return { ...session, api };
}
