import { Appearance } from 'react-native';

import type { ThemePreference } from '@/styles/theme';

/** Makes the system's own pickers and dialogs follow the app's theme. */
export function applyColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
