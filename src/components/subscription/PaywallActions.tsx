import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PaywallState } from '@/hooks/usePaywall';
import { MAX_HEADER_FONT_SCALE } from '@/styles/tokens/typography';

export function PaywallActions({ paywall }: { paywall: PaywallState }): ReactElement {
  const { t } = useTranslation();
  const { canPurchase, selectedPlan, runningRequest, submitRequest } = paywall;
  const restoreProps = {
    isLoading: runningRequest === 'restore',
    onPress: () => submitRequest('restore'),
  };

  if (!canPurchase) {
    return (
      <View>
        <Button variant="gold" label={t('paywall.onPhone.check')} {...restoreProps} />
        <LegalLinks />
      </View>
    );
  }
  const purchaseLabel = selectedPlan
    ? t(`paywall.plans.${selectedPlan.plan}.subscribe`, { price: selectedPlan.displayPrice })
    : t('paywall.subscribe');
  return (
    <>
      <Button
        variant="gold"
        label={purchaseLabel}
        disabled={!selectedPlan}
        isLoading={runningRequest !== null && runningRequest !== 'restore'}
        onPress={() => selectedPlan && submitRequest(selectedPlan.plan)}
      />
      <View>
        <Text
          variant="detail"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t('paywall.renewal')}
        </Text>
        <LegalLinks>
          <Button variant="link" label={t('paywall.restore')} {...restoreProps} />
        </LegalLinks>
      </View>
    </>
  );
}
