import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedEventScreen } from '@/components/events/ClosedEventScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { Scanner } from '@/components/scanner/Scanner';
import type { ScreenProps } from '@/types/navigation';

export function ScannerScreen({ route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const title = t('scanner.title');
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
          <Scanner view={view} />
        )
      }
    </EventLoader>
  );
}
