import { StyleSheet, View } from 'react-native';

import { colors, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';

import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** The colour of a small bar before the label. */
  swatch?: string;
  testID?: string;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', swatch, testID }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      activeColor={isSelected ? colors.brandDeep : tones.brand.tint}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {swatch && (
        <View style={[styles.swatch, { backgroundColor: swatch }, isSelected && { borderColor: colors.onFill }]} />
      )}
      <Text variant="action" style={{ color: isSelected ? colors.onFill : colors.brandDeep }}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One of a few, all in view. `label` is only spoken. */
export function Choices<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row gap="xs" wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          testID={option.testID}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function ChoiceField<Value>({ hint, problem, ...choice }: FieldProps & ChoiceProps<Value>) {
  return (
    <Field label={choice.label} hint={hint} problem={problem}>
      <Choices {...choice} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.page,
  },
  swatch: { width: 20, height: 9, borderRadius: 2, borderWidth: 1, borderColor: colors.muted },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
});
