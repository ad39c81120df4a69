import type { AppleSignInRequest } from '@/types/models';

export interface AppleAuthentication {
  isAvailable(): Promise<boolean>;
  /** Shows Apple's dialog. Resolves to null when the user cancels it. */
  requestCredential(): Promise<AppleSignInRequest | null>;
}
