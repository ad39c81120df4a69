import type { Capabilities } from './types';

export const capabilities: Capabilities = {
  hasDesktopHardware: true,
  hasBrowserHistory: true,
  hasScreenTransitions: false,
  hasDialogPortals: true,
};
