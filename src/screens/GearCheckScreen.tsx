import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedEventScreen } from '@/components/events/ClosedEventScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { GearCheck } from '@/components/gearCheck/GearCheck';
import type { ScreenProps } from '@/types/navigation';

export function GearCheckScreen({ route }: ScreenProps<'GearCheck'>): ReactElement {
  const { t } = useTranslation();
  const title = t('gearCheck.title');
  return (
    <EventLoader eventId={route.params.eventId} title={title}>
      {(view) =>
        view.event.status === 'closed' ? (
          <ClosedEventScreen
            view={view}
            title={title}
            message={t('common.closedEvent.reopenToScan')}
          />
        ) : (
          <GearCheck key={view.event.id} view={view} />
        )
      }
    </EventLoader>
  );
}
