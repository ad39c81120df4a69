import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeatureList } from '@/components/subscription/FeatureList';
import { BrandHero } from '@/components/ui/BrandHero';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { SPACING } from '@/styles/tokens/layout';

const FORM_WIDTH = 460;
const CARD_OVERLAP = SPACING.xxl;
/** Keeps the submit button, which follows the last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** The first screen has no Back button, and on a phone it shows the app's name as its title. */
  isFirstScreen?: boolean;
  /** Shown under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  isFirstScreen = false,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDesktop } = useLayout();
  usePageTitle(title);

  const brandText = { title: t('common.appName'), subtitle: t('auth.tagline') };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isDesktop && (
        <BrandHero {...brandText} style={styles.brandPanel}>
          <FeatureList isOnHero />
        </BrandHero>
      )}
      <KeyboardAwareScrollView
        role="main"
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[
          isDesktop && styles.desktopContent,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {!isFirstScreen && (
          <View style={styles.backButton}>
            <IconButton
              variant={isDesktop ? 'tonal' : 'header'}
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          </View>
        )}
        {isDesktop ? (
          <View style={[styles.column, styles.desktopHeading]}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text color="textSecondary">{subtitle}</Text>
          </View>
        ) : (
          <BrandHero {...(isFirstScreen ? brandText : { title, subtitle })} style={styles.hero} />
        )}
        <View style={styles.column}>
          <Card style={isDesktop && styles.desktopCard}>{children}</Card>
          {footer}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The hero's colour fills the top inset, so the light status bar stays legible after scrolling.
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.heroStart },
    brandPanel: { width: '45%', alignItems: 'center', justifyContent: 'center' },
    scroller: { flex: 1, backgroundColor: colors.page },
    backButton: { position: 'absolute', top: SPACING.md, left: SPACING.lg, zIndex: 1 },
    hero: { marginBottom: -CARD_OVERLAP, paddingBottom: CARD_OVERLAP },
    column: {
      alignSelf: 'center',
      gap: SPACING.sm,
      width: '100%',
      maxWidth: FORM_WIDTH,
      paddingHorizontal: SPACING.lg,
    },
    desktopContent: { flexGrow: 1, justifyContent: 'center', paddingTop: 2 * SPACING.xxl },
    desktopHeading: { marginBottom: SPACING.xl },
    desktopCard: { gap: SPACING.lg, padding: SPACING.xl },
  });
