import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandHero } from '@/components/ui/BrandHero';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

const WIDE_PANEL_WIDTH = 520;

interface PaywallLayoutProps {
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Fills a phone's screen, and is a centred card on a wider one. Close and `footer` stay in view. */
export function PaywallLayout({ footer, onClose, children }: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const padding = isWide ? SPACING.xl : SPACING.lg;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.page, isWide && styles.widePage]}>
        <View style={isWide ? styles.widePanel : styles.page}>
          <View style={styles.closeButton}>
            <IconButton variant="header" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView bounces={false} tabIndex={0}>
            <BrandHero title={t('paywall.title')} subtitle={t('paywall.subtitle')} />
            <View style={[styles.content, { padding }]}>{children}</View>
          </ScrollView>
          <View
            style={[
              styles.footer,
              { paddingHorizontal: padding, paddingBottom: isWide ? SPACING.sm : insets.bottom },
            ]}
          >
            {footer}
          </View>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.heroStart },
    page: { flex: 1, backgroundColor: colors.page },
    widePage: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
    widePanel: {
      width: WIDE_PANEL_WIDTH,
      maxHeight: '100%',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    closeButton: { position: 'absolute', top: SPACING.md, right: SPACING.lg, zIndex: 1 },
    content: { gap: SPACING.lg },
    footer: {
      gap: SPACING.md,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });
