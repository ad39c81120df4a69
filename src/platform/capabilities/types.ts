/** What components may ask about the platform, in place of testing for the web. */
export interface Capabilities {
  /** A desktop-sized window implies a keyboard and a webcam, which a large tablet lacks. */
  hasDesktopHardware: boolean;
  hasBrowserHistory: boolean;
  hasScreenTransitions: boolean;
  /** Dialogs render outside the app's root view. */
  hasDialogPortals: boolean;
}
