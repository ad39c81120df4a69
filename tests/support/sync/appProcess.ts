import type { KeyValueStorage } from '@/platform/storage/types';

/** One run of the app. Once it has exited, its storage calls and requests never settle. */
export class AppProcess {
  hasExited = false;
  /** The process exits when it attempts more storage writes than this. */
  remainingWriteCount = Infinity;
  private resolveExit = () => {};
  readonly exited = new Promise<void>((resolve) => (this.resolveExit = resolve));

  exit() {
    this.hasExited = true;
    this.resolveExit();
  }

  runUnlessExited<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.hasExited ? new Promise(() => {}) : task();
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: (key) => this.runUnlessExited(() => storage.getItem(key)),
      getItems: (keys) => this.runUnlessExited(() => storage.getItems(keys)),
      listKeys: (prefix) => this.runUnlessExited(() => storage.listKeys(prefix)),
      setItem: (key, value) => this.runWrite(() => storage.setItem(key, value)),
      removeItems: async (keys) => {
        // Removing several keys is not atomic on iOS, so the exit can fall between them.
        const groups = this.remainingWriteCount < Infinity ? keys.map((key) => [key]) : [keys];
        for (const group of groups) await this.runWrite(() => storage.removeItems(group));
      },
    };
  }

  private runWrite(write: () => Promise<void>) {
    if (this.remainingWriteCount === 0) this.exit();
    this.remainingWriteCount -= 1;
    return this.runUnlessExited(write);
  }
}
