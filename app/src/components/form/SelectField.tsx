import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { space } from '@/constants/theme';

import { Icon } from '../Icon';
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
          // The native pickers do not read `aria-label`.
          accessibilityLabel={field.label}
          selectedValue={value ?? undefined}
          // By position, because a browser reports every value as text.
          onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
          style={[controlStyles.text, isWeb && [box, WITHOUT_ARROW]]}
          itemStyle={[controlStyles.text, styles.wheel]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
        {isWeb && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={18} />
          </View>
        )}
      </View>
    </Field>
  );
}

// A browser's own arrow touches the field's edge.
const WITHOUT_ARROW = { appearance: 'none', paddingEnd: space.xxl } as TextStyle;

const styles = StyleSheet.create({
  arrow: { position: 'absolute', end: space.sm, top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
  nativeBox: { paddingHorizontal: 0 },
  wheel: { height: 120 },
});
