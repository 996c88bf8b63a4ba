import { isCalendarDate, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Closure } from '@jiu-jitsu/domain/schemas/classes';
import { datesFrom, mondayOf, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reopenAcademy } from '@/api/classes';
import { Button } from '@/components/Button';
import { DayStrip } from '@/components/DayStrip';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { Stepper } from '../Stepper';
import { WithAcademy } from '../WithAcademy';
import { joinFacts, useClassWords } from './classWords';
import { AttendanceExportSheet, ClosureSheet } from './DateRangeSheets';
import { LessonRows } from './Lessons';
import { useLessonSheet } from './LessonSheet';
import { KeepListsOnDevice } from './useClassLists';
import { isStaff, useTimetable } from './useTimetable';
import { WeekGrid } from './WeekGrid';

interface DayProps {
  academy: Academy;
  today: CalendarDate;
}

function ClosureRow({ academy, today, closure }: DayProps & { closure: Closure }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { run } = useWrite(reopenAcademy);
  const closed = t('classes.closed', { days: words.range(closure.firstDate, closure.lastDate) });
  return (
    <ListRow
      icon="lock"
      tone="warning"
      title={closed}
      detail={closure.note}
      trailing={
        isStaff(academy) &&
        closure.lastDate >= today && (
          <Button kind="text" label={t('classes.reopen')} onPress={() => run({ ...closure, academyId: academy.id })} />
        )
      }
    />
  );
}

function StaffTools({ academy, today, date }: DayProps & { date: CalendarDate }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'closure' | 'export'>();
  const shared = { academyId: academy.id, today, onClose: () => setSheet(undefined) };
  return (
    <Row gap="xxs" wraps>
      <Button kind="text" icon="lock" label={t('classes.close')} onPress={() => setSheet('closure')} />
      <Button kind="text" icon="download" label={t('attendance.export')} onPress={() => setSheet('export')} />
      {sheet === 'closure' && <ClosureSheet {...shared} date={date} />}
      {sheet === 'export' && <AttendanceExportSheet {...shared} />}
      <KeepListsOnDevice academy={academy} />
    </Row>
  );
}

function Schedule({ academy, asked = '' }: { academy: Academy; asked?: string }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const navigation = useNavigation<ScreenProps<'Schedule'>['navigation']>();
  const { isPhone } = useBreakpoint();
  const today = dateAt(academy, useNow());
  const date = isCalendarDate(asked) ? asked : today;
  const { query, timetable, lessonsFor, now } = useTimetable(academy, date);
  const [monday, sunday] = [mondayOf(date), shiftDays(mondayOf(date), 6)];
  const days = datesFrom(monday, 7);
  const lessons = lessonsFor(days);
  const ofDay = lessons.filter((lesson) => lesson.date === date);
  const { open, sheet } = useLessonSheet(academy, lessons);
  const isOwner = academy.role === 'owner';
  const show = (day: CalendarDate) => navigation.setParams({ date: day });

  function week() {
    if (timetable?.classes.length === 0 && lessons.length === 0) {
      return (
        <EmptyState
          icon="calendar"
          title={t('classes.none')}
          body={t(isOwner ? 'classes.noneBodyOwner' : 'classes.noneBody')}
        />
      );
    }
    if (!isPhone) return <WeekGrid academy={academy} days={days} today={today} lessons={lessons} onOpen={open} />;
    if (ofDay.length === 0) return <EmptyState icon="calendar" title={t('classes.noneThatDay')} />;
    return <LessonRows academy={academy} lessons={ofDay} now={now} onOpen={open} />;
  }

  return (
    <Screen
      title={t('classes.schedule')}
      width="wide"
      footer={
        isOwner && (
          <Button
            icon="plus"
            label={t('classes.add')}
            onPress={() => navigation.navigate('ClassEditor', { id: academy.id })}
          />
        )
      }
    >
      <Stack gap="xs">
        <Stepper
          label={words.range(monday, sunday)}
          earlierLabel={t('classes.earlierWeek')}
          laterLabel={t('classes.laterWeek')}
          isAtEnd={sunday >= shiftDays(today, TIMETABLE_LIMITS.daysAhead)}
          onStep={(step) => show(shiftDays(date, 7 * step))}
        />
        {isPhone && (
          <DayStrip
            label={t('classes.weekday')}
            days={days}
            value={date}
            today={today}
            onChange={show}
            isMarked={(day) => lessons.some((lesson) => lesson.date === day && !lesson.isCancelled)}
          />
        )}
        {timetable?.closures
          .filter(({ firstDate, lastDate }) => firstDate <= sunday && lastDate >= monday)
          .map((closure) => (
            <ClosureRow key={closure.id} academy={academy} today={today} closure={closure} />
          ))}
        <Loaded query={query}>{week}</Loaded>
        <Text variant="caption">
          {joinFacts([academy.name, t('classes.localTimes', { place: academy.regionLabel })])}
        </Text>
        {isStaff(academy) && <StaffTools academy={academy} today={today} date={date} />}
      </Stack>
      {sheet}
    </Screen>
  );
}

export function ScheduleScreen({ route: { params } }: ScreenProps<'Schedule'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('classes.schedule')}>
      {(academy) => <Schedule academy={academy} asked={params.date} />}
    </WithAcademy>
  );
}
