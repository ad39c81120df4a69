import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/DateField/DateField';
import type { EventFields } from '@/domain/schemas/eventSchema';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

const DATE_FIELD_NAMES = ['startDate', 'endDate'] as const;

export function EventDateFields({ control }: { control: Control<EventFields> }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <View style={[styles.dates, isWide && styles.wideDates]}>
      {DATE_FIELD_NAMES.map((name) => (
        <View key={name} style={isWide && styles.wideDate}>
          <Controller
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
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACING.lg },
  wideDates: { flexDirection: 'row' },
  wideDate: { flex: 1 },
});
