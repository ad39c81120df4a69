import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { SWRConfig } from 'swr';

import { SyncClient } from '@/sync/syncClient';

import { useDependencies } from './DependenciesContext';
import { useAuthenticatedSession, useSession } from './SessionContext';

const SyncContext = createContext<SyncClient | null>(null);

function SessionSyncProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useDependencies();
  const { user, token, api } = useAuthenticatedSession();
  const { endSession } = useSession();
  const [client] = useState(
    () =>
      new SyncClient({
        ...dependencies,
        userId: user.id,
        token,
        api,
        onSignedOutElsewhere: () => void endSession(),
      }),
  );
  const [swrConfig] = useState(() => ({
    provider: () => new Map(),
    initFocus: dependencies.connectivity.onForeground,
    initReconnect: (revalidate: () => void) =>
      dependencies.connectivity.onOnlineChange((isOnline) => isOnline && revalidate()),
  }));

  useEffect(() => {
    client.start();
    return () => client.stop();
  }, [client]);

  return (
    <SyncContext value={client}>
      <SWRConfig value={swrConfig}>{children}</SWRConfig>
    </SyncContext>
  );
}

/** Gives each session a sync client and an SWR cache of its own. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { token } = useAuthenticatedSession();
  return <SessionSyncProvider key={token}>{children}</SessionSyncProvider>;
}

export function useSyncClient(): SyncClient {
  const client = useContext(SyncContext);
  if (!client) throw new Error('useSyncClient requires a SyncProvider.');
  return client;
}
