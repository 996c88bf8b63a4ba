import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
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

/** No zone changed its clocks on it, so any time can be chosen, also one that the device's own clock skips today. */
const DAY_WITH_EVERY_HOUR = '2024-01-10';

/** Its value is what a calendar or a clock shows. The caller knows in which time zone. */
export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isDate = mode === 'date';
  const shown = value ? (isDate ? format.date(value) : format.timeOfDay(value)) : t('common.choose');

  // Android's dialog outlives the render that opened it.
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange));
  const choose = (picked: Date) => latestOnChange.current(isDate ? deviceDate(picked) : deviceTime(picked));

  function pickerProps() {
    const chosen = value && (isDate ? deviceInstant(value, '12:00') : deviceInstant(DAY_WITH_EVERY_HOUR, value));
    return { mode, value: chosen || new Date(), onValueChange: (_event: unknown, picked: Date) => choose(picked) };
  }

  function open() {
    // As a component, Android's dialog would go back to its first value at every render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps());
    setIsWheelOpen(!isWheelOpen);
    // The wheel reports only a change, so what it opens on could not be chosen otherwise.
    if (!value) choose(new Date());
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[controlStyles.box, { justifyContent: 'center' }, field.problem ? controlStyles.invalid : null]}
      >
        <Text>{shown}</Text>
      </Touchable>
      {isWheelOpen && <DateTimePicker {...pickerProps()} display="spinner" locale={language} />}
    </Field>
  );
}
