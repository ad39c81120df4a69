import type { ThemePreference } from '@/styles/theme';

/** Makes the browser's scroll bars and date pickers follow the app's theme. */
export function applyColorScheme(preference: ThemePreference): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
