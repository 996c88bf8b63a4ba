import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './ChoiceField';
import { controlStyles, Field, type FieldProps } from './Field';

/** One of many, in the platform's own picker. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>) {
  const box = [controlStyles.box, field.problem ? controlStyles.invalid : null];
  const isWeb = Platform.OS === 'web';
  return (
    <Field {...field}>
      <View style={!isWeb && [box, styles.nativeBox]}>
        <Picker
          aria-label={field.label}
          selectedValue={value ?? undefined}
          // By position, because a browser reports every value as text.
          onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
          style={[controlStyles.text, isWeb && box]}
          itemStyle={[controlStyles.text, styles.wheel]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  nativeBox: { paddingHorizontal: 0 },
  wheel: { height: 120 },
});
