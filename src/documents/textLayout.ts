/** Upper bounds of Helvetica Bold's advance widths, in em. */
const ASCII_WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [" ',./I\\ijl|", 0.28],
  ['!()*-:;[]`frt{}', 0.39],
  ['"#$0123456789J_aceksvxyz', 0.56],
  ['+<=>?FLTZ^bdghnopqu~', 0.62],
  ['&ABCDEHKNPRSUVXY', 0.73],
  ['GOQw', 0.78],
  ['%@MWm', 0.98],
];

/** Conservative widths for other characters, whose font depends on the device. First match wins. */
const UNICODE_WIDTH_CLASSES: [pattern: RegExp, widthEm: number][] = [
  [/[\p{Mn}\u200b-\u200f]/u, 0],
  [/[\u0590-\u06ff]/, 0.65], // Hebrew and Arabic
  [/\p{Ll}/u, 0.72],
  [/[\u2600-\u27bf]/, 1.36], // Emoji
  [/[\ud800-\udfff]/, 0.68], // Half of a surrogate pair, usually an emoji
];
const DEFAULT_WIDTH_EM = 1.02;

/** Approximates a grapheme cluster, because Hermes has no Intl.Segmenter. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

/** Indexed by UTF-16 code unit, and filled on first use. */
const widthCache = new Float32Array(0x10000);

function findCharacterWidth(character: string): number {
  return (
    ASCII_WIDTH_CLASSES.find(([characters]) => characters.includes(character))?.[1] ??
    UNICODE_WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_WIDTH_EM
  );
}

/** Overestimates the width of `text` in em. Documents are laid out without a rendering engine. */
export function estimateTextWidth(text: string): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    widthCache[codeUnit] ||= findCharacterWidth(text.charAt(index));
    widthEm += widthCache[codeUnit];
  }
  return widthEm;
}

function packIntoLines(segments: string[], separator: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let remainingEm = -Infinity;
  for (const segment of segments) {
    const segmentWidthEm = estimateTextWidth(segment);
    remainingEm -= estimateTextWidth(separator) + segmentWidthEm;
    if (remainingEm >= 0) {
      lines[lines.length - 1] += separator + segment;
    } else {
      lines.push(segment);
      remainingEm = maxWidthEm - segmentWidthEm;
    }
  }
  return lines;
}

/** Breaks `text` at whitespace, and inside any word that is wider than `maxWidthEm`. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  if (estimateTextWidth(text) <= maxWidthEm) return [text];
  const segments = text
    .split(/\s+/)
    .flatMap((word) =>
      estimateTextWidth(word) <= maxWidthEm
        ? word
        : packIntoLines(word.match(GRAPHEME) ?? [], '', maxWidthEm),
    );
  return packIntoLines(segments, ' ', maxWidthEm);
}

/** Whether the first letter of `text` belongs to a right-to-left script, as for `dir="auto"`. */
export function isRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}
