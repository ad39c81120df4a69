import type { Capabilities } from './types';

export const capabilities: Capabilities = {
  hasDesktopHardware: false,
  hasBrowserHistory: false,
  hasScreenTransitions: true,
  hasDialogPortals: false,
};
