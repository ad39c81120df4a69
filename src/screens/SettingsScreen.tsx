import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountSection } from '@/components/settings/AccountSection';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { SettingsLink } from '@/components/settings/SettingsLink';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';
import type { ScreenProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title={t('settings.title')} contentWidth="form">
      <ScrollContent gap={0}>
        <AccountSection />
        <SubscriptionSection />
        <ThemeSection />
        <SectionHeader title={t('settings.more')} />
        <SettingsLink
          isFirst
          icon="sync-outline"
          title={t('syncStatus.title')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <SettingsLink
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsLink
          isLast
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant="outline"
              label={t('settings.signOut.action')}
              onPress={() => setOpenSheet('signOut')}
            />
            <Button
              variant="danger"
              label={t('settings.deleteAccount.action')}
              onPress={() => setOpenSheet('deleteAccount')}
            />
          </ButtonRow>
          <Text variant="caption" color="textSecondary" align="center">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
      </ScrollContent>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.lg, marginTop: SPACING.xl },
});
