import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DuplicateNameWarning } from '@/components/ui/DuplicateNameWarning';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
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
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(attendeeSchema),
    defaultValues: { name: initialName, contact: '' },
  });

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (fields: AttendeeFields) => {
    const [id] = await addAttendees(view.event.id, [fields]);
    if (id) await onAdded({ id, name: fields.name });
  });
  const submitForm = handleSubmit((fields) => runAction(fields));

  const footer = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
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
      hasUnsavedEdits={formState.isDirty}
      title={t('loans.picker.addPerson')}
      header={header}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('loans.picker.name')}
        size="large"
        autoFocus={!initialName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('contact')}
      />
      <DuplicateNameWarning
        control={control}
        otherRecords={view.attendees}
        getMessage={(name) => t('loans.picker.duplicateName', { name })}
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('loans.picker.contact')}
        placeholder={t('loans.picker.contactPlaceholder')}
        size="large"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
