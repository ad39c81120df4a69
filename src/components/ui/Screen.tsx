import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenLayoutContext } from '@/contexts/ScreenLayoutContext';
import { useLayout } from '@/hooks/useLayout';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import {
  CONTENT_WIDTH,
  type ContentWidth,
  DESKTOP_ACTION_WIDTH,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/styles/tokens/layout';

import { Button } from './Button';
import { ErrorBanner, type ErrorBannerProps } from './ErrorBanner';
import { DesktopHeader } from './Header/DesktopHeader';
import { PhoneHeader } from './Header/PhoneHeader';
import type { HeaderAction, HeaderProps } from './Header/types';
import { ToastOffset } from './Toast/ToastOffset';

interface ScreenProps extends Omit<HeaderProps, 'leadingAction'> {
  /** The button that leaves the screen. */
  exit?: 'back' | 'close' | 'none';
  contentWidth?: ContentWidth;
  /** Full-width banners under the header. */
  banner?: ReactNode;
  /** The main actions. They stay in view, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Why an action failed. Shown in the footer, or under the header if there is none. */
  actionError?: ErrorBannerProps;
  /** Usually a `ScrollContent` or a `VirtualList`. */
  children: ReactNode;
}

/** Owns a screen's header, page title, safe areas and keyboard avoidance. */
export function Screen({
  exit = 'back',
  contentWidth = 'regular',
  banner,
  footer: customFooter,
  actionError,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isWide, isDesktop, gutter } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const { mainAction } = headerProps;
  const footer = mainAction && !isDesktop ? <Button {...mainAction} /> : customFooter;
  const maxWidth = CONTENT_WIDTH[contentWidth];
  const bottomInset = footer ? 0 : insets.bottom;
  const layout = useMemo(() => ({ maxWidth, bottomInset }), [maxWidth, bottomInset]);

  // In a wide window, an editor is a card that ends with its actions instead of filling it.
  const isFormCard = isWide && contentWidth === 'form' && exit === 'close' && Boolean(footer);
  usePageTitle(headerProps.title);

  const leadingAction: HeaderAction | undefined =
    exit === 'none'
      ? undefined
      : {
          icon: exit === 'back' ? 'chevron-back' : 'close',
          label: t(`common.${exit}`),
          onPress: navigation.goBack,
        };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so its inset is not needed while it is open.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {isDesktop && <View style={[styles.statusBar, { height: insets.top }]} />}
      {isDesktop ? (
        <View style={[styles.column, { maxWidth }]}>
          <DesktopHeader leadingAction={leadingAction} {...headerProps} />
          {banner}
          {actionError && !footer ? <ErrorBanner isFullWidth {...actionError} /> : null}
        </View>
      ) : (
        <View>
          <PhoneHeader leadingAction={leadingAction} {...headerProps} />
          {banner}
        </View>
      )}
      <View style={isFormCard ? styles.formCard : styles.body}>
        <View style={isFormCard ? styles.formFields : styles.body}>
          <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        </View>
        {footer ? (
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footerHeight > 0 && <ToastOffset offset={footerHeight - insets.bottom + SPACING.md} />}
            <View
              style={[styles.column, styles.footerActions, { maxWidth, paddingHorizontal: gutter }]}
            >
              {actionError && <ErrorBanner {...actionError} />}
              <View
                style={[
                  styles.footerActions,
                  (isDesktop || isFormCard) && styles.desktopFooterActions,
                ]}
              >
                {footer}
              </View>
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    // A large tablet has the desktop layout, under a status bar with light text.
    statusBar: { backgroundColor: colors.header },
    column: { width: '100%', alignSelf: 'center' },
    body: { flex: 1 },
    formCard: {
      flexShrink: 1,
      alignSelf: 'center',
      width: CONTENT_WIDTH.form - 2 * SPACING.xxl,
      marginTop: SPACING.lg,
      marginBottom: SPACING.xl,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.card,
    },
    formFields: { flexShrink: 1, paddingTop: SPACING.sm },
    footer: {
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    footerActions: { gap: SPACING.sm },
    desktopFooterActions: {
      alignSelf: 'flex-end',
      minWidth: DESKTOP_ACTION_WIDTH,
      maxWidth: '100%',
    },
  });
