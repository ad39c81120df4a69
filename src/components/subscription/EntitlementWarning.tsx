import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { expiresDuringEvent, getEntitlementStatus, getGraceEndMs } from '@/domain/entitlement';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatDateTime } from '@/i18n/formatDate';
import type { Event } from '@/types/models';

/** Warns that lending will stop unless the store is reached, since an event may have no signal. */
export function EntitlementWarning({ event }: { event: Event }): ReactElement | null {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const status = getEntitlementStatus(entitlement, useNow());
  const { expiresAt } = entitlement;
  if (expiresAt === null) return null;

  const isExpiring = status === 'active' && expiresDuringEvent(expiresAt, event);
  if (!isExpiring && status !== 'grace') return null;

  const graceEndDate = formatDateTime(getGraceEndMs(expiresAt));
  const text = isExpiring
    ? {
        title: t('paywall.warning.expiringTitle', { date: formatDate(expiresAt) }),
        message: t('paywall.warning.expiringMessage'),
      }
    : {
        title: t('paywall.warning.graceTitle'),
        message: t('paywall.warning.graceMessage', { graceEndDate }),
      };
  return <Banner isFullWidth tone="warning" icon="card-outline" {...text} />;
}
