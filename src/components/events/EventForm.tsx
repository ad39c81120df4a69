import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField/DateField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { type EventFields, eventSchema } from '@/domain/eventSchema';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

const DATE_FIELD_NAMES = ['startDate', 'endDate'] as const;

interface EventFormProps {
  title: string;
  initialFields: EventFields;
  banner?: ReactElement;
  saveEvent: (fields: EventFields) => Promise<unknown>;
  onSaved: () => void;
}

export function EventForm({
  title,
  initialFields,
  banner,
  saveEvent,
  onSaved,
}: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(eventSchema),
    // Fields that the user has not edited follow changes made on another device.
    values: initialFields,
    resetOptions: { keepDirtyValues: true },
  });
  const startDate = useWatch({ control, name: 'startDate' });
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    handleSubmit(async (fields) => {
      await saveEvent(fields);
      reset(fields, { keepDirtyValues: false });
      onSaved();
    })(),
  );

  const footer = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label={t('common.save')} isLoading={isRunning} onPress={runAction} />
    </>
  );

  return (
    <Screen title={title} exit="close" contentWidth="form" banner={banner} footer={footer}>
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
        <FormTextField
          control={control}
          name="notes"
          label={t('events.editor.notes')}
          placeholder={t('events.editor.notesPlaceholder')}
          multiline
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedEdits={Object.values(formState.dirtyFields).some(Boolean)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACING.lg },
  wideDates: { flexDirection: 'row' },
  wideDate: { flex: 1 },
});
