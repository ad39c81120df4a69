import type { User } from '@/types/models';

import type { SecretStore } from './types';

export const SESSION_KEY = 'kitroll.session';

export interface StoredSession {
  /** Null once the server has refused it. `user` stays, to offer the same account at sign-in. */
  token: string | null;
  user: User;
}

export async function readStoredSession(secretStore: SecretStore): Promise<StoredSession | null> {
  const json = await secretStore.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secretStore: SecretStore,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? secretStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secretStore.removeItem(SESSION_KEY);
}
