import { Linking } from 'react-native';

import type { CameraDevice } from './types';

export const cameraDevice: CameraDevice = {
  // The decoder is part of the native module, which reports a missing camera as a mount error.
  prepareScanning: () => Promise.resolve(),
  openSettings: () => void Linking.openSettings(),
};
