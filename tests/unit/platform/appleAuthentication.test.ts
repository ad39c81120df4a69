import { signInAsync } from 'expo-apple-authentication';

import { appleAuthentication } from '@/platform/apple/appleAuthentication';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function buildAppleError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('returns the credential with the nonce that Apple received', async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `token/${nonce}`,
    authorizationCode: 'code',
  }));

  const { nonce, ...credential } = await appleAuthentication.requestCredential();

  expect(credential).toEqual({ identityToken: `token/${nonce}`, authorizationCode: 'code' });
});

it('returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue(buildAppleError('ERR_REQUEST_CANCELED'));

  expect(await appleAuthentication.requestCredential()).toBeNull();
});

it('rejects with any other failure', async () => {
  signInAsync.mockRejectedValue(buildAppleError('ERR_REQUEST_FAILED'));

  await expect(appleAuthentication.requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
});
