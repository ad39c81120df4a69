export const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6472',
  inputBorder: '#8A919E',

  primary: '#1E2A78',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8EBF7',

  header: '#1E2A78',
  headerButton: '#2938A3',
  headerTile: 'rgba(255, 255, 255, 0.1)',
  headerText: '#FFFFFF',
  headerSubtitle: '#C7D2FE',
  headerGold: '#E6C76B',
  heroStart: '#12194D',
  heroEnd: '#34439C',

  gold: '#D4AF37',
  onGold: '#12194D',
  goldText: '#854D0E',
  highlight: '#FFFCF0',
  highlightBorder: '#E6D08A',

  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#854D0E',
  warningTint: '#FEF3C7',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',

  hover: '#F3F4F6',
  toast: '#FFFFFF',
  toastBorder: '#E5E7EB',
  backdrop: 'rgba(7, 11, 24, 0.5)',
  cameraBackdrop: 'rgba(0, 0, 0, 0.12)',

  // Apple's guidelines allow only black or white.
  appleButton: '#000000',
  camera: '#22252B',
  cameraControl: 'rgba(0, 0, 0, 0.68)',
  onCamera: '#FFFFFF',
  successOnCamera: '#34D399',
  warningOnCamera: '#FB9A1E',
  dangerOnCamera: '#F87171',
};

/** The background of labels, QR codes and photos, in both themes. */
export const PAPER_COLOR = '#FFFFFF';

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#070B18',
  card: '#0F1528',
  border: '#222B47',
  text: '#F2EBD5',
  textSecondary: '#B8B8C8',
  inputBorder: '#66709A',

  primary: '#A5B4FC',
  onPrimary: '#070B18',
  primaryTint: '#1A2347',

  header: '#0F1528',
  headerButton: '#1A2347',
  heroStart: '#070B18',
  heroEnd: '#1E2A78',

  goldText: '#E6C76B',
  highlight: '#1A1A2E',
  highlightBorder: '#8B6F1F',

  success: '#6EE7B7',
  successTint: '#0B3328',
  warning: '#F4E17B',
  warningTint: '#3F2D0C',
  neutral: '#B8B8C8',
  neutralTint: '#1B2238',
  danger: '#FCA5A5',
  dangerTint: '#3B1416',

  hover: '#1B2238',
  // A shadow is invisible on a dark page, so a toast is lighter than the cards under it.
  toast: '#222B47',
  toastBorder: '#66709A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cameraBackdrop: 'rgba(0, 0, 0, 0.3)',
  appleButton: '#FFFFFF',
};

/** A text colour with a matching background, named `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'neutral' | 'danger';
