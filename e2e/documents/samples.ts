/** Names of the maximum length, 80 characters. */
export const LONG_NAMES = [
  'Canon RF 100–500mm f/4.5–7.1 L IS USM with tripod collar, hood and rain cover #2',
  'W'.repeat(80),
  '超望遠ズームレンズ三脚座付き予備'.repeat(5),
  'عدسة كانون 70-200mm المقربة مع حامل ثلاثي القوائم وغطاء المطر وحقيبة الحمل رقم 2',
];

/** Makes Chromium print a CSS pixel as 0.8 pt, as iOS does. */
export const IOS_PDF_OPTIONS = { scale: 0.8 / 0.75 };
