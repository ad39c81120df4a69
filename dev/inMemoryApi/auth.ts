import type {
  AppleSignInRequest,
  AuthSession,
  Credentials,
  ResetConfirmRequest,
} from '@/types/models';

import { createAccount, createSession, revokeAllSessions } from './accounts';
import { type Database, generateDigits, type StoredAccount } from './database';
import { Refusal } from './refusal';

const MAX_FAILED_LOGINS = 5;
const MAX_RESET_ATTEMPTS = 5;

interface AppleClaims {
  nonce: string;
  subject: string;
  email: string | null;
}

function findPasswordAccount(database: Database, email: string): StoredAccount | undefined {
  return [...database.accounts.values()].find(
    ({ user }) => user.authMethod === 'password' && user.email === email,
  );
}

export function signUp(database: Database, credentials: Credentials): AuthSession {
  if (findPasswordAccount(database, credentials.email)) throw new Refusal('email_taken');
  database.failedLoginCounts.delete(credentials.email);
  return createSession(database, createAccount(database, { ...credentials, appleSubject: null }));
}

export function logIn(database: Database, { email, password }: Credentials): AuthSession {
  const attemptCount = (database.failedLoginCounts.get(email) ?? 0) + 1;
  const account = findPasswordAccount(database, email);
  if (attemptCount > MAX_FAILED_LOGINS || account?.password !== password) {
    database.failedLoginCounts.set(email, attemptCount);
    throw new Refusal(attemptCount < MAX_FAILED_LOGINS ? 'invalid_credentials' : 'account_locked');
  }
  database.failedLoginCounts.delete(email);
  return createSession(database, account);
}

export function requestPasswordReset(database: Database, email: string): void {
  if (!findPasswordAccount(database, email)) return;
  database.resetCodes.set(email, { code: generateDigits(database, 6), attemptCount: 0 });
}

export function confirmPasswordReset(
  database: Database,
  { email, code, password }: ResetConfirmRequest,
): AuthSession {
  const account = findPasswordAccount(database, email);
  const reset = database.resetCodes.get(email);
  if (!account || !reset) throw new Refusal('invalid_reset_code');
  reset.attemptCount += 1;
  if (reset.code !== code || reset.attemptCount > MAX_RESET_ATTEMPTS) {
    throw new Refusal('invalid_reset_code');
  }
  account.password = password;
  database.resetCodes.delete(email);
  database.failedLoginCounts.delete(email);
  revokeAllSessions({ database, ownerId: account.user.id });
  return createSession(database, account);
}

/** Stands in for the development server's key issuer. The token is its claims, unsigned. */
export function issueAppleToken({
  nonce,
  subject,
  email,
}: AppleClaims): Omit<AppleSignInRequest, 'nonce'> {
  return { identityToken: [nonce, subject, email].join('|'), authorizationCode: 'unsigned' };
}

export function logInWithApple(database: Database, request: AppleSignInRequest): AuthSession {
  const [nonce, appleSubject, email] = request.identityToken.split('|');
  if (nonce !== request.nonce || !appleSubject) throw new Refusal('invalid_apple_token');
  const account =
    [...database.accounts.values()].find((stored) => stored.appleSubject === appleSubject) ??
    createAccount(database, { email: email || null, password: null, appleSubject });
  return createSession(database, account);
}
