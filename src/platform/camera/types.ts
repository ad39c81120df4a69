export interface CameraDevice {
  /** Rejects if codes cannot be read: there is no camera, or the decoder cannot be loaded. */
  prepareScanning(): Promise<void>;
  /** Null in the web app, because a page cannot open the browser's settings. */
  openSettings: (() => void) | null;
}
