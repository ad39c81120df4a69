import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast } from '@tamagui/toast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveToastPlacement } from '@/contexts/ToastPlacementContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { ToastMessage } from '@/platform/feedback';
import { SPACING } from '@/styles/tokens/layout';

import { ToastCard } from './ToastCard';

const MAX_TOAST_WIDTH = 420;

// Tamagui supplies only the toasts' behaviour; their look comes from Kitroll's tokens.
const tamaguiConfig = createTamagui({
  animations: createAnimations({ quick: { type: 'timing', duration: 180 } }),
  themes: { light: {} },
  tokens: { color: {}, radius: {}, size: { true: 0 }, space: { true: 0 }, zIndex: {} },
});

export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const { edge, offset } = useActiveToastPlacement();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const keyboardHeight = useKeyboardHeight();
  const width = Math.min(MAX_TOAST_WIDTH, windowWidth - 2 * SPACING.lg);
  const sideOffset = (windowWidth - width) / 2;
  const edgeInset = edge === 'top' ? insets.top : Math.max(insets.bottom, keyboardHeight);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Toast position={`${edge}-center`} visibleToasts={1}>
        <Toast.Viewport
          label={t('common.notifications')}
          offset={{ [edge]: offset, left: sideOffset, right: sideOffset }}
          // The web app's dialogs are portals, and a toast must be above them.
          portalToRoot={Platform.OS === 'web'}
          width={width}
          {...{ [edge]: edgeInset }}
        >
          <Toast.List
            renderItem={({ toast, index, handleClose }) => (
              <Toast.Item toast={toast} index={index}>
                <ToastCard message={toast.data?.message as ToastMessage} onClose={handleClose} />
              </Toast.Item>
            )}
          />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}
