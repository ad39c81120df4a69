import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { GearCheck } from '@/components/gearCheck/GearCheck';
import { ClosedEventNotice } from '@/components/scanner/ClosedEventNotice';
import type { ScreenProps } from '@/types/navigation';

export function GearCheckScreen({ route }: ScreenProps<'GearCheck'>): ReactElement {
  const { t } = useTranslation();
  const title = t('gearCheck.title');
  return (
    <EventLoader eventId={route.params.eventId} title={title}>
      {(view) =>
        view.event.status === 'closed' ? (
          <ClosedEventNotice view={view} title={title} />
        ) : (
          <GearCheck key={view.event.id} view={view} />
        )
      }
    </EventLoader>
  );
}
