import {
  DefaultTheme,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHost } from '@/components/ui/Sheet/SheetPortal';
import { useTheme } from '@/contexts/ThemeContext';
import type { RootStackParamList } from '@/types/navigation';

interface NavigationRootProps {
  linking: LinkingOptions<RootStackParamList>;
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, background: colors.page, notification: colors.danger },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{
        formatter: (options) =>
          options?.title ? t('common.pageTitle', { title: options.title }) : t('common.appName'),
      }}
      onReady={hideAsync}
      {...containerProps}
    >
      {/* Sheets render here, above every screen and with access to navigation. */}
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
