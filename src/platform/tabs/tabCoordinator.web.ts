import type { TabCoordinator } from './types';

export function createTabCoordinator(): TabCoordinator {
  return {
    runExclusive: async (name, task) => await navigator.locks.request(name, task),

    openChannel(name, onMessage) {
      const channel = new BroadcastChannel(name);
      channel.addEventListener('message', (event) => onMessage(event.data));
      return channel;
    },
  };
}
