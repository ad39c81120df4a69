import { dismissToast } from '@/platform/feedback';
import {
  readStoredSession,
  SESSION_KEY,
  type StoredSession,
  writeStoredSession,
} from '@/platform/secrets/storedSession';
import type { SecretStore } from '@/platform/secrets/types';
import type { AuthSession } from '@/types/models';
import { createEmitter } from '@/utils/emitter';

interface SessionState {
  stored: StoredSession | null;
  isNewSignIn: boolean;
}

interface SessionStore {
  /** Undefined until the secret store has been read. */
  getState(): SessionState | undefined;
  subscribe(listener: () => void): () => void;
  /** Reads the secret store and follows other tabs' changes, until the result is called. */
  connect(): () => void;
  startSession(session: AuthSession): Promise<void>;
  /** Does nothing unless `token` is current, because a 401 can arrive after the next sign-in. */
  expireToken(token: string): void;
  endSession(): Promise<void>;
}

export function createSessionStore(
  secretStore: SecretStore,
  reportError: (error: unknown) => void,
): SessionStore {
  const changes = createEmitter();
  let state: SessionState | undefined;

  function setState(stored: StoredSession | null, isNewSignIn = false): void {
    // A toast names the user's records, and its action needs their session.
    if (stored?.token !== state?.stored?.token) dismissToast();
    state = { stored, isNewSignIn };
    changes.emit();
  }

  function loadState(): void {
    readStoredSession(secretStore).then(setState, (error: unknown) => {
      reportError(error);
      setState(null);
    });
  }

  async function storeExpiry(token: string): Promise<void> {
    // Another tab may have signed out or in since, and its change must stand.
    const stored = await readStoredSession(secretStore);
    if (stored?.token === token) await writeStoredSession(secretStore, { ...stored, token: null });
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    connect() {
      loadState();
      return secretStore.subscribe(SESSION_KEY, loadState);
    },
    async startSession(session) {
      await writeStoredSession(secretStore, session);
      setState(session, true);
    },
    expireToken(token) {
      if (state?.stored?.token !== token) return;
      setState({ ...state.stored, token: null });
      storeExpiry(token).catch(reportError);
    },
    async endSession() {
      await writeStoredSession(secretStore, null);
      setState(null);
    },
  };
}
