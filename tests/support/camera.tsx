import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { formatLabelPayload } from '@/domain/labelCodes';

let permission = { status: 'granted', answer: 'granted' };

async function getPermission() {
  const { status } = permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function requestPermission() {
  permission = { ...permission, status: permission.answer };
  return getPermission();
}

export const expoCameraMock = {
  CameraView: (props) => <View testID="camera" {...props} />,
  useCameraPermissions: () => [null, requestPermission, getPermission],
};

/** `answer` is the status after the system's prompt, which only an undetermined status shows. */
export function setCameraPermission(status, answer = status) {
  permission = { status, answer };
}

/** Includes hidden elements, because an open sheet hides the camera from screen readers. */
export function findCamera() {
  return screen.findByTestId('camera', { includeHiddenElements: true });
}

export function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

/** Delivers one camera frame that contains a QR code for each of `payloads`. */
export async function showPayloads(...payloads) {
  const { onBarcodeScanned } = (await findCamera()).props;
  await act(async () => payloads.forEach((data) => onBarcodeScanned({ type: 'qr', data })));
}

export function showLabels(...items) {
  return showPayloads(...items.map(({ labelCode }) => formatLabelPayload(labelCode)));
}
