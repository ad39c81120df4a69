import { addYears } from 'date-fns/addYears';

import { SESSION_KEY } from '@/platform/secrets/storedSession';
import { updateEntitlement } from '@/services/accountService';
import { signUpAccount } from '@tests/support/accounts';

import { API_URL } from './environment';

/** Copies an entitlement to the account, as the phone does after a purchase. */
export function grantSubscription(client) {
  const expiresAt = addYears(Date.now(), 1).toISOString();
  return updateEntitlement(client, { active: true, plan: 'annual', expiresAt });
}

export async function createAccount({ apiUrl = API_URL, isSubscribed = true } = {}) {
  const { api: client, credentials, token, user } = await signUpAccount(apiUrl);
  if (isSubscribed) await grantSubscription(client);
  return { credentials, session: { token, user }, client };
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
