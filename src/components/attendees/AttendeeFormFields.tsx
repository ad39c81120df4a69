import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuplicateNameWarning } from '@/components/ui/DuplicateNameWarning';
import { FormTextField } from '@/components/ui/FormTextField';
import type { AttendeeFields } from '@/domain/schemas/attendeeSchema';
import type { ControlSize } from '@/styles/tokens/layout';
import type { Attendee } from '@/types/models';

interface AttendeeFormFieldsProps {
  form: UseFormReturn<AttendeeFields>;
  otherAttendees: readonly Attendee[];
  autoFocus: boolean;
  size?: ControlSize;
  onSubmit: () => void;
}

export function AttendeeFormFields({
  form: { control, setFocus },
  otherAttendees,
  autoFocus,
  size,
  onSubmit,
}: AttendeeFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('people.editor.name')}
        placeholder={t('people.editor.namePlaceholder')}
        size={size}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('contact')}
      />
      <DuplicateNameWarning
        control={control}
        otherRecords={otherAttendees}
        getMessage={(name) => t('people.editor.duplicateName', { name })}
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('people.editor.contact')}
        placeholder={t('common.optional')}
        hint={t('people.editor.contactHint')}
        size={size}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
