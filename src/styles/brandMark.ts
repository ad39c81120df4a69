const ROLL_PATH =
  'M62 64H32A32 32 0 1 1 59.71 48A2 2 0 0 1 57.98 49H49.21A1 1 0 0 1 48.48 47.32' +
  'A22.5 22.5 0 1 0 32 54.5H62A2 2 0 0 1 64 56.5V62A2 2 0 0 1 62 64Z';
const LENS_PATH = 'M15 32A17 17 0 1 0 49 32A17 17 0 1 0 15 32Z';
// Wound opposite to LENS_PATH, so the default nonzero fill rule cuts it out.
const HIGHLIGHT_PATH = 'M20 32A12 12 0 0 1 32 20A2 2 0 0 1 32 24A8 8 0 0 0 24 32A2 2 0 0 1 20 32Z';

/** Kitroll's mark: a kit roll seen end-on, wrapped around a lens. It fills the view box. */
export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  path: ROLL_PATH + LENS_PATH + HIGHLIGHT_PATH,
} as const;
