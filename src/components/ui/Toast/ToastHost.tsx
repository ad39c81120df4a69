import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, toast as toastApi, type ToastItemRenderProps, useToasts } from '@tamagui/toast';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { useActiveToastPlacement } from '@/contexts/ToastPlacementContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLayout } from '@/hooks/useLayout';
import { capabilities } from '@/platform/capabilities/capabilities';
import type { ToastMessage } from '@/platform/feedback';
import { SPACING } from '@/styles/tokens/layout';

import { toastAnimations } from './toastAnimations';
import { ToastCard } from './ToastCard';

const MAX_TOAST_WIDTH = 420;

const PHONE_VIEWPORT_PROPS = Platform.select({
  native: {
    // By default it is 1 point high, and TalkBack cannot reach a view outside its parent.
    minHeight: 240,
    // `showToast` announces the text, and the default label names a keyboard shortcut.
    'aria-live': 'off',
    'aria-label': '',
  } as const,
});

// An accessible item would hide its action button from VoiceOver.
const PHONE_ITEM_PROPS = Platform.select({ native: { accessible: false, tabIndex: -1 } });

// In the web app, the animation would compete with the next scan for the main thread.
const WEB_ROOT_PROPS = Platform.select({ web: { reducedMotion: true } });

// Tamagui supplies only the toasts' behaviour; their look comes from Kitroll's tokens.
const tamaguiConfig = createTamagui({
  animations: toastAnimations,
  themes: { light: {} },
  tokens: { color: {}, radius: {}, size: { true: 0 }, space: { true: 0 }, zIndex: {} },
});

/** Dismisses a toast once a newer one is mounted. A dismissal cannot be part of a transition. */
function ReplacedToastDismisser(): null {
  const { toasts } = useToasts();
  useEffect(() => {
    for (const toast of toasts.slice(1)) if (!toast.delete) toastApi.dismiss(toast.id);
  }, [toasts]);
  return null;
}

function ToastItem({ toast, index, handleClose }: ToastItemRenderProps): ReactElement {
  // Tamagui renders each item several times, with a new `handleClose`.
  const closeToast = useLatestCallback(handleClose);
  return (
    <Toast.Item toast={toast} index={index} {...PHONE_ITEM_PROPS}>
      <ToastCard message={toast.data?.message as ToastMessage} onClose={closeToast} />
    </Toast.Item>
  );
}

export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  const { edge, offset } = useActiveToastPlacement();
  const insets = useSafeAreaInsets();
  const { isLargeDesktop, gutter } = useLayout();
  const windowWidth = useWindowDimensions().width;
  const keyboardHeight = useKeyboardHeight();
  const width = Math.min(MAX_TOAST_WIDTH, windowWidth - 2 * SPACING.lg);
  const right = isLargeDesktop ? gutter : (windowWidth - width) / 2;
  const edgeInset = edge === 'top' ? insets.top : Math.max(insets.bottom, keyboardHeight);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      <Toast
        position={`${edge}-${isLargeDesktop ? 'right' : 'center'}`}
        visibleToasts={1}
        {...WEB_ROOT_PROPS}
      >
        <ReplacedToastDismisser />
        <Toast.Viewport
          label={t('common.notifications')}
          offset={{ [edge]: offset, left: windowWidth - width - right, right }}
          // The web app's dialogs are portals, and a toast must be above them.
          portalToRoot={capabilities.hasDialogPortals}
          width={width}
          {...{ [edge]: edgeInset }}
          {...PHONE_VIEWPORT_PROPS}
        >
          <Toast.List renderItem={(itemProps) => <ToastItem {...itemProps} />} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}
