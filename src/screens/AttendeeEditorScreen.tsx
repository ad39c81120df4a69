import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttendeeFormFields } from '@/components/attendees/AttendeeFormFields';
import { EventFormScreen } from '@/components/events/EventFormScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SaveButtons } from '@/components/ui/SaveButtons';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { pickChangedFields } from '@/domain/fields';
import { type AttendeeFields, attendeeSchema } from '@/domain/schemas/attendeeSchema';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';
import { showToast } from '@/platform/feedback';
import type { Attendee } from '@/types/models';
import type { ScreenProps } from '@/types/navigation';

export function AttendeeEditorScreen({ route }: ScreenProps<'AttendeeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, attendeeId } = route.params;
  const title = t(attendeeId ? 'person.edit' : 'people.editor.newTitle');
  return (
    <EventLoader eventId={eventId} title={title}>
      {(view) => {
        const attendee = view.attendees.find(({ id }) => id === attendeeId);
        if (attendeeId && !attendee) return null;
        return <AttendeeEditor title={title} view={view} attendee={attendee} />;
      }}
    </EventLoader>
  );
}

interface AttendeeEditorProps {
  title: string;
  view: EventView;
  /** Undefined for a new attendee. */
  attendee?: Attendee;
}

function AttendeeEditor({ title, view, attendee }: AttendeeEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addAttendees, updateAttendee } = useCommands();
  const eventId = view.event.id;
  const [initialValues] = useState({
    name: attendee?.name ?? '',
    contact: attendee?.contact ?? '',
  });
  const form = useForm({ resolver: zodResolver(attendeeSchema), defaultValues: initialValues });

  async function storeAttendee(fields: AttendeeFields): Promise<void> {
    if (attendee) {
      await updateAttendee(eventId, attendee.id, pickChangedFields(fields, initialValues) ?? {});
    } else {
      await addAttendees(eventId, [fields]);
      showToast({ tone: 'success', title: t('people.editor.added', { name: fields.name }) });
    }
  }

  const { runAction, errorMessage } = useAsyncAction((shouldAddAnother: boolean) =>
    form.handleSubmit(async (fields) => {
      await storeAttendee(fields);
      form.reset(shouldAddAnother ? initialValues : fields, { keepFieldsRef: true });
      if (shouldAddAnother) form.setFocus('name');
      else navigation.goBack();
    })(),
  );

  return (
    <EventFormScreen
      view={view}
      title={title}
      contentWidth="form"
      errorMessage={errorMessage}
      footer={
        <SaveButtons
          onSave={() => runAction(false)}
          onSaveAndAddAnother={attendee ? undefined : () => runAction(true)}
        />
      }
    >
      <ScrollContent>
        <AttendeeFormFields
          form={form}
          otherAttendees={view.attendees.filter(({ id }) => id !== attendee?.id)}
          autoFocus={!attendee}
          onSubmit={() => runAction(false)}
        />
        {!attendee && (
          <ListRow
            title={t('people.paste.title')}
            subtitle={t('people.editor.pasteDetail')}
            leading={<IconTile icon="clipboard-outline" />}
            onPress={() => navigation.dispatch(StackActions.replace('PasteNames', { eventId }))}
            hasChevron
            isFirst
            isLast
          />
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedEdits={form.formState.isDirty} />
    </EventFormScreen>
  );
}
