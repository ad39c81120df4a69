import { addYears } from 'date-fns/addYears';
import { randomUUID } from 'node:crypto';

import { SESSION_KEY } from '@/platform/secrets/storedSession';
import { updateEntitlement } from '@/services/accountService';
import { createApiClient } from '@/services/apiClient';
import { signUp } from '@/services/authService';

import { API_URL } from './environment';

export function buildCredentials() {
  return { email: `alex.${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse' };
}

/** Copies an entitlement to the account, as the phone does after a purchase. */
export function grantSubscription(client) {
  const expiresAt = addYears(Date.now(), 1).toISOString();
  return updateEntitlement(client, { active: true, plan: 'annual', expiresAt });
}

export async function createAccount({ apiUrl = API_URL, isSubscribed = true } = {}) {
  const credentials = buildCredentials();
  const session = await signUp(createApiClient({ baseUrl: apiUrl }), credentials);
  const client = createApiClient({ baseUrl: apiUrl, token: session.token });
  if (isSubscribed) await grantSubscription(client);
  return { credentials, session, client };
}

/** Signs a browser profile in before its first page loads. A later sign-out is not reverted. */
export function storeSession(context, session) {
  return context.addInitScript(
    ([key, json]) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem('test.seeded')) return;
      localStorage.setItem('test.seeded', 'true');
      localStorage.setItem(key, json);
    },
    [SESSION_KEY, JSON.stringify(session)],
  );
}
