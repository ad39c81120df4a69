import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField/DateField';
import { FieldRow } from '@/components/ui/FieldRow';
import type { EventFields } from '@/domain/schemas/eventSchema';

const DATE_FIELD_NAMES = ['startDate', 'endDate'] as const;

export function EventDateFields({ control }: { control: Control<EventFields> }): ReactElement {
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <FieldRow>
      {DATE_FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: ['endDate'] }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`events.editor.${name}`)}
              value={field.value}
              minimumDate={name === 'endDate' ? startDate : null}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FieldRow>
  );
}
