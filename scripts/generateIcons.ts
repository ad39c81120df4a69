import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BRAND_MARK } from '@/styles/brandMark';
import { lightColors } from '@/styles/tokens/colors';

interface Icon {
  fileName: string;
  sizePx: number;
  /** The mark's width as a percentage of the image's. */
  markPercent: number;
  background: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${lightColors.headerButton}"/>
    <stop offset="1" stop-color="${lightColors.onGold}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;
const ROUNDED_BACKGROUND = `<rect width="100" height="100" rx="22" fill="${lightColors.header}"/>`;

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, markPercent: 58, background: GRADIENT_BACKGROUND },
  // Android guarantees only a central circle of 61%, which must contain the mark's square corner.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPercent: 37, background: '' },
  // Android 12 and later mask the splash icon with a circle.
  { fileName: 'splash-icon.png', sizePx: 1024, markPercent: 62, background: '' },
  { fileName: 'favicon.png', sizePx: 96, markPercent: 75, background: ROUNDED_BACKGROUND },
];

function buildIconSvg({ sizePx, markPercent, background }: Icon): string {
  const inset = (100 - markPercent) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      ${background}
      <svg x="${inset}" y="${inset}" width="${markPercent}" height="${markPercent}" viewBox="${BRAND_MARK.viewBox}">
        <path d="${BRAND_MARK.path}" fill="${lightColors.gold}"/>
      </svg>
    </svg>`;
}

for (const icon of ICONS) {
  const image = new Resvg(buildIconSvg(icon), { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), image.asPng());
}
