export interface TabChannel {
  /** Calls the listener of each channel of the same name in every other tab. */
  notify(): void;
  close(): void;
}

/** Coordinates the instances of the app that share one storage. */
export interface TabCoordinator {
  /** Runs `task` while holding the lock `name`. Locks are granted in order, and not reentrant. */
  runExclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  openChannel(name: string, listener: () => void): TabChannel;
}
