import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const MemoizedCameraView = memo(CameraView);

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/**
 * About 2×, for phones that cannot focus closely enough on a small label. The value is a fraction
 * of the zoom range, which is exponential on iOS and linear elsewhere.
 */
const CLOSE_UP_ZOOM = Platform.select({ ios: 0.12, default: 0.25 });

interface QrCameraProps {
  isTorchOn: boolean;
  isZoomed: boolean;
  /** Called for every code in every frame. */
  onPayload: (payload: string) => void;
  onError: () => void;
}

/** A preview that fills its parent, and keeps the screen awake while it is mounted. */
export function QrCamera({ isTorchOn, isZoomed, onPayload, onError }: QrCameraProps): ReactElement {
  // A browser can refuse the wake lock, and releasing it then rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // In the web app, CameraView keeps the first `onBarcodeScanned` that it receives. On Android,
  // `data` is the decoder's display text, which can differ from the payload in `raw`.
  const handleScan = useLatestCallback(({ raw, data }: BarcodeScanningResult) =>
    onPayload(raw ?? data),
  );
  const handleError = useLatestCallback(() => onError());

  return (
    <MemoizedCameraView
      facing="back"
      enableTorch={isTorchOn}
      zoom={isZoomed ? CLOSE_UP_ZOOM : 0}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // Always set, because unsetting it turns the iOS torch off.
      onBarcodeScanned={handleScan}
      onMountError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
