import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { canLend, getEntitlementStatus } from '@/domain/entitlement';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/i18n/formatDate';
import type { Entitlement } from '@/types/models';

import { SettingsLink } from './SettingsLink';

const STATUS_TONES = { active: 'success', grace: 'warning', lapsed: 'danger' } as const;

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entitlement } = useEntitlement();
  const nowMs = useNow();
  return (
    <>
      <SectionHeader title={t('settings.subscription.title')} />
      <StatusRow entitlement={entitlement} nowMs={nowMs} />
      {!canLend(entitlement, nowMs) && (
        <SettingsLink
          icon="pricetags-outline"
          title={t('paywall.subscribe')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ManageRow />
    </>
  );
}

function StatusRow({
  entitlement,
  nowMs,
}: {
  entitlement: Entitlement;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.subscription' });
  const { plan, expiresAt } = entitlement;
  const status = getEntitlementStatus(entitlement, nowMs);
  const leading = <IconTile icon="card-outline" />;
  if (status === 'none' || plan === null) {
    return (
      <ListRow
        isFirst
        leading={leading}
        title={t('withoutPlan')}
        subtitle={t('withoutPlanDetail')}
      />
    );
  }
  return (
    <ListRow
      isFirst
      leading={leading}
      title={t(`plan.${plan}`)}
      subtitle={expiresAt ? t(`detail.${status}`, { date: formatDate(expiresAt) }) : undefined}
      trailing={<Chip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
    />
  );
}

function ManageRow(): ReactElement {
  const { t } = useTranslation();
  const { managementUrl } = useEntitlement().billing;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = (): void => setIsHelpOpen(false);

  function openManagement(): void {
    if (managementUrl) Linking.openURL(managementUrl).catch(() => setIsHelpOpen(true));
    else setIsHelpOpen(true);
  }

  return (
    <>
      <SettingsLink
        isLast
        icon="open-outline"
        title={t('settings.subscription.manage')}
        onPress={openManagement}
      />
      {isHelpOpen && (
        <Sheet
          title={t('settings.subscription.manage')}
          footer={<Button label={t('common.done')} onPress={closeHelp} />}
          onClose={closeHelp}
        >
          <Text color="textSecondary">{t('settings.subscription.manageOnPhone')}</Text>
        </Sheet>
      )}
    </>
  );
}
