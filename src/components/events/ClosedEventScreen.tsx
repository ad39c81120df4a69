import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';

import { EventBanners } from './EventBanners';

interface ClosedEventScreenProps extends Omit<ComponentProps<typeof Screen>, 'children'> {
  view: EventView;
  /** What the user can do after reopening. */
  message: string;
}

/** Replaces a screen that changes an event while that event is closed. The banner offers Reopen. */
export function ClosedEventScreen({
  view,
  message,
  ...screenProps
}: ClosedEventScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      subtitle={view.event.name}
      exit="close"
      banner={<EventBanners view={view} />}
      {...screenProps}
    >
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('common.closedEvent.heading')}
          message={message}
        />
      </ScrollContent>
    </Screen>
  );
}
