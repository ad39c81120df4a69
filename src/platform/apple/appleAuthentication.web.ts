import type { AppleAuthentication } from './types';

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLATION_ERRORS: unknown[] = ['popup_closed_by_user', 'user_cancelled_authorize'];
const SERVICES_ID = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID ?? '';

/** The global that the script at SCRIPT_URL defines. */
declare const AppleID: {
  auth: {
    init(config: {
      clientId: string;
      scope: string;
      redirectURI: string;
      nonce: string;
      usePopup: boolean;
    }): void;
    signIn(): Promise<{ authorization: { code: string; id_token: string } }>;
  };
};

function loadAppleScript(): Promise<boolean> {
  return new Promise((resolve) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => resolve(true);
    script.onerror = () => resolve(false);
    document.head.append(script);
  });
}

function isCancellation(failure: unknown): boolean {
  return CANCELLATION_ERRORS.includes((failure as { error?: unknown } | null)?.error);
}

export const appleAuthentication: AppleAuthentication = {
  // The script loads ahead of the click, because browsers block a pop-up that opens any later.
  async isAvailable() {
    return SERVICES_ID !== '' && (typeof AppleID !== 'undefined' || loadAppleScript());
  },
  async requestCredential() {
    const nonce = crypto.randomUUID();
    AppleID.auth.init({
      clientId: SERVICES_ID,
      scope: 'email',
      redirectURI: window.location.origin,
      nonce,
      usePopup: true,
    });
    try {
      const { authorization } = await AppleID.auth.signIn();
      return {
        identityToken: authorization.id_token,
        authorizationCode: authorization.code,
        nonce,
      };
    } catch (failure) {
      if (isCancellation(failure)) return null;
      throw failure;
    }
  },
};
