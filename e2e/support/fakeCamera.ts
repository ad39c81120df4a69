import { writeFileSync } from 'node:fs';
import { create as createQrCode } from 'qrcode';

import { formatLabelPayload } from '@/domain/labelCodes';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_SIZE = 4;
const QUIET_ZONE = 4;
const LUMA = { background: 70, black: 16, white: 235 };
const Y4M_HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

function drawQrCode(pixels, payload) {
  const { modules } = createQrCode(payload, { errorCorrectionLevel: 'Q' });
  const left = (WIDTH - modules.size * MODULE_SIZE) / 2;
  const top = (HEIGHT - modules.size * MODULE_SIZE) / 2;

  function fillSquare(row, column, moduleCount, luma) {
    const size = moduleCount * MODULE_SIZE;
    for (let line = 0; line < size; line += 1) {
      const offset = (top + row * MODULE_SIZE + line) * WIDTH + left + column * MODULE_SIZE;
      pixels.fill(luma, offset, offset + size);
    }
  }

  fillSquare(-QUIET_ZONE, -QUIET_ZONE, modules.size + 2 * QUIET_ZONE, LUMA.white);
  modules.data.forEach((isDark, index) => {
    if (isDark) fillSquare(Math.floor(index / modules.size), index % modules.size, 1, LUMA.black);
  });
}

function buildVideo(payload) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT, LUMA.background);
  if (payload) drawQrCode(pixels, payload);
  return Buffer.concat([Y4M_HEADER, pixels, NEUTRAL_CHROMA]);
}

/**
 * A one-frame video at `videoPath` (*.y4m), which Chromium plays as its webcam when it is launched
 * with `launchArguments`. It rereads the open file for each frame, so the picture can be changed.
 */
export function createFakeCamera(videoPath) {
  writeFileSync(videoPath, buildVideo(null));

  function showPayload(payload) {
    writeFileSync(videoPath, buildVideo(payload), { flag: 'r+' });
  }

  return {
    launchArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    showPayload,
    showLabel: (labelCode) => showPayload(formatLabelPayload(labelCode)),
    clearFrame: () => showPayload(null),
  };
}
