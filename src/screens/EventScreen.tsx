import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { EventOverview } from '@/components/events/EventOverview';
import type { ScreenProps } from '@/types/navigation';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EventLoader eventId={route.params.eventId} title={t('event.title')}>
      {(view) => <EventOverview key={view.event.id} view={view} />}
    </EventLoader>
  );
}
