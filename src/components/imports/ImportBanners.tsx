import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventBanners } from '@/components/events/EventBanners';
import { Banner } from '@/components/ui/Banner';
import type { EventView } from '@/domain/eventView';
import { useIsOnline } from '@/hooks/useSyncStatus';

/** Replaces the usual offline banner, since reading a file is one action that cannot be queued. */
export function ImportBanners({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline || view.event.status === 'closed') return <EventBanners view={view} />;
  return (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={t('syncStatus.banner.offline')}
      message={t('imports.offlineMessage')}
    />
  );
}
