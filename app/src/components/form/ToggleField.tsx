import { StyleSheet, View } from 'react-native';

import { colors, radii, space, TOUCH_SIZE } from '@/constants/theme';

import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ToggleFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function ToggleField({ label, hint, value, onChange }: ToggleFieldProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      activeColor={colors.field}
      style={styles.row}
    >
      <Stack gap="xxs" grows>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={[styles.knob, value && { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radii.sm },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand, borderColor: colors.brand },
  knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.fieldLine },
});
