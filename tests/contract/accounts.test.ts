import { deleteAccount, getAccount, updateEntitlement } from '@/services/accountService';
import {
  confirmPasswordReset,
  logIn,
  logInWithApple,
  logOut,
  requestPasswordReset,
  signUp,
} from '@/services/authService';
import { listEvents } from '@/services/eventService';
import { createFakeAppleAuthentication } from '@dev/fakeAppleAuthentication';
import { buildCredentials } from '@tests/support/accounts';

import { type Backend, BACKENDS, expectRefusal, expectUnauthorized } from './backends';
import { createEmptyEvent } from './requests';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  let backend: Backend;
  let anonymousApi;

  beforeAll(async () => {
    backend = await startBackend({ runsWorker: true });
    anonymousApi = backend.createClient();
  });
  afterAll(() => backend.stop());

  function failLogins(email: string, count: number) {
    const credentials = { email, password: 'wrong password' };
    return Promise.allSettled(
      Array.from({ length: count }, () => logIn(anonymousApi, credentials)),
    );
  }

  async function buildResetConfirmation(email: string) {
    await requestPasswordReset(anonymousApi, email);
    return { email, code: await backend.getResetCode(email), password: 'a new password' };
  }

  describe('sign-up and login', () => {
    it('logs in with the email in another letter case', async () => {
      const { user, credentials } = await backend.signUpAccount();

      const session = await logIn(anonymousApi, {
        ...credentials,
        email: credentials.email.toUpperCase(),
      });

      expect(session.user).toEqual(user);
    });

    it('refuses a second account with the same email', async () => {
      const { credentials } = await backend.signUpAccount();

      await expectRefusal(signUp(anonymousApi, credentials), 'email_taken');
    });

    it('names the field of a password that is too short', async () => {
      const request = signUp(anonymousApi, { ...buildCredentials(), password: 'short' });

      await expect(request).rejects.toMatchObject({
        problem: { code: 'validation_error', fields: { password: expect.any(String) } },
      });
    });

    it('refuses a wrong password', async () => {
      const { credentials } = await backend.signUpAccount();

      await expectRefusal(
        logIn(anonymousApi, { ...credentials, password: 'wrong' }),
        'invalid_credentials',
      );
    });

    it('refuses an unknown email like a wrong password', async () => {
      await expectRefusal(logIn(anonymousApi, buildCredentials()), 'invalid_credentials');
    });

    it('answers the fifth failed login with a lockout', async () => {
      const credentials = buildCredentials();
      await failLogins(credentials.email, 4);

      await expectRefusal(logIn(anonymousApi, credentials), 'account_locked');
    });

    it('refuses the correct password during a lockout', async () => {
      const { credentials } = await backend.signUpAccount();
      await failLogins(credentials.email, 5);

      await expectRefusal(logIn(anonymousApi, credentials), 'account_locked');
    });

    it('refuses a request without a token', async () => {
      await expectUnauthorized(listEvents(anonymousApi));
    });

    it('revokes the token at logout', async () => {
      const { api } = await backend.signUpAccount();

      await logOut(api);

      await expectUnauthorized(getAccount(api));
    });
  });

  describe('password reset', () => {
    it('accepts a request for an unknown email', async () => {
      await expect(
        requestPasswordReset(anonymousApi, buildCredentials().email),
      ).resolves.toBeUndefined();
    });

    it('ends a lockout', async () => {
      const { user } = await backend.signUpAccount();
      await failLogins(user.email, 5);
      const { code, ...credentials } = await buildResetConfirmation(user.email);

      await confirmPasswordReset(anonymousApi, { ...credentials, code });

      await expect(logIn(anonymousApi, credentials)).resolves.toMatchObject({ user });
    });

    it('revokes earlier sessions', async () => {
      const { api, user } = await backend.signUpAccount();

      await confirmPasswordReset(anonymousApi, await buildResetConfirmation(user.email));

      await expectUnauthorized(getAccount(api));
    });

    it('refuses a code that was already used', async () => {
      const { user } = await backend.signUpAccount();
      const confirmation = await buildResetConfirmation(user.email);
      await confirmPasswordReset(anonymousApi, confirmation);

      await expectRefusal(confirmPasswordReset(anonymousApi, confirmation), 'invalid_reset_code');
    });
  });

  describe('Apple sign-in', () => {
    const requestCredential = () => createFakeAppleAuthentication(anonymousApi).requestCredential();

    it('returns the same account each time', async () => {
      const firstSession = await logInWithApple(anonymousApi, await requestCredential());

      const secondSession = await logInWithApple(anonymousApi, await requestCredential());

      expect(secondSession.user).toEqual({ ...firstSession.user, authMethod: 'apple' });
    });

    it('refuses a token that was issued for another nonce', async () => {
      const credential = { ...(await requestCredential()), nonce: 'another nonce' };

      await expectRefusal(logInWithApple(anonymousApi, credential), 'invalid_apple_token');
    });
  });

  describe('account', () => {
    it('starts without an entitlement', async () => {
      const { api, user } = await backend.signUpAccount();

      const account = await getAccount(api);

      expect(account).toEqual({
        ...user,
        entitlement: { active: false, plan: null, expiresAt: null },
      });
    });

    it('keeps the entitlement that expires later', async () => {
      const { api } = await backend.signUpAccount();
      await updateEntitlement(api, {
        active: true,
        plan: 'annual',
        expiresAt: '2099-06-01T00:00:00Z',
      });

      const account = await updateEntitlement(api, {
        active: true,
        plan: 'monthly',
        expiresAt: '2099-01-01T00:00:00Z',
      });

      expect(account.entitlement.plan).toBe('annual');
    });

    it('revokes the session at deletion', async () => {
      const { api } = await backend.signUpAccount();

      await deleteAccount(api);

      await expectUnauthorized(getAccount(api));
    });

    it('gives an empty account to an email that was deleted', async () => {
      const { api, credentials } = await backend.signUpAccount();
      await createEmptyEvent(api);
      await deleteAccount(api);

      const { token } = await signUp(anonymousApi, credentials);

      expect(await listEvents(backend.createClient(token))).toEqual([]);
    });
  });
});
