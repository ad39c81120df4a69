import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Like the system's navigation bars, fixed headers grow less than content, which needs the room. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Raises a line limit with the user's text size, so that large text shows the same words. */
export function scaleLineCount(lineCount: number): number {
  return Math.round(lineCount * Math.max(1, PixelRatio.getFontScale()));
}

/** A small phone's header can truncate a longer title, so its screen repeats it in full. */
export const HEADER_TITLE_LENGTH = 32;
