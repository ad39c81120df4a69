export interface TabChannel<Message> {
  /** Delivers `message` to the channels of the same name in every other tab. */
  postMessage(message: Message): void;
  close(): void;
}

/** Coordinates the instances of the app that share one storage. */
export interface TabCoordinator {
  /** Runs `task` while holding the lock `name`. Locks are granted in order, and not reentrant. */
  runExclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  openChannel<Message>(name: string, onMessage: (message: Message) => void): TabChannel<Message>;
}
