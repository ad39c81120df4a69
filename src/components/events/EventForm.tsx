import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { type EventFields, eventSchema } from '@/domain/schemas/eventSchema';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { EventDateFields } from './EventDateFields';
import { EventFormScreen } from './EventFormScreen';

interface EventFormProps {
  title: string;
  initialFields: EventFields;
  /** Undefined for a new event. */
  view?: EventView;
  saveEvent: (fields: EventFields) => Promise<unknown>;
  onSaved: () => void;
}

export function EventForm({
  title,
  initialFields,
  view,
  saveEvent,
  onSaved,
}: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(eventSchema),
    // Fields that the user has not edited follow changes made on another device.
    values: initialFields,
    resetOptions: { keepDirtyValues: true },
  });
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    handleSubmit(async (fields) => {
      await saveEvent(fields);
      reset(fields, { keepDirtyValues: false });
      onSaved();
    })(),
  );

  const footer = <Button label={t('common.save')} isLoading={isRunning} onPress={runAction} />;

  const children = (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t('events.editor.name')}
          placeholder={t('events.editor.namePlaceholder')}
          autoFocus={initialFields.name === ''}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={runAction}
        />
        <EventDateFields control={control} />
        <FormTextField
          control={control}
          name="notes"
          label={t('events.editor.notes')}
          placeholder={t('events.editor.notesPlaceholder')}
          multiline
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedEdits={Object.values(formState.dirtyFields).some(Boolean)} />
    </>
  );

  const screenProps = { title, contentWidth: 'form', footer, children } as const;
  return view ? (
    <EventFormScreen view={view} errorMessage={errorMessage} {...screenProps} />
  ) : (
    <Screen exit="close" actionError={{ message: errorMessage }} {...screenProps} />
  );
}
