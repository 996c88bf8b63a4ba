import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import type { DateTimeFieldProps } from './DateTimeField';
import { controlStyles, Field } from './Field';

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const box = StyleSheet.flatten([controlStyles.box, controlStyles.text, field.problem ? controlStyles.invalid : null]);
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        // Without it, the year takes six digits.
        max={mode === 'date' ? '2999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...(box as CSSProperties),
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          paddingInline: `${space.md - 1}px ${space.sm}px`,
        }}
      />
    </Field>
  );
}
