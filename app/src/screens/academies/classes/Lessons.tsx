import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { datesFrom, SPILL_OVER_DAYS } from '@jiu-jitsu/domain/timetable';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import { useClassWords } from './classWords';
import { ArrivalActions, ConfirmButton } from './LessonActions';
import { headCount, LessonStatus, LessonTime } from './LessonParts';
import { useLessonSheet } from './LessonSheet';
import { useClassLists, type ClassList } from './useClassLists';
import { isStaff, useTimetable, type ShownLesson } from './useTimetable';

const NEXT_COUNT = 3;
const NEXT_DAYS = 14;

interface LessonRowProps {
  academy: Academy;
  lesson: ShownLesson;
  now: Date;
  onOpen(lessonId: string): void;
}

function ListButton({ academy, lesson, list }: Pick<LessonRowProps, 'academy' | 'lesson'> & { list?: ClassList }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const count = list && headCount(list);
  const shown = count ? `${format.number(count.present)}/${format.number(count.total)}` : '–';
  return (
    <Button
      kind="outline"
      icon="check-square"
      label={shown}
      spokenLabel={`${t('attendance.openList')}: ${shown}`}
      onPress={() => navigation.navigate('CheckIn', { id: academy.id, classId: lesson.classId, date: lesson.date })}
      style={{ paddingHorizontal: space.sm }}
    />
  );
}

function LessonRow({ academy, lesson, now, list, onOpen }: LessonRowProps & { list?: ClassList }) {
  const words = useClassWords();
  const phase = windowPhase(lesson, now);
  const mayAttend = !isStaff(academy) && !lesson.isCancelled && lesson.ownStatus !== 'checked_in';
  return (
    <View role="group" aria-label={`${lesson.title}, ${words.day(lesson.date)}`}>
      <ListRow
        leading={<LessonTime lesson={lesson} />}
        title={lesson.title}
        detail={lesson.cancelNote || words.summary(lesson)}
        onPress={() => onOpen(lesson.id)}
        trailing={
          isStaff(academy) && !lesson.isCancelled ? (
            <ListButton academy={academy} lesson={lesson} list={list} />
          ) : (
            mayAttend && phase === 'early' && <ConfirmButton academy={academy} lesson={lesson} now={now} />
          )
        }
      >
        <LessonStatus lesson={lesson} />
      </ListRow>
      {mayAttend && phase === 'open' && (
        <View style={{ paddingBottom: space.sm }}>
          <ArrivalActions academy={academy} lesson={lesson} now={now} />
        </View>
      )}
    </View>
  );
}

/** Some lessons of one week as compact rows, each with the viewer's main action. */
export function LessonRows({
  title,
  lessons,
  ...props
}: Omit<LessonRowProps, 'lesson'> & { title?: string; lessons: ShownLesson[] }) {
  const { listFor } = useClassLists(props.academy, lessons[0]?.date);
  return (
    <ListSection title={title}>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} {...props} lesson={lesson} list={listFor(lesson)} />
      ))}
    </ListSection>
  );
}

/** The first few lessons that are not over, under their days. */
export function NextLessons({ academy }: { academy: Academy }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { query, lessonsFor, now, today } = useTimetable(academy);
  const next = lessonsFor(datesFrom(shiftDays(today, -SPILL_OVER_DAYS), NEXT_DAYS))
    .filter((lesson) => windowPhase(lesson, now) !== 'closed')
    .slice(0, NEXT_COUNT);
  const { open, sheet } = useLessonSheet(academy, next);
  return (
    <Stack gap="xs">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('classes.next')}
      </Text>
      <Loaded query={query}>
        {() =>
          next.length === 0 ? (
            <Text variant="caption">{t(academy.role === 'owner' ? 'classes.noneBodyOwner' : 'classes.noneBody')}</Text>
          ) : (
            [...new Set(next.map(({ date }) => date))].map((day) => (
              <LessonRows
                key={day}
                academy={academy}
                now={now}
                onOpen={open}
                title={words.day(day)}
                lessons={next.filter(({ date }) => date === day)}
              />
            ))
          )
        }
      </Loaded>
      {sheet}
    </Stack>
  );
}
