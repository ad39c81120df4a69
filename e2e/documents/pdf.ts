import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const PIXELS_PER_MM = 10;
const MM_PER_POINT = 25.4 / 72;

// By default the decoder downloads its binary from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

function runPoppler(command, args, pdf) {
  return execFileSync(command, args, { input: pdf, maxBuffer: 64 * 1024 * 1024 });
}

export async function printToPdf(page, { html }, pdfOptions = {}) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true, ...pdfOptions });
}

/** Returns each page's text in drawing order, with whitespace collapsed. */
export function extractPageTexts(pdf) {
  const pageTexts = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f');
  return pageTexts.slice(0, -1).map((text) => text.replace(/\s+/g, ' ').trim());
}

/** Returns the text with right-to-left runs in logical order. */
export function extractLogicalText(pdf) {
  return runPoppler('pdftotext', ['-', '-'], pdf).toString();
}

/** Returns every word with its bounding box in millimetres. */
export function extractWords(pdf) {
  const xml = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf).toString();
  const wordPattern = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;
  return [...xml.matchAll(wordPattern)].map((match) => {
    const [left, top, right, bottom] = match
      .slice(1, 5)
      .map((value) => Number(value) * MM_PER_POINT);
    return { left, top, right, bottom, text: match[5] };
  });
}

/** Rasterises a page and returns each QR code's payload and corners in millimetres. */
export async function decodeQrCodes(pdf, pageNumber = 1) {
  const resolution = String(PIXELS_PER_MM * 25.4);
  const image = runPoppler(
    'pdftoppm',
    ['-gray', '-r', resolution, '-f', String(pageNumber), '-singlefile', '-'],
    pdf,
  );
  const barcodes = await readBarcodes(image, { formats: ['QRCode'], tryDownscale: false });
  return barcodes.map(({ text, position: { topLeft, bottomRight } }) => ({
    payload: text,
    left: topLeft.x / PIXELS_PER_MM,
    top: topLeft.y / PIXELS_PER_MM,
    right: bottomRight.x / PIXELS_PER_MM,
    bottom: bottomRight.y / PIXELS_PER_MM,
  }));
}
