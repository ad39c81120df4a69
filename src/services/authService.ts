import type {
  AppleSignInRequest,
  AuthSession,
  Credentials,
  ResetConfirmRequest,
} from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { hasFields, hasStatus, isNoContent } from './responseValidators';

const isAuthSession = hasFields('token', 'user');

export function signUp(client: ApiClient, data: Credentials): Promise<AuthSession> {
  return sendRequest(client, { method: 'post', url: '/auth/signup', data }, isAuthSession);
}

export function logIn(client: ApiClient, data: Credentials): Promise<AuthSession> {
  return sendRequest(client, { method: 'post', url: '/auth/login', data }, isAuthSession);
}

export function logInWithApple(client: ApiClient, data: AppleSignInRequest): Promise<AuthSession> {
  return sendRequest(client, { method: 'post', url: '/auth/apple', data }, isAuthSession);
}

export async function requestPasswordReset(client: ApiClient, email: string): Promise<void> {
  await sendRequest(
    client,
    { method: 'post', url: '/auth/reset', data: { email } },
    hasStatus(202),
  );
}

export function confirmPasswordReset(
  client: ApiClient,
  data: ResetConfirmRequest,
): Promise<AuthSession> {
  return sendRequest(client, { method: 'post', url: '/auth/reset/confirm', data }, isAuthSession);
}

export async function logOut(client: ApiClient): Promise<void> {
  await sendRequest(client, { method: 'post', url: '/auth/logout' }, isNoContent);
}
