import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { HEAT_LEVELS, heatLevel, HEATMAP_WEEKS, heatmapStart } from '@jiu-jitsu/domain/training';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Text as SvgText } from 'react-native-svg';

import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n/format';

import { AXIS_LABEL, ChartFrame } from './ChartFrame';

interface HeatmapProps {
  today: CalendarDate;
  days: { date: CalendarDate; count: number }[];
  /** The day to outline. Without `onOpenDay`, it is the one last tapped. */
  openDay?: CalendarDate;
  /** Called for a tapped day that has sessions. */
  onOpenDay?(date: CalendarDate): void;
}

const FILLS = [tones.brand.tint, '#A5C882', tones.success.solid, '#2B4A12'] as const;
const CELL = 10;
const STEP = 12;
const MONTH_NAMES = 16;
const WEEKDAY_NAMES = 30;
const BAND_HEIGHT = MONTH_NAMES + 7 * STEP + 4;
const NAMED_WEEKDAYS = [0, 2, 4, 6];

/** A square for each day up to `today`, in bands of `weeks` weeks. */
function cellsUpTo(today: CalendarDate, weeks: number) {
  const start = heatmapStart(today);
  return Array.from({ length: HEATMAP_WEEKS * 7 }, (_, index) => {
    const week = Math.floor(index / 7);
    const top = Math.floor(week / weeks) * BAND_HEIGHT;
    const [x, y] = [WEEKDAY_NAMES + (week % weeks) * STEP, top + MONTH_NAMES + (index % 7) * STEP];
    return { date: shiftDays(start, index), x, y, top, weekday: index % 7 };
  }).filter(({ date }) => date <= today);
}

export function Heatmap({ today, days, openDay, onOpenDay }: HeatmapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [tapped, setTapped] = useState<CalendarDate>();
  // In one row, a year's squares would be too small for a phone.
  const bands = useBreakpoint().isPhone ? 2 : 1;
  const weeks = HEATMAP_WEEKS / bands;
  const width = WEEKDAY_NAMES + weeks * STEP;
  const cells = useMemo(() => cellsUpTo(today, weeks), [today, weeks]);
  const counts = new Map(days.map(({ date, count }) => [date, count]));
  const countOn = (date: CalendarDate) => counts.get(date) ?? 0;
  const summary = t('training.total', { count: cells.reduce((sum, { date }) => sum + countOn(date), 0) });
  const outlined = cells.find(({ date }) => date === (tapped ?? openDay));

  function onTap(x: number, y: number): void {
    const date = cells.find(
      (cell) => x >= cell.x - 1 && x < cell.x + STEP && y >= cell.y - 1 && y < cell.y + STEP,
    )?.date;
    const opens = date !== undefined && onOpenDay !== undefined && countOn(date) > 0;
    setTapped(opens ? undefined : date);
    if (opens) onOpenDay(date);
  }

  return (
    <Stack gap="xxs">
      <ChartFrame width={width} height={bands * BAND_HEIGHT} description={summary} onTap={onTap} testID="heatmap">
        {cells
          .filter(({ date }) => date.endsWith('-01'))
          .map(({ date, x, top }) => (
            <SvgText {...AXIS_LABEL} key={date} x={Math.min(x + STEP, width - STEP * 1.5)} y={top + 11}>
              {format.date(date, { month: 'short' })}
            </SvgText>
          ))}
        {cells
          .filter(({ x, weekday }) => x === WEEKDAY_NAMES && NAMED_WEEKDAYS.includes(weekday))
          .map(({ date, y }) => (
            <SvgText {...AXIS_LABEL} key={date} x={WEEKDAY_NAMES / 2 - 1} y={y + CELL - 1} fontSize={10}>
              {format.date(date, { weekday: format.date(date, { weekday: 'short' }).length > 4 ? 'narrow' : 'short' })}
            </SvgText>
          ))}
        {HEAT_LEVELS.map((level) => {
          const squares = cells
            .filter(({ date }) => heatLevel(countOn(date)) === level)
            .map(({ x, y }) => `M${x} ${y}h${CELL}v${CELL}h-${CELL}z`);
          return squares.length > 0 ? (
            <Path key={level} testID={`heat-${level}`} d={squares.join('')} fill={FILLS[level]} />
          ) : null;
        })}
        {outlined && (
          <Rect
            x={outlined.x - 1}
            y={outlined.y - 1}
            width={STEP}
            height={STEP}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
      </ChartFrame>
      <Row gap="xs" wraps style={styles.foot}>
        <Text variant="caption" aria-live="polite">
          {tapped ? `${format.date(tapped)} · ${t('training.sessions', { count: countOn(tapped) })}` : summary}
        </Text>
        <Row gap="xxs" aria-hidden>
          <Text variant="caption">{format.number(0)}</Text>
          {FILLS.map((fill) => (
            <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
          ))}
          <Text variant="caption">{`${format.number(FILLS.length - 1)}+`}</Text>
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ foot: { justifyContent: 'space-between' }, swatch: { width: CELL, height: CELL } });
