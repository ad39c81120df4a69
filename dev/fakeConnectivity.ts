import type { Connectivity } from '@/platform/connectivity/types';
import { createEmitter } from '@/utils/emitter';

interface FakeConnectivity extends Connectivity {
  /** Changes only what the system reports; requests are not blocked. */
  setOnline(isOnline: boolean): void;
  enterForeground(): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const onlineChanges = createEmitter<boolean>();
  const foregroundEvents = createEmitter();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    onOnlineChange: onlineChanges.subscribe,
    onForeground: foregroundEvents.subscribe,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      onlineChanges.emit(isOnline);
    },
    enterForeground: foregroundEvents.emit,
  };
}
