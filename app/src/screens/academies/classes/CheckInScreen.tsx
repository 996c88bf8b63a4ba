import { attendanceStatus, correctionWindow, windowPhase } from '@jiu-jitsu/domain/attendance';
import { isCalendarDate } from '@jiu-jitsu/domain/calendar';
import { wallClock, type Zone } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { useTranslation } from 'react-i18next';

import { tickStudent } from '@/api/classes';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Divider } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { showFailure } from '@/components/Toasts';
import { space } from '@/constants/theme';
import { useSettledText } from '@/hooks/useSettledText';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { joinFacts, useClassWords } from './classWords';
import { headCount } from './LessonParts';
import { PersonRow } from './PersonRow';
import { useCheckInList, type Attendee } from './useCheckInList';
import { useTimetable, type ShownLesson } from './useTimetable';

interface CheckInProps {
  academy: Academy;
  lesson: ShownLesson;
  now: Date;
  zone: Zone;
}

/** Says what can be done with the list now, and until when. */
function WindowNotice({ lesson, now, zone }: CheckInProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const at = (instant: string) => {
    const { date, time } = wallClock(zone, new Date(instant));
    return {
      time: `${format.date(date, { weekday: 'short', day: 'numeric', month: 'short' })}, ${format.timeOfDay(time)}`,
    };
  };
  const corrections = correctionWindow(lesson);
  const phase = windowPhase(lesson, now);
  if (lesson.isCancelled) return <Notice tone="warning" text={t('errors.lesson_cancelled')} />;
  if (phase === 'early') return <Notice icon="clock" text={t('attendance.window.early', at(lesson.opensAt))} />;
  if (phase === 'open')
    return <Notice icon="clock" tone="success" text={t('attendance.window.open', at(lesson.closesAt))} />;
  return windowPhase(corrections, now) === 'open' ? (
    <Notice icon="edit-2" tone="brand" text={t('attendance.window.correcting', at(corrections.closesAt))} />
  ) : (
    <Notice icon="lock" tone="brand" text={t('attendance.window.closed', at(lesson.closesAt))} />
  );
}

function CheckIn(props: CheckInProps) {
  const { academy, lesson, now } = props;
  const { t } = useTranslation();
  const words = useClassWords();
  const format = useFormat();
  const typing = useSettledText();
  const { query, list, attendees, keepInPlace } = useCheckInList(academy, lesson, typing.settled);
  const { submit } = useWrite(tickStudent);
  const mayTick = !lesson.isCancelled && windowPhase(correctionWindow(lesson), now) === 'open';

  // Not `run`, whose toast for each queued tick would cover the list.
  async function tick(attendee: Attendee, isPresent: boolean) {
    keepInPlace(attendee);
    const { classId, date } = lesson;
    const student = { id: attendee.id, displayName: attendee.name };
    const tickedAt = new Date().toISOString();
    const outcome = await submit({ academyId: academy.id, classId, date, student, isPresent, tickedAt });
    if (outcome.state === 'refused') showFailure(outcome.failure);
  }

  const header = (
    <Stack gap="sm">
      <Row wraps>
        <Stack gap="xxs" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text variant="heading" role="heading" aria-level={2}>
            {lesson.title}
          </Text>
          <Text variant="caption">{joinFacts([words.day(lesson.date), format.timeOfDay(lesson.startTime)])}</Text>
        </Stack>
        <Text variant="strong" aria-live="polite">
          {list && t('attendance.headCount', headCount(list))}
        </Text>
      </Row>
      <WindowNotice {...props} />
      <SearchField typing={typing} label={t('attendance.find')} />
    </Stack>
  );

  function row(attendee: Attendee) {
    const { heading, isPresent, hasConfirmed, isOnRoster, isWaiting } = attendee;
    const status = hasConfirmed && !isPresent && attendanceStatus(false, lesson, now);
    return (
      <>
        {heading && (
          <Text variant="label" role="heading" aria-level={3} style={{ paddingVertical: space.xs }}>
            {t(`attendance.group.${heading}`)}
          </Text>
        )}
        <PersonRow
          person={attendee}
          detail={joinFacts([!isOnRoster && t('attendance.visitor'), status && t(`attendance.status.${status}`)])}
          isChecked={isPresent}
          isWaiting={isWaiting}
          disabled={!mayTick}
          onChange={(isChecked) => tick(attendee, isChecked)}
        />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      items={attendees}
      header={header}
      renderRow={row}
      ItemSeparatorComponent={Divider}
      empty={<EmptyState icon="users" title={t('attendance.nobody')} body={t('attendance.nobodyBody')} />}
    />
  );
}

function FindLesson({ academy, classId, date }: { academy: Academy; classId: string; date: string }) {
  const { t } = useTranslation();
  const dates = [date].filter(isCalendarDate);
  const { query, lessonsFor, now, zone } = useTimetable(academy, dates[0]);
  const lesson = lessonsFor(dates).find((each) => each.classId === classId);
  return (
    <Screen title={t('attendance.title')} width="form" isFixed>
      <Loaded query={query}>
        {() =>
          lesson ? (
            <CheckIn academy={academy} lesson={lesson} now={now} zone={zone} />
          ) : (
            <EmptyState icon="slash" title={t('common.notAvailable')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('attendance.title')} least="coach">
      {(academy) => <FindLesson academy={academy} classId={params.classId} date={params.date} />}
    </WithAcademy>
  );
}
