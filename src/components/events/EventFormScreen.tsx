import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';

import { ClosedEventScreen } from './ClosedEventScreen';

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
  mainAction,
  children,
  ...screenProps
}: EventFormScreenProps): ReactElement {
  const { t } = useTranslation();
  if (view.event.status === 'closed') {
    const message = t('common.closedEvent.reopenToEdit');
    return <ClosedEventScreen view={view} message={message} {...screenProps} />;
  }

  return (
    <Screen
      exit="close"
      subtitle={view.event.name}
      banner={<SyncBanner />}
      footer={footer}
      mainAction={mainAction}
      actionError={{ message: errorMessage }}
      {...screenProps}
    >
      {children}
    </Screen>
  );
}
