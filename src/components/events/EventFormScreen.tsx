import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';

import { EventBanners } from './EventBanners';

interface EventFormScreenProps extends Omit<ComponentProps<typeof Screen>, 'exit' | 'banner'> {
  view: EventView;
  /** Why the last save failed. */
  errorMessage?: string | null;
}

/** A `Screen` that changes an event's records. While the event is closed, it has no controls. */
export function EventFormScreen({
  view,
  errorMessage,
  footer,
  children,
  ...screenProps
}: EventFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const headerProps = { exit: 'close', subtitle: view.event.name, ...screenProps } as const;

  if (view.event.status === 'closed') {
    return (
      <Screen banner={<EventBanners view={view} />} {...headerProps}>
        <ScrollContent>
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={t('item.closedEvent.title')}
            message={t('item.closedEvent.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const footerWithError = footer && (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {footer}
    </>
  );
  return (
    <Screen banner={<SyncBanner />} footer={footerWithError} {...headerProps}>
      {children}
    </Screen>
  );
}
