import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { HEAT_LEVELS, heatLevel, HEATMAP_WEEKS, heatmapStart } from '@jiu-jitsu/domain/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, fonts, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n/format';

interface HeatmapProps {
  today: CalendarDate;
  days: { date: CalendarDate; count: number }[];
}

const FILLS = [tones.brand.tint, '#A5C882', tones.success.solid, '#2B4A12'] as const;
const CELL = 10;
const STEP = 12;
const LABELS = 14;

function Weeks({ start, weeks, today, days }: HeatmapProps & { start: CalendarDate; weeks: number }) {
  const format = useFormat();
  const counts = new Map(days.map(({ date, count }) => [date, count]));
  const cells = Array.from({ length: weeks * 7 }, (_, index) => ({
    date: shiftDays(start, index),
    x: Math.floor(index / 7) * STEP,
    y: LABELS + (index % 7) * STEP,
  })).filter(({ date }) => date <= today);
  const [width, height] = [weeks * STEP, LABELS + 7 * STEP];
  const monthStarts = cells.filter(({ date }) => date.endsWith('-01'));

  return (
    <View style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {monthStarts.map(({ date, x }) => (
          <SvgText
            key={date}
            x={Math.min(x + STEP, width - STEP * 1.5)}
            y={9}
            textAnchor="middle"
            fontSize={10}
            fontFamily={fonts.body}
            fill={colors.muted}
          >
            {format.date(date, { month: 'short' })}
          </SvgText>
        ))}
        {HEAT_LEVELS.map((level) => {
          const squares = cells
            .filter(({ date }) => heatLevel(counts.get(date) ?? 0) === level)
            .map(({ x, y }) => `M${x} ${y}h${CELL}v${CELL}h-${CELL}z`);
          return squares.length > 0 ? (
            <Path key={level} testID={`heat-${level}`} d={squares.join('')} fill={FILLS[level]} />
          ) : null;
        })}
      </Svg>
    </View>
  );
}

export function Heatmap({ today, days }: HeatmapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  // In one row, a year's squares would be too small for a phone.
  const bands = useBreakpoint().isPhone ? 2 : 1;
  const weeks = HEATMAP_WEEKS / bands;
  const start = heatmapStart(today);
  const total = days.reduce((sum, { date, count }) => (date >= start ? sum + count : sum), 0);
  const summary = t('training.total', { count: total });

  return (
    <Stack gap="xs">
      <Stack gap="xs" accessible role="img" aria-label={summary}>
        {Array.from({ length: bands }, (_, band) => (
          <Weeks key={band} start={shiftDays(start, band * weeks * 7)} weeks={weeks} today={today} days={days} />
        ))}
      </Stack>
      <Text variant="caption">{summary}</Text>
      <Row gap="xs" wraps aria-hidden>
        <Text variant="caption">{t('training.perDay')}</Text>
        {HEAT_LEVELS.map((level) => (
          <Row key={level} gap="xxs">
            <View style={[styles.swatch, { backgroundColor: FILLS[level] }]} />
            <Text variant="caption">{format.number(level) + (level === HEAT_LEVELS.at(-1) ? '+' : '')}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ swatch: { width: CELL, height: CELL } });
