import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/events/EventForm';
import { EventLoader } from '@/components/events/EventLoader';
import type { EventFields } from '@/domain/schemas/eventSchema';
import { useCommands } from '@/hooks/useCommands';
import type { ScreenProps } from '@/types/navigation';

const EMPTY_FIELDS: EventFields = { name: '', startDate: null, endDate: null, notes: '' };

function pickEventFields({ name, startDate, endDate, notes }: EventFields): EventFields {
  return { name, startDate, endDate, notes };
}

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  const eventId = route.params?.eventId;
  const returnToEvents = (): void => navigation.popTo('Events');

  if (!eventId) {
    return (
      <EventForm
        title={t('events.newEvent')}
        initialFields={EMPTY_FIELDS}
        saveEvent={commands.createEvent}
        onSaved={returnToEvents}
      />
    );
  }
  return (
    <EventLoader eventId={eventId} title={t('events.editor.editTitle')}>
      {(view) => (
        <EventForm
          title={t('events.editor.editTitle')}
          initialFields={pickEventFields(view.event)}
          view={view}
          saveEvent={(fields) => commands.updateEvent(eventId, fields)}
          onSaved={returnToEvents}
        />
      )}
    </EventLoader>
  );
}
