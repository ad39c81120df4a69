import { useAuthenticatedSession } from '@/contexts/SessionContext';
import * as accountService from '@/services/accountService';
import { logOut } from '@/services/authService';

import { useDeviceCleanup } from './useDeviceCleanup';
import { useSyncControls } from './useSyncControls';

interface AccountActions {
  signOut: () => Promise<void>;
  /** Removes nothing from the device unless the server has deleted the account. */
  deleteAccount: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { user, api } = useAuthenticatedSession();
  const { clearLocalData } = useSyncControls();
  const removeUserFromDevice = useDeviceCleanup();

  async function clearDevice(): Promise<void> {
    await clearLocalData();
    await removeUserFromDevice(user.id);
  }

  return {
    async signOut() {
      await clearDevice();
      // Signing out works offline: the token is then gone from the device, and expires unused.
      logOut(api).catch(() => undefined);
    },
    async deleteAccount() {
      await accountService.deleteAccount(api);
      await clearDevice();
    },
  };
}
