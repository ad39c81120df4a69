import { createTabCoordinator } from '@/platform/tabs/tabCoordinator';
import type { TabCoordinator } from '@/platform/tabs/types';
import { createEmitter } from '@/utils/emitter';

/** Behaves like Web Locks and BroadcastChannel, with notifications that arrive late. */
export function createSharedTabCoordinator(): TabCoordinator {
  const broadcasts = createEmitter<{ name: string; sender: unknown }>();
  return {
    runExclusive: createTabCoordinator().runExclusive,
    openChannel: (name, listener) => ({
      notify: () => setImmediate(broadcasts.emit, { name, sender: listener }),
      close: broadcasts.subscribe((broadcast) => {
        if (broadcast.name === name && broadcast.sender !== listener) listener();
      }),
    }),
  };
}
