import { Image } from 'expo-image';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { dismissToast } from '@/platform/feedback';
import { getUserKeyPrefix } from '@/sync/storageKeys';

/** Returns a function that removes a user's records, files and session from this device. */
export function useDeviceCleanup(): (userId: string) => Promise<void> {
  const { storage, printer } = useDependencies();
  const { endSession } = useSession();
  return async (userId) => {
    dismissToast();
    printer.deleteExportedFiles();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    await storage.removeItems(await storage.listKeys(getUserKeyPrefix(userId)));
    // Last, so that an interrupted clean-up can be repeated by signing out again.
    await endSession();
  };
}
