import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import type { CameraDevice } from './types';

// Without `locateFile`, the decoder that expo-camera uses is downloaded from a CDN.
const overrides = { locateFile: (): string => Asset.fromModule(decoderAsset).uri };

export const cameraDevice: CameraDevice = {
  async prepareScanning() {
    if (!(await CameraView.isAvailableAsync())) throw new Error('No video input device');
    try {
      await prepareZXingModule({ overrides, fireImmediately: true });
    } catch (error) {
      // The library caches the rejected promise, which would fail every retry.
      purgeZXingModule();
      throw error;
    }
  },
  openSettings: null,
};
