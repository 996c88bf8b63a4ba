import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { useClassWords } from './classWords';
import { edgeColor, headCount, STATUS_TONES } from './LessonParts';
import { useClassLists, type ClassList } from './useClassLists';
import type { ShownLesson } from './useTimetable';

function LessonCell({ lesson, list, onPress }: { lesson: ShownLesson; list?: ClassList; onPress(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useClassWords();
  const { isCancelled, ownStatus } = lesson;
  const count = list && !isCancelled && headCount(list);
  return (
    <Touchable onPress={onPress} style={[styles.cell, { borderStartColor: edgeColor(lesson) }]}>
      <Text variant="action" style={[styles.small, isCancelled && styles.struck]}>
        {format.timeOfDay(lesson.startTime)}
      </Text>
      <Text variant="strong" numberOfLines={3} style={[styles.small, isCancelled && styles.struck]}>
        {lesson.title}
      </Text>
      {isCancelled ? (
        <Text variant="caption" tone="danger">
          {t('classes.cancelled')}
        </Text>
      ) : (
        <Text variant="caption" numberOfLines={3} style={styles.smaller}>
          {words.summary(lesson)}
        </Text>
      )}
      {ownStatus && !isCancelled && (
        <Text variant="caption" tone={STATUS_TONES[ownStatus]}>
          {t(`attendance.status.${ownStatus}`)}
        </Text>
      )}
      {count && count.total > 0 && (
        <Row gap="xxs">
          <Icon name="users" size={12} color={colors.muted} />
          <Text variant="caption">{`${format.number(count.present)}/${format.number(count.total)}`}</Text>
        </Row>
      )}
      {lesson.isWaiting && (
        <Text variant="caption" tone="warning">
          {t('outbox.waiting')}
        </Text>
      )}
    </Touchable>
  );
}

interface WeekGridProps {
  academy: Academy;
  days: CalendarDate[];
  today: CalendarDate;
  lessons: ShownLesson[];
  onOpen(lessonId: string): void;
}

/** A week as seven columns, for wide screens. */
export function WeekGrid({ academy, days, today, lessons, onOpen }: WeekGridProps) {
  const format = useFormat();
  const words = useClassWords();
  const { listFor } = useClassLists(academy, days[0]);
  return (
    <View style={styles.grid}>
      {days.map((day, index) => (
        <Stack
          key={day}
          grows
          gap="xxs"
          role="group"
          aria-label={words.day(day)}
          style={[styles.day, index > 0 && styles.later]}
        >
          <View style={[styles.head, day === today && styles.today]}>
            <Text variant="label" isCentered tone={day === today ? 'brand' : undefined}>
              {format.date(day, { weekday: 'short' })}
            </Text>
            <Text variant="heading" isCentered>
              {format.number(Number(day.slice(8)))}
            </Text>
          </View>
          {lessons
            .filter(({ date }) => date === day)
            .map((lesson) => (
              <LessonCell key={lesson.id} lesson={lesson} list={listFor(lesson)} onPress={() => onOpen(lesson.id)} />
            ))}
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', minHeight: 280, borderWidth: 1, borderColor: colors.line, borderRadius: radii.lg },
  day: { padding: 6 },
  later: { borderStartWidth: 1, borderStartColor: colors.line },
  head: { paddingVertical: space.xxs, borderRadius: radii.md },
  today: { backgroundColor: tones.brand.tint },
  cell: { padding: 6, borderRadius: 6, borderStartWidth: 3, backgroundColor: colors.field },
  small: { fontSize: 13, lineHeight: 18 },
  smaller: { fontSize: 12, lineHeight: 16 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});
