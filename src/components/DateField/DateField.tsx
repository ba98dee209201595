import { useRef } from 'react';
import { type FieldValues, type Path, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { parseCalendarDate } from '../../lib/calendar';
import { spacing } from '../../theme/tokens';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { TextField } from '../TextField';

export interface DateFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The value is "year-month-day" as typed; `parseCalendarDate` normalises it. */
  name: Path<Values>;
  label: string;
  isOptional?: boolean;
}

function isPlausibleBirthDate(text: string): boolean {
  const date = parseCalendarDate(text);
  return date !== null && date >= '1900' && Date.parse(date) <= Date.now();
}

/** A date of birth in three number fields, which is quicker than a picker for a distant year. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  label,
  isOptional = false,
}: DateFieldProps<Values>) {
  const { t } = useTranslation();
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: value =>
        (isOptional && !/\d/.test(value)) || isPlausibleBirthDate(value) || t('common.invalidDate'),
    },
  });
  const [year = '', month = '', day = ''] = String(field.value).split('-');

  function changeParts(...parts: string[]): void {
    field.onChange(parts.map(part => part.replace(/\D/g, '')).join('-'));
  }

  function changeDay(text: string): void {
    changeParts(year, month, text);
    if (text.length === 2) {
      monthRef.current?.focus();
    }
  }

  function changeMonth(text: string): void {
    changeParts(year, text, day);
    if (text.length === 2) {
      yearRef.current?.focus();
    }
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="rowTitle">{label}</Text>
      <View style={styles.parts}>
        <TextField
          ref={field.ref}
          label={t('common.day')}
          value={day}
          onChangeText={changeDay}
          inputMode="numeric"
          autoComplete="birthdate-day"
          maxLength={2}
          style={styles.shortPart}
        />
        <TextField
          ref={monthRef}
          label={t('common.month')}
          value={month}
          onChangeText={changeMonth}
          inputMode="numeric"
          autoComplete="birthdate-month"
          maxLength={2}
          style={styles.shortPart}
        />
        <TextField
          ref={yearRef}
          label={t('common.year')}
          value={year}
          onChangeText={text => changeParts(text, month, day)}
          inputMode="numeric"
          autoComplete="birthdate-year"
          maxLength={4}
          returnKeyType="done"
          style={styles.longPart}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  parts: { flexDirection: 'row', gap: spacing.md },
  shortPart: { flex: 2 },
  longPart: { flex: 3 },
});
