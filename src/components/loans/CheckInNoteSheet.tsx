import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CheckableRow } from '@/components/ui/CheckableRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import type { EventView } from '@/domain/eventView';
import { damageSchema } from '@/domain/schemas/damageSchema';
import { useHandoverSheet } from '@/hooks/useHandoverSheet';
import type { Item } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

import { LoanItemHeader } from './LoanItemHeader';

interface CheckInNoteSheetProps {
  view: EventView;
  item: Item;
  /** Called on dismissal, and also after the check-in is stored. */
  onClose: () => void;
}

export function CheckInNoteSheet({ view, item, onClose }: CheckInNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shownView, submitHandover } = useHandoverSheet(view, onClose);
  const currentItem = shownView.itemsById.get(item.id) ?? item;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(damageSchema),
    defaultValues: { note: '', shouldRetire: false },
  });
  const { value: shouldRetire, onChange: setShouldRetire } = useController({
    control,
    name: 'shouldRetire',
  }).field;

  const validateAndCheckIn = handleSubmit((damage) =>
    submitHandover(({ checkInItems }) => checkInItems([currentItem], damage)),
  );

  function submitForm(): void {
    // Validation is asynchronous, so `checkInItems` runs too late to detect a second tap itself.
    if (!isHandlingSecondTap()) void validateAndCheckIn();
  }

  return (
    <FormSheet
      title={t('loans.note.title')}
      header={<LoanItemHeader view={shownView} item={currentItem} />}
      footer={
        <Button
          size="large"
          icon="arrow-down"
          label={t(shouldRetire ? 'loans.note.checkInAndRetire' : 'loans.checkIn')}
          onPress={submitForm}
        />
      }
      hasUnsavedEdits={Boolean(formState.dirtyFields.note)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('loans.note.label')}
        placeholder={t('loans.note.placeholder')}
        hint={t('loans.note.hint')}
        multiline
        autoFocus
      />
      <CheckableRow
        isChecked={shouldRetire}
        title={t('loans.note.retire')}
        subtitle={t('loans.note.retireDetail')}
        isHighlighted={shouldRetire}
        isFirst
        isLast
        onPress={() => setShouldRetire(!shouldRetire)}
      />
    </FormSheet>
  );
}
