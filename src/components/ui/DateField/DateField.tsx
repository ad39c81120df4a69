import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { formatDateRange } from '@/i18n/formatDate';
import { SPACING } from '@/styles/tokens/layout';
import { formatCalendarDate, parseCalendarDate } from '@/utils/calendarDates';

import { Button } from '../Button';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { InputFrame } from '../InputFrame';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateFieldProps } from './types';

/** The system date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DateField({
  value,
  onChange,
  minimumDate,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const earliestDate = minimumDate ? parseCalendarDate(minimumDate) : undefined;
  const displayText = formatDateRange(value, null) || t('common.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    const currentDate = value ? parseCalendarDate(value) : (earliestDate ?? new Date());
    // The iOS calendar shows an earlier date as `minimumDate`, without reporting a change.
    const initialDate = earliestDate && currentDate < earliestDate ? earliestDate : currentDate;
    if (Platform.OS !== 'android') return setDraftDate(initialDate);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate: earliestDate,
      onValueChange: (_event, date) => confirmDate(date),
    });
  }

  function confirmDate(date: Date): void {
    onChange(formatCalendarDate(date));
    setDraftDate(null);
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearField', { label: field.label })}
      onPress={() => onChange(null)}
    />
  );

  return (
    <Field {...field}>
      <InputFrame
        icon="calendar-outline"
        isInvalid={Boolean(field.error)}
        accessory={value ? clearButton : null}
      >
        <Touchable
          aria-label={field.label}
          aria-valuetext={displayText}
          onPress={openPicker}
          style={styles.value}
        >
          <Text color={value ? 'text' : 'textSecondary'}>{displayText}</Text>
        </Touchable>
      </InputFrame>
      {draftDate && (
        <Sheet
          title={field.label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={draftDate}
            minimumDate={earliestDate}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.md },
  calendar: { alignSelf: 'center' },
});
