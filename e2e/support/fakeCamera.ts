import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import { toString as renderQrCode } from 'qrcode';

import { formatLabelPayload } from '@/domain/labelCodes';

const WIDTH = 640;
const HEIGHT = 480;
const Y4M_HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

function buildGreyscaleVideo(svgContent) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${svgContent}</svg>`;
  const options = { background: '#464646', font: { loadSystemFonts: false } };
  const { pixels } = new Resvg(svg, options).render();
  const luma = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) => pixels[4 * index]);
  return Buffer.concat([Y4M_HEADER, luma, NEUTRAL_CHROMA]);
}

/**
 * A one-frame video at `videoPath` (*.y4m), which Chromium plays as its webcam when it is launched
 * with `launchArguments`. It rereads the open file for each frame, so the picture can be changed.
 */
export function createFakeCamera(videoPath) {
  writeFileSync(videoPath, buildGreyscaleVideo(''));

  function overwriteFrame(svgContent) {
    writeFileSync(videoPath, buildGreyscaleVideo(svgContent), { flag: 'r+' });
  }

  /** Shows the SVG markup of a QR code in the centre of a white label. */
  function showQrCode(svg) {
    overwriteFrame(`
      <g transform="translate(${WIDTH / 2} ${HEIGHT / 2})">
        <rect x="-58" y="-58" width="116" height="116" rx="4" fill="white" />
        <image x="-42" y="-42" width="84" height="84" href="data:image/svg+xml;base64,${btoa(svg)}" />
      </g>`);
  }

  async function showLabel(labelCode) {
    const payload = formatLabelPayload(labelCode);
    showQrCode(await renderQrCode(payload, { type: 'svg', errorCorrectionLevel: 'Q', margin: 0 }));
  }

  async function runWithBlankFrame(task) {
    const video = readFileSync(videoPath);
    overwriteFrame('');
    await task();
    writeFileSync(videoPath, video, { flag: 'r+' });
  }

  return {
    launchArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    showQrCode,
    showLabel,
    runWithBlankFrame,
    clearFrame: () => overwriteFrame(''),
  };
}
