import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { buildCopyNames, MAX_COPY_COUNT, parseCopyCount } from '@/domain/itemCopies';
import type { ItemFormValues } from '@/domain/schemas/itemSchema';
import type { Item } from '@/types/models';

interface CopyCountFieldProps {
  control: Control<ItemFormValues>;
  existingItems: readonly Item[];
}

export function CopyCountField({ control, existingItems }: CopyCountFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'copyCount' });
  const name = useWatch({ control, name: 'name' }).trim();
  const copyCount = parseCopyCount(value) ?? 1;
  const names = buildCopyNames(name, copyCount, existingItems);
  const hint =
    name && copyCount > 1
      ? t('item.editor.copies.preview', { firstName: names[0], lastName: names.at(-1) })
      : t('item.editor.copies.hint');

  const stepButtons = (
    <>
      <IconButton
        icon="remove"
        label={t('item.editor.copies.decrease')}
        disabled={copyCount === 1}
        onPress={() => onChange(String(copyCount - 1))}
      />
      <IconButton
        icon="add"
        label={t('item.editor.copies.increase')}
        disabled={copyCount === MAX_COPY_COUNT}
        onPress={() => onChange(String(copyCount + 1))}
      />
    </>
  );

  return (
    <TextField
      ref={ref}
      label={t('item.editor.copies.label')}
      hint={hint}
      error={fieldState.error?.message}
      accessory={stepButtons}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
