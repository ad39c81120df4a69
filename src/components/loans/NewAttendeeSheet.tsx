import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttendeeFormFields } from '@/components/attendees/AttendeeFormFields';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Borrower } from '@/domain/attendeeChoices';
import type { EventView } from '@/domain/eventView';
import { type AttendeeFields, attendeeSchema } from '@/domain/schemas/attendeeSchema';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';

interface NewAttendeeSheetProps {
  view: EventView;
  header?: ReactNode;
  initialName: string;
  submitLabel: string;
  onAdded: (borrower: Borrower) => unknown;
  /** Returns to the list of attendees; omitted when that list is empty. */
  onBack?: () => void;
  onClose: () => void;
}

export function NewAttendeeSheet({
  view,
  header,
  initialName,
  submitLabel,
  onAdded,
  onBack,
  onClose,
}: NewAttendeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { addAttendees } = useCommands();
  const form = useForm({
    resolver: zodResolver(attendeeSchema),
    defaultValues: { name: initialName, contact: '' },
  });

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (fields: AttendeeFields) => {
    const [id] = await addAttendees(view.event.id, [fields]);
    if (id) await onAdded({ id, name: fields.name });
  });
  const submitForm = form.handleSubmit((fields) => runAction(fields));

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        {onBack && (
          <Button variant="outline" size="large" label={t('common.back')} onPress={onBack} />
        )}
        <Button size="large" label={submitLabel} isLoading={isRunning} onPress={submitForm} />
      </ButtonRow>
    </>
  );

  return (
    <FormSheet
      hasUnsavedEdits={form.formState.isDirty}
      title={t('loans.picker.addPerson')}
      header={header}
      footer={footer}
      onClose={onClose}
    >
      <AttendeeFormFields
        form={form}
        otherAttendees={view.attendees}
        autoFocus={!initialName}
        size="large"
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
