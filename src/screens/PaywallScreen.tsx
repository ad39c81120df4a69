import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureList } from '@/components/subscription/FeatureList';
import { PaywallActions } from '@/components/subscription/PaywallActions';
import { PaywallLayout } from '@/components/subscription/PaywallLayout';
import { PlanPicker } from '@/components/subscription/PlanPicker';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { canLend, getEntitlementStatus } from '@/domain/entitlement';
import { useNow } from '@/hooks/useNow';
import { usePageTitle } from '@/hooks/usePageTitle';
import { usePaywall } from '@/hooks/usePaywall';
import { showToast } from '@/platform/feedback';
import type { ScreenProps } from '@/types/navigation';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const paywall = usePaywall();
  const nowMs = useNow();
  const hasLapsed = getEntitlementStatus(entitlement, nowMs) === 'lapsed';
  const shouldClose = useIsFocused() && canLend(entitlement, nowMs);
  usePageTitle(t('paywall.subscribe'));

  // An entitlement arrives by a purchase, a restore, or a check in the background.
  useEffect(() => {
    if (!shouldClose) return;
    showToast({ tone: 'success', title: t('paywall.activated') });
    navigation.popTo('Events');
  }, [shouldClose, navigation, t]);

  const footer = (
    <>
      {paywall.notice && <Banner {...paywall.notice} />}
      <PaywallActions paywall={paywall} />
    </>
  );

  return (
    <PaywallLayout footer={footer} onClose={navigation.goBack}>
      {hasLapsed && <Banner tone="warning" message={t('paywall.lapsed')} />}
      <FeatureList />
      <PlanPicker paywall={paywall} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('paywall.freeFeatures')}
      </Text>
    </PaywallLayout>
  );
}
