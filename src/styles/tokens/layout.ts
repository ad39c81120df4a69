export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 } as const;

/** Minimum heights. `large` is for the scanner, which is used in gloves. */
export const CONTROL_HEIGHT = { small: 44, regular: 48, large: 56 } as const;
export type ControlSize = keyof typeof CONTROL_HEIGHT;

/** The minimum width of a screen's main button on a desktop, where it does not fill the footer. */
export const DESKTOP_ACTION_WIDTH = 140;

/** The height of a toast with its margins. */
export const TOAST_CLEARANCE = 88;

export const BREAKPOINTS = { tablet: 768, desktop: 1024, largeDesktop: 1260 } as const;

/** Below this window height, illustrations shrink to leave room for text and buttons. */
export const COMPACT_WINDOW_HEIGHT = 760;

/** Maximum widths of a screen's content, gutters included. */
export const CONTENT_WIDTH = { form: 680, regular: 880, wide: 1480 } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTH;

export const SHADOWS = {
  card: '0 1px 2px rgba(7, 11, 24, 0.05)',
  paper: '0 2px 10px rgba(7, 11, 24, 0.18)',
  floating: '0 6px 16px rgba(7, 11, 24, 0.25)',
} as const;
