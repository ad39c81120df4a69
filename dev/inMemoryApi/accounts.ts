import { NO_ENTITLEMENT } from '@/domain/entitlement';
import type { Account, AuthSession, Entitlement, User } from '@/types/models';

import {
  type Database,
  generateDigits,
  getOwnedEvents,
  getTimestamp,
  type OwnerScope,
  type StoredAccount,
} from './database';
import { Refusal } from './refusal';

type NewAccount = Pick<User, 'email'> & Pick<StoredAccount, 'password' | 'appleSubject'>;

export function createAccount(
  database: Database,
  { email, ...secrets }: NewAccount,
): StoredAccount {
  const account: StoredAccount = {
    ...secrets,
    user: {
      id: `00000000-0000-4000-8000-${generateDigits(database, 12)}`,
      email,
      authMethod: secrets.appleSubject ? 'apple' : 'password',
      createdAt: getTimestamp(),
    },
    entitlement: NO_ENTITLEMENT,
  };
  database.accounts.set(account.user.id, account);
  return account;
}

export function createSession(database: Database, { user }: StoredAccount): AuthSession {
  const token = `session-${generateDigits(database, 6)}`;
  database.userIdsByToken.set(token, user.id);
  return { token, user };
}

export function revokeSession(database: Database, token: string): void {
  database.userIdsByToken.delete(token);
  database.listeners.forEach((listener) => listener.onSessionRevoked(token));
}

export function revokeAllSessions({ database, ownerId }: OwnerScope): void {
  database.userIdsByToken.forEach((userId, token) => {
    if (userId === ownerId) revokeSession(database, token);
  });
}

function getStoredAccount({ database, ownerId }: OwnerScope): StoredAccount {
  const account = database.accounts.get(ownerId);
  if (!account) throw new Refusal('unauthorized');
  return account;
}

export function getAccount(scope: OwnerScope): Account {
  const { user, entitlement } = getStoredAccount(scope);
  return { ...user, entitlement };
}

function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt);
}

export function updateEntitlement(scope: OwnerScope, entitlement: Entitlement): Account {
  const account = getStoredAccount(scope);
  if (getExpiryMs(entitlement) >= getExpiryMs(account.entitlement))
    account.entitlement = entitlement;
  return getAccount(scope);
}

export function deleteAccount(scope: OwnerScope): void {
  getOwnedEvents(scope).forEach(({ event }) => scope.database.events.delete(event.id));
  scope.database.accounts.delete(scope.ownerId);
  revokeAllSessions(scope);
}
