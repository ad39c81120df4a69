import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';

import { EventBanners } from './EventBanners';

/** Replaces a scanning screen while its event is closed. The banner offers Reopen. */
export function ClosedEventScreen({
  view,
  title,
}: {
  view: EventView;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      subtitle={view.event.name}
      exit="close"
      banner={<EventBanners view={view} />}
    >
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('scanner.closed.title')}
          message={t('scanner.closed.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
