import type { TabCoordinator } from './types';

/** A phone runs one instance of the app, so locks are in-process and channels have no peer. */
export function createTabCoordinator(): TabCoordinator {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runExclusive(name, task) {
      const runTask = (): ReturnType<typeof task> => task();
      const result = (lastTasks.get(name) ?? Promise.resolve()).then(runTask, runTask);
      lastTasks.set(name, result);
      return result;
    },

    openChannel: () => ({ notify: () => {}, close: () => {} }),
  };
}
