import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, colors, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';

import type { ChoiceProps } from './form/ChoiceField';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between two to four views of a screen, in one line. `label` is only spoken. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            testID={option.testID}
            activeColor={isSelected ? colors.page : colors.line}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="action" isCentered style={[styles.name, isSelected && { color: colors.text }]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: tones.brand.tint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.page, borderColor: colors.fieldLine, boxShadow: CARD_SHADOW },
  name: { fontSize: 13, lineHeight: 18, color: colors.brandDeep },
});
