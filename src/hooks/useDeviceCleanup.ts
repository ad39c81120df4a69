import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { clearFileCache } from '@/platform/fileCache/fileCache';
import { getUserKeyPrefix } from '@/sync/storageKeys';

/** Returns a function that removes a user's records, files and session from this device. */
export function useDeviceCleanup(): (userId: string) => Promise<void> {
  const { storage, printer, crashReporter } = useDependencies();
  const { endSession } = useSession();

  async function deleteCachedFiles(): Promise<void> {
    printer.deleteExportedFiles();
    await clearFileCache();
  }

  return async (userId) => {
    // A file that cannot be deleted must not keep the user signed in.
    await deleteCachedFiles().catch(crashReporter.reportError);
    await storage.removeItems(await storage.listKeys(getUserKeyPrefix(userId)));
    // Last, so that an interrupted clean-up can be repeated by signing out again.
    await endSession();
  };
}
