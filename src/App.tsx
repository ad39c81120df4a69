import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/errors/ErrorBoundary';
import { ToastHost } from '@/components/ui/Toast/ToastHost';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastPlacementProvider } from '@/contexts/ToastPlacementContext';
import { i18n } from '@/i18n/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/platform/dependencies';

// The splash screen stays until the stored session is read and the first screen is ready.
void preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  useFonts(Ionicons.font);
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ToastPlacementProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary crashReporter={dependencies.crashReporter}>
                    <SessionProvider>
                      <RootNavigator />
                    </SessionProvider>
                  </ErrorBoundary>
                  <ToastHost />
                </ToastPlacementProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DependenciesContext>
  );
}
