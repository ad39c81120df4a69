import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { getAnnualSavingPercent } from '@/domain/entitlement';
import type { PaywallState } from '@/hooks/usePaywall';
import { useStyles } from '@/hooks/useStyles';
import type { StorePlan } from '@/platform/billing/types';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

import { PlanCard } from './PlanCard';

function getSavingPercent({ plan, price }: StorePlan, plans: StorePlan[]): number {
  const monthlyPlan = plans.find((storePlan) => storePlan.plan === 'monthly');
  return plan === 'annual' && monthlyPlan ? getAnnualSavingPercent(monthlyPlan.price, price) : 0;
}

/** The store's plans, or the reason that there are none to choose from. */
export function PlanPicker({ paywall }: { paywall: PaywallState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { plans } = paywall;

  if (!paywall.canPurchase) {
    return (
      <Card variant="highlighted">
        <RowContent
          leading={<IconTile icon="phone-portrait-outline" tone="warning" />}
          title={t('paywall.onPhone.title')}
        />
        <Text color="textSecondary">{t('paywall.onPhone.message')}</Text>
      </Card>
    );
  }
  if (paywall.hasPlansError) {
    return (
      <Card>
        <RowContent
          leading={<IconTile icon="cloud-offline-outline" tone="danger" />}
          title={t('paywall.plansUnavailable')}
        >
          <Text variant="detail" color="textSecondary">
            {t('paywall.failures.unreachable')}
          </Text>
        </RowContent>
        <Button variant="tonal" label={t('common.retry')} onPress={paywall.reloadPlans} />
      </Card>
    );
  }
  if (!plans) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
        <View style={styles.skeleton} />
        <View style={styles.skeleton} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('paywall.plansLabel')} style={styles.list}>
      {plans.map((storePlan) => (
        <PlanCard
          key={storePlan.plan}
          storePlan={storePlan}
          savingPercent={getSavingPercent(storePlan, plans)}
          isSelected={storePlan === paywall.selectedPlan}
          onSelect={() => paywall.selectPlan(storePlan.plan)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: SPACING.md },
    skeleton: { height: 70, borderRadius: RADIUS.card, backgroundColor: colors.border },
  });
