import type { Tone } from '@/styles/tokens/colors';

import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};
