interface SyncFailure {
  /** The method and the path without ids, such as `POST /events/{id}/loans`. */
  route: string;
  /** The HTTP status, or null when there was no response. */
  status: number | null;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  reportSyncFailure(failure: SyncFailure): void;
}
