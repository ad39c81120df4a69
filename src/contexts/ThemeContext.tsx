import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';

import { applyColorScheme } from '@/platform/appearance/colorScheme';
import {
  darkTheme,
  lightTheme,
  type Theme,
  THEME_PREFERENCES,
  type ThemePreference,
} from '@/styles/theme';

import { useDependencies } from './DependenciesContext';

const STORAGE_KEY = 'device/theme';

interface ThemePreferenceValue {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext(lightTheme);
const ThemePreferenceContext = createContext<ThemePreferenceValue | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage, crashReporter } = useDependencies();
  const systemScheme = useColorScheme();
  const [preference, setStoredPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (text) => setStoredPreference(THEME_PREFERENCES.find((name) => name === text) ?? 'system'),
      () => setStoredPreference('system'),
    );
  }, [storage]);

  useEffect(() => {
    if (preference) applyColorScheme(preference);
  }, [preference]);

  const preferenceValue = useMemo(() => {
    function setPreference(nextPreference: ThemePreference): void {
      setStoredPreference(nextPreference);
      storage.setItem(STORAGE_KEY, nextPreference).catch(crashReporter.reportError);
    }
    return preference && { preference, setPreference };
  }, [preference, storage, crashReporter]);

  // Rendering before the preference is read would flash the light theme at night.
  if (!preferenceValue) return null;

  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemePreferenceContext value={preferenceValue}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemePreference(): ThemePreferenceValue {
  const value = useContext(ThemePreferenceContext);
  if (!value) throw new Error('useThemePreference requires a ThemeProvider.');
  return value;
}
