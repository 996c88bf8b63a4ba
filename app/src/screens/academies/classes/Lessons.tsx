import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { ScheduledLesson } from '@jiu-jitsu/domain/schemas/classes';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Stack } from '@/components/Layout';
import { EmptyState, Loaded } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNow } from '@/hooks/useNow';
import type { Shown } from '@/store/outbox/overlays';

import { AttendanceBadge } from './AttendanceBadge';
import { useClassWords } from './classWords';
import { AdminActions, StudentActions } from './LessonActions';
import { useLessons } from './useLessons';

const NEXT_COUNT = 3;

interface AcademyProps {
  academy: Academy;
  isOwner: boolean;
}

function LessonCard({ academy, isOwner, lesson, now }: AcademyProps & { lesson: Shown<ScheduledLesson>; now: Date }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { isPhone } = useBreakpoint();
  const phase = windowPhase(lesson, now);
  const isToday = phase === 'open' || lesson.date === dateAt(academy, now);

  function actions() {
    if (isOwner) return <AdminActions academyId={academy.id} lesson={lesson} isToday={isToday} />;
    if (lesson.ownStatus === 'checked_in') return null;
    if (phase === 'closed') return <Text variant="caption">{t('errors.class_over')}</Text>;
    return <StudentActions lesson={lesson} isToday={isToday} isOpen={phase === 'open'} />;
  }

  return (
    <Card
      role="group"
      aria-label={`${lesson.title}, ${words.day(lesson.date)}`}
      edge={phase === 'open' ? 'success' : undefined}
      gap="xs"
      style={[styles.card, !isPhone && styles.wide]}
    >
      <Stack gap="xxs" grows={!isPhone}>
        <Text variant="strong">{lesson.title}</Text>
        <Text variant="caption">{words.slot(lesson)}</Text>
        <AttendanceBadge status={lesson.ownStatus} isWaiting={lesson.isWaiting} />
      </Stack>
      <Stack gap="xs" style={!isPhone && styles.wideActions}>
        {actions()}
      </Stack>
    </Card>
  );
}

/** A week's lessons under their days, or with `next` only that many of those which are not over. */
export function Lessons({ from, next, ...props }: AcademyProps & { from?: CalendarDate; next?: number }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const now = useNow();
  const { query, lessons } = useLessons(props.academy, from);
  const shown = next ? lessons.filter((lesson) => windowPhase(lesson, now) !== 'closed').slice(0, next) : lessons;

  return (
    <Loaded query={query}>
      {() => (
        <Stack gap="xs">
          {shown.map((lesson, index) => (
            <Fragment key={lesson.id}>
              {lesson.date !== shown[index - 1]?.date && (
                <Text variant="label" style={index > 0 && styles.laterDay}>
                  {words.day(lesson.date)}
                </Text>
              )}
              <LessonCard {...props} lesson={lesson} now={now} />
            </Fragment>
          ))}
          {shown.length === 0 && (
            <EmptyState
              icon="calendar"
              title={t('classes.noneThisWeek')}
              body={t(props.isOwner ? 'classes.noneBodyOwner' : 'classes.noneBody')}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

export function NextLessons(props: AcademyProps) {
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading" aria-level={2}>
        {useTranslation().t('classes.next')}
      </Text>
      <Lessons {...props} next={NEXT_COUNT} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  wide: { flexDirection: 'row', alignItems: 'center' },
  wideActions: { width: 320 },
  laterDay: { marginTop: space.sm },
});
