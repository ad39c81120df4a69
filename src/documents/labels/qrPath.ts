import { create as createQrCode } from 'qrcode';

import { formatLabelPayload } from '@/domain/labelCodes';

/** The side length of a version 1 QR code. */
export const QR_MODULE_COUNT = 21;
/** The margin that the QR standard requires. */
export const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns SVG path data for the label's QR code, in units of one module. */
export function buildQrPath(labelCode: string): string {
  const { modules } = createQrCode(
    [{ mode: 'alphanumeric', data: formatLabelPayload(labelCode) }],
    {
      version: 1,
      errorCorrectionLevel: 'Q',
      // Scoring all eight masks per label would dominate the build time. Any mask is valid, and 6 has
      // the lowest mean penalty for label payloads.
      maskPattern: 6,
    },
  );

  let path = '';
  for (let row = 0; row < QR_MODULE_COUNT; row++) {
    let runLength = 0;
    for (let column = 0; column <= QR_MODULE_COUNT; column++) {
      if (column < QR_MODULE_COUNT && modules.get(row, column)) {
        runLength++;
      } else if (runLength > 0) {
        path += `M${column - runLength} ${row}h${runLength}v1h-${runLength}z`;
        runLength = 0;
      }
    }
  }
  return path;
}
