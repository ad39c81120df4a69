import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  return {
    isOnline: () => navigator.onLine,

    onOnlineChange(listener) {
      const handleChange = (): void => listener(navigator.onLine);
      window.addEventListener('online', handleChange);
      window.addEventListener('offline', handleChange);
      return () => {
        window.removeEventListener('online', handleChange);
        window.removeEventListener('offline', handleChange);
      };
    },

    onForeground(listener) {
      const handleChange = (): void => {
        if (document.visibilityState === 'visible') listener();
      };
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
  };
}
