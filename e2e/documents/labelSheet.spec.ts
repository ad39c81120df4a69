import { expect, test } from '@playwright/test';

import { buildLabelSheetDocument } from '@/documents/labels/labelSheetDocument';
import { LABEL_STOCKS } from '@/documents/labels/labelStocks';
import { buildItem } from '@tests/support/factories';

import { decodeQrCodes, extractPageTexts, extractWords, printToPdf } from './pdf';
import { IOS_PDF_OPTIONS, LONG_NAMES } from './samples';

const TOLERANCE_MM = 0.5;

/** Millimetres as [x, y], stated independently of the app. `qrInset` is relative to a label. */
const TEMPLATES = [
  {
    stock: LABEL_STOCKS.a4.small,
    grid: [3, 8],
    label: [63.5, 33.9],
    margin: [7.2, 12.9],
    pitch: [66.04, 33.9],
    qrInset: [4, 6.45],
    qrSize: 21,
  },
  {
    stock: LABEL_STOCKS.a4.large,
    grid: [2, 4],
    label: [99.06, 67.73],
    margin: [4.67, 13.04],
    pitch: [101.64, 67.73],
    qrInset: [6.86, 15.87],
    qrSize: 36,
  },
  {
    stock: LABEL_STOCKS.letter.small,
    grid: [4, 6],
    label: [38.1, 38.1],
    margin: [19.84, 12.7],
    pitch: [46.04, 43.18],
    qrInset: [11.05, 3.05],
    qrSize: 16,
  },
  {
    stock: LABEL_STOCKS.letter.large,
    grid: [2, 4],
    label: [85.73, 59.27],
    margin: [17.46, 14.82],
    pitch: [95.25, 63.5],
    qrInset: [5.9, 14.13],
    qrSize: 31,
  },
];
const [A4_SMALL] = TEMPLATES;

function buildItems(count) {
  return Array.from({ length: count }, (_, index) =>
    buildItem({ name: LONG_NAMES[index % LONG_NAMES.length], serial: '048021003341' }),
  );
}

function buildSheet(stock, items, options = {}) {
  const defaults = { eventName: 'Tour', startCellIndex: 0, offset: { x: 0, y: 0 } };
  return buildLabelSheetDocument({ ...defaults, stock, items, ...options });
}

function getCellBox({ grid, label, margin, pitch }, cellIndex) {
  const left = margin[0] + (cellIndex % grid[0]) * pitch[0];
  const top = margin[1] + Math.floor(cellIndex / grid[0]) * pitch[1];
  return { left, top, right: left + label[0], bottom: top + label[1] };
}

function getQrBox(template, cellIndex, offset = { x: 0, y: 0 }) {
  const cell = getCellBox(template, cellIndex);
  const left = cell.left + template.qrInset[0] + offset.x;
  const top = cell.top + template.qrInset[1] + offset.y;
  return { left, top, right: left + template.qrSize, bottom: top + template.qrSize };
}

function expectQrCodeAt(qrCodes, item, expectedBox) {
  const qrCode = qrCodes.find(({ payload }) => payload === `GEAR:${item.labelCode}`);
  expect(qrCode, `QR code of ${item.labelCode}`).toBeDefined();
  const errors = Object.keys(expectedBox).map((edge) => Math.abs(qrCode[edge] - expectedBox[edge]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(TOLERANCE_MM);
}

for (const template of TEMPLATES) {
  const { stock, grid } = template;
  const cellCount = grid[0] * grid[1];

  test.describe(stock.productName, () => {
    for (const [scaleName, pdfOptions] of Object.entries({ standard: {}, iOS: IOS_PDF_OPTIONS })) {
      test(`prints every QR code in its cell at the ${scaleName} scale`, async ({ page }) => {
        const items = buildItems(cellCount);

        const pdf = await printToPdf(page, buildSheet(stock, items), pdfOptions);

        const qrCodes = await decodeQrCodes(pdf);
        items.forEach((item, index) => expectQrCodeAt(qrCodes, item, getQrBox(template, index)));
      });
    }

    for (const [labelCount, pageCount] of [
      [3, 1],
      [cellCount, 1],
      [cellCount + 1, 2],
    ]) {
      test(`prints ${labelCount} labels on ${pageCount} page(s)`, async ({ page }) => {
        const pdf = await printToPdf(page, buildSheet(stock, buildItems(labelCount)));

        expect(extractPageTexts(pdf)).toHaveLength(pageCount);
      });
    }

    test('keeps 80-character names inside their labels', async ({ page }) => {
      const cells = LONG_NAMES.map((_, index) => getCellBox(template, index));

      const pdf = await printToPdf(page, buildSheet(stock, buildItems(cells.length)));

      const isInsideCell = ({ left, top, right, bottom }) =>
        cells.some(
          (cell) =>
            left > cell.left && right < cell.right && top > cell.top && bottom < cell.bottom,
        );
      const words = extractWords(pdf);
      expect(words.filter((word) => !isInsideCell(word))).toEqual([]);
      expect(words.flatMap(({ text }) => text.match(/^W+$/) ?? []).join('')).toHaveLength(80);
    });
  });
}

test('prints each name as typed, with its code', async ({ page }) => {
  const items = ['Body A', '<b>&amp;', '望遠'].map((name) => buildItem({ name }));

  const pdf = await printToPdf(page, buildSheet(A4_SMALL.stock, items));

  expect(extractPageTexts(pdf)).toEqual([
    items.map((item) => `${item.name} ${item.labelCode}`).join(' '),
  ]);
});

test('skips the used cells of the first sheet only', async ({ page }) => {
  const items = buildItems(2);

  const pdf = await printToPdf(page, buildSheet(A4_SMALL.stock, items, { startCellIndex: 23 }));

  expectQrCodeAt(await decodeQrCodes(pdf, 1), items[0], getQrBox(A4_SMALL, 23));
  expectQrCodeAt(await decodeQrCodes(pdf, 2), items[1], getQrBox(A4_SMALL, 0));
});

test('moves the labels by the printer offset', async ({ page }) => {
  const items = buildItems(1);
  const offset = { x: -2, y: 3.5 };

  const pdf = await printToPdf(page, buildSheet(A4_SMALL.stock, items, { offset }));

  expectQrCodeAt(await decodeQrCodes(pdf), items[0], getQrBox(A4_SMALL, 0, offset));
});

test('adds no page at the largest printer offset', async ({ page }) => {
  const sheet = buildSheet(A4_SMALL.stock, buildItems(24), { offset: { x: 5, y: 5 } });

  const pdf = await printToPdf(page, sheet, IOS_PDF_OPTIONS);

  expect(extractPageTexts(pdf)).toHaveLength(1);
});
