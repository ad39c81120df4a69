import { i18n } from '@/i18n/i18n';
import type { Item } from '@/types/models';

import { estimateTextWidth, isRightToLeft, wrapText } from '../textLayout';
import type { LabelStock, Point } from './labelStocks';
import { buildQrPath, QR_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT } from './qrPath';

export type LabelItem = Pick<Item, 'name' | 'labelCode' | 'serial'>;

interface TextLine {
  role: 'name' | 'code' | 'serial';
  text: string;
  fontSize: number;
}

/** One label's content, in millimetres from its top-left corner. */
interface LabelLayout {
  qrPath: string;
  qrTransform: string;
  textX: number;
  textAnchor: 'start' | 'middle' | 'end';
  lines: (TextLine & { baselineY: number })[];
}

interface Box extends Point {
  width: number;
  height: number;
}

/** Keeps text on the label despite a printer's feed tolerance. */
const EDGE_PADDING_MM = 2;
const MIN_FONT_SIZE_MM = 1.4;
const FONT_SIZE_STEP = 0.92;
/** A name shrinks to this fraction of the largest size, at most, to keep a long word unbroken. */
const MIN_UNBROKEN_WORD_SCALE = 0.7;
const SERIAL_FONT_SCALE = 0.82;
// Translated once, because a call for each label takes a fifth of a long sheet's build time.
const SERIAL_PREFIX = i18n.t('labels.serialPrefix');
const SERIAL_SUFFIX_LENGTH = 6;
const LINE_HEIGHTS_EM = { name: 1.2, code: 1.45, serial: 1.1 };
const HALF_CAP_HEIGHT_EM = 0.36;

function getContentBoxes(stock: LabelStock): { qrOrigin: Point; textBox: Box } {
  const { labelWidth, labelHeight, qrSize } = stock;
  const quietZone = (qrSize / QR_MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT;
  const qrExtent = qrSize + 2 * quietZone;
  const isStacked = stock.qrPosition === 'top';
  const x = isStacked ? EDGE_PADDING_MM : qrExtent;
  const y = isStacked ? qrExtent : quietZone;
  return {
    qrOrigin: {
      x: isStacked ? (labelWidth - qrSize) / 2 : quietZone,
      y: isStacked ? quietZone : (labelHeight - qrSize) / 2,
    },
    textBox: {
      x,
      y,
      width: labelWidth - x - Math.max(EDGE_PADDING_MM, quietZone * 0.6),
      height: labelHeight - y - (isStacked ? EDGE_PADDING_MM : quietZone),
    },
  };
}

function getLineHeight({ role, fontSize }: TextLine): number {
  return fontSize * LINE_HEIGHTS_EM[role];
}

function getTotalHeight(lines: TextLine[]): number {
  return lines.reduce((height, line) => height + getLineHeight(line), 0);
}

function getIdentifierLines({ labelCode, serial }: LabelItem, fontSize: number): TextLine[] {
  const codeLine: TextLine = { role: 'code', text: labelCode, fontSize };
  if (!serial) return [codeLine];
  const suffix = Array.from(serial).slice(-SERIAL_SUFFIX_LENGTH).join('');
  const text = `${SERIAL_PREFIX} ${suffix === serial ? serial : `…${suffix}`}`;
  return [codeLine, { role: 'serial', text, fontSize: fontSize * SERIAL_FONT_SCALE }];
}

/** Wraps the whole of `name` at the largest font size at which it fits `width` and `height`. */
function fitName(name: string, width: number, height: number, maxFontSize: number): TextLine[] {
  const unbrokenFontSize = width / Math.max(...name.split(' ').map(estimateTextWidth)) - 0.01;
  let fontSize = Math.min(
    maxFontSize,
    Math.max(unbrokenFontSize, maxFontSize * MIN_UNBROKEN_WORD_SCALE),
  );
  let texts = wrapText(name, width / fontSize);
  while (texts.length * fontSize * LINE_HEIGHTS_EM.name > height && fontSize > MIN_FONT_SIZE_MM) {
    fontSize *= FONT_SIZE_STEP;
    texts = wrapText(name, width / fontSize);
  }
  // Each line is its own bidi paragraph, so each needs the embedding direction of the whole name.
  if (isRightToLeft(name)) texts = texts.map((text) => `\u202b${text}\u202c`);
  return texts.map((text) => ({ role: 'name', text, fontSize }));
}

function getTextAlignment(
  name: string,
  stock: LabelStock,
  { x, width }: Box,
): Pick<LabelLayout, 'textX' | 'textAnchor'> {
  if (stock.qrPosition === 'top') return { textX: x + width / 2, textAnchor: 'middle' };
  if (isRightToLeft(name)) return { textX: x + width, textAnchor: 'end' };
  return { textX: x, textAnchor: 'start' };
}

/** Lays out one label for both the printed sheet and its on-screen preview. */
export function computeLabelLayout(item: LabelItem, stock: LabelStock): LabelLayout {
  const { qrOrigin, textBox } = getContentBoxes(stock);
  const identifierLines = getIdentifierLines(item, stock.codeFontSize);
  const nameHeight = textBox.height - getTotalHeight(identifierLines);
  const nameLines = fitName(item.name, textBox.width, nameHeight, stock.maxNameFontSize);
  const lines = [...nameLines, ...identifierLines];

  const top = textBox.y + (textBox.height - getTotalHeight(lines)) / 2;
  return {
    qrPath: buildQrPath(item.labelCode),
    qrTransform: `translate(${qrOrigin.x} ${qrOrigin.y}) scale(${stock.qrSize / QR_MODULE_COUNT})`,
    ...getTextAlignment(item.name, stock, textBox),
    lines: lines.map((line, index) => {
      const centerY = top + getTotalHeight(lines.slice(0, index)) + getLineHeight(line) / 2;
      return { ...line, baselineY: centerY + line.fontSize * HALF_CAP_HEIGHT_EM };
    }),
  };
}
