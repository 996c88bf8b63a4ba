import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';
import { deviceDate, deviceInstant, deviceTime } from '@/utils/deviceTime';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlStyles, Field, type FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  /** Android has no picker for both at once. */
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty until chosen. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const shown = value ? (isDate ? format.date(value) : format.timeOfDay(value)) : t('common.choose');

  function choose(picked: Date) {
    // Android's picker is a dialog that closes itself; iOS's is a wheel under the field.
    if (Platform.OS === 'android') setOpenedAt(null);
    onChange(isDate ? deviceDate(picked) : deviceTime(picked));
  }

  function toggle() {
    const now = new Date();
    setOpenedAt(openedAt ? null : now);
    // The wheel reports only a change, so what it opens on could not be chosen otherwise.
    if (Platform.OS === 'ios' && !value) choose(now);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={toggle}
        style={[controlStyles.box, { justifyContent: 'center' }, field.problem ? controlStyles.invalid : null]}
      >
        <Text>{shown}</Text>
      </Touchable>
      {openedAt && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          locale={language}
          value={value ? deviceInstant(isDate ? value : deviceDate(openedAt), isDate ? '12:00' : value) : openedAt}
          onValueChange={(_event, picked) => choose(picked)}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </Field>
  );
}
