import type {
  AppleSignInRequest,
  AuthSession,
  Credentials,
  ResetConfirmRequest,
} from '@/types/models';

import { type ApiClient, CACHE_CLEARING_CONFIG, sendRequest } from './apiClient';
import { hasFields, hasStatus, isNoContent } from './responseValidators';

const isAuthSession = hasFields('token', 'user');

export function signUp(api: ApiClient, data: Credentials): Promise<AuthSession> {
  return sendRequest(api, { method: 'post', url: '/auth/signup', data }, isAuthSession);
}

export function logIn(api: ApiClient, data: Credentials): Promise<AuthSession> {
  return sendRequest(api, { method: 'post', url: '/auth/login', data }, isAuthSession);
}

export function logInWithApple(api: ApiClient, data: AppleSignInRequest): Promise<AuthSession> {
  return sendRequest(api, { method: 'post', url: '/auth/apple', data }, isAuthSession);
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await sendRequest(api, { method: 'post', url: '/auth/reset', data: { email } }, hasStatus(202));
}

export function confirmPasswordReset(
  api: ApiClient,
  data: ResetConfirmRequest,
): Promise<AuthSession> {
  return sendRequest(api, { method: 'post', url: '/auth/reset/confirm', data }, isAuthSession);
}

export async function logOut(api: ApiClient): Promise<void> {
  await sendRequest(
    api,
    { method: 'post', url: '/auth/logout', ...CACHE_CLEARING_CONFIG },
    isNoContent,
  );
}
