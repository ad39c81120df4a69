import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ItemPhotoField } from '@/components/photos/ItemPhotoField';
import { DuplicateNameWarning } from '@/components/ui/DuplicateNameWarning';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import type { ItemFormValues } from '@/domain/schemas/itemSchema';
import type { Item } from '@/types/models';

import { CategoryField } from './CategoryField';
import { CopyCountField } from './CopyCountField';
import { EarlierGearWarning } from './EarlierGearWarning';

interface ItemFormFieldsProps {
  form: UseFormReturn<ItemFormValues>;
  otherItems: readonly Item[];
  isNew: boolean;
  savedCount: number;
  onUploadingChange: (isUploading: boolean) => void;
}

const SINGLE_LINE_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
} as const;

export function ItemFormFields({
  form: { control, setFocus },
  otherItems,
  isNew,
  savedCount,
  onUploadingChange,
}: ItemFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [serial, copyCount] = useWatch({ control, name: ['serial', 'copyCount'] });
  const hasCopies = Number(copyCount) > 1;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('item.fields.name')}
        placeholder={t('item.editor.namePlaceholder')}
        autoFocus={isNew}
        onSubmitEditing={() => setFocus('makeModel')}
        {...SINGLE_LINE_PROPS}
      />
      {!hasCopies && (
        <DuplicateNameWarning
          control={control}
          otherRecords={otherItems}
          getMessage={(name) => t('item.editor.duplicateName', { name })}
        />
      )}
      {isNew && <EarlierGearWarning control={control} eventItems={otherItems} />}
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="makeModel"
          label={t('item.fields.makeModel')}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('serial')}
          {...SINGLE_LINE_PROPS}
        />
        <FormTextField
          control={control}
          name="serial"
          label={t('item.fields.serial')}
          placeholder={t('common.optional')}
          hint={hasCopies && serial ? t('item.editor.copies.serialHint') : undefined}
          autoCapitalize="characters"
          onSubmitEditing={() => setFocus('notes')}
          {...SINGLE_LINE_PROPS}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label={t('item.fields.notes')}
        placeholder={t('item.editor.notesPlaceholder')}
        multiline
      />
      <FieldRow>
        {isNew && <CopyCountField control={control} existingItems={otherItems} />}
        <Controller
          control={control}
          name="photoId"
          render={({ field }) => (
            <ItemPhotoField
              // Clears an upload's error when the form moves on to the next item.
              key={savedCount}
              photoId={field.value}
              onChange={field.onChange}
              onUploadingChange={onUploadingChange}
            />
          )}
        />
      </FieldRow>
    </>
  );
}
