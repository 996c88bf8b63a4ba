import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayStripProps {
  /** Only spoken. */
  label: string;
  /** A week at most. */
  days: readonly CalendarDate[];
  value: CalendarDate | null;
  onChange(day: CalendarDate): void;
  today?: CalendarDate;
  /** Puts a dot under the days that have something on. */
  isMarked?(day: CalendarDate): boolean;
}

/** A week's days side by side, to choose one. */
export function DayStrip({ label, days, value, onChange, today, isMarked }: DayStripProps) {
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {days.map((day) => {
        const isSelected = day === value;
        const color = isSelected ? colors.onFill : colors.brandDeep;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={format.date(day, { weekday: 'long', day: 'numeric', month: 'long' })}
            testID={`day-${day}`}
            activeColor={isSelected ? colors.brandDeep : tones.brand.tint}
            onPress={() => onChange(day)}
            style={[styles.day, day === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.weekday, { color }]}>
              {format.date(day, { weekday: 'short' })}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.2} style={{ color: isSelected ? color : colors.text }}>
              {format.number(Number(day.slice(8)))}
            </Text>
            <View style={[styles.dot, isMarked?.(day) && { backgroundColor: color }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.fieldLine },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  weekday: { letterSpacing: 0, fontSize: 10 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
