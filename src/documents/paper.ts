export const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;

export const PAPER_SIZES = {
  a4: { widthMm: 210, heightMm: 297 },
  letter: { widthMm: 215.9, heightMm: 279.4 },
} as const;

export type Paper = keyof typeof PAPER_SIZES;

/** The regions for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultPaper(regionCode: string | null | undefined): Paper {
  return regionCode && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

/** Rounds to whole points, because expo-print on Android takes integers. */
export function convertMmToPoints(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_INCH) * POINTS_PER_INCH);
}
