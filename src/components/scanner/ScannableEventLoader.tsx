import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedEventScreen } from '@/components/events/ClosedEventScreen';
import { EventLoader } from '@/components/events/EventLoader';

/** An `EventLoader` that calls `children` only for an active event, and otherwise offers Reopen. */
export function ScannableEventLoader({
  eventId,
  title,
  children,
}: ComponentProps<typeof EventLoader>): ReactElement {
  const { t } = useTranslation();
  const closedMessage = t('common.closedEvent.reopenToScan');
  return (
    <EventLoader eventId={eventId} title={title}>
      {(view) =>
        view.event.status === 'closed' ? (
          <ClosedEventScreen view={view} title={title} message={closedMessage} />
        ) : (
          children(view)
        )
      }
    </EventLoader>
  );
}
