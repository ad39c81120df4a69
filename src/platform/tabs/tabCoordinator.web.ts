import type { TabCoordinator } from './types';

export function createTabCoordinator(): TabCoordinator {
  return {
    runExclusive: async (name, task) => await navigator.locks.request(name, task),

    openChannel(name, listener) {
      const channel = new BroadcastChannel(name);
      channel.addEventListener('message', listener);
      return { notify: () => channel.postMessage(null), close: () => channel.close() };
    },
  };
}
