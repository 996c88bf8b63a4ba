import { windowPhase } from '@jiu-jitsu/domain/attendance';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Roster } from '@jiu-jitsu/domain/schemas/classes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { tickStudent } from '@/api/classes';
import { Button } from '@/components/Button';
import { Card, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { showFailure } from '@/components/Toasts';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { CheckRow } from '../CheckRow';
import { AttendanceBadge } from './AttendanceBadge';
import { useClassWords } from './classWords';
import { useRoster } from './useClasses';
import { WalkInSheet } from './WalkInSheet';

const PHASE_TONES = { early: 'info', open: 'success', closed: 'brand' } as const;

interface LessonSummaryProps {
  lesson: Roster['lesson'];
  now: Date;
  present: number;
  total: number;
}

function LessonSummary({ lesson, now, present, total }: LessonSummaryProps) {
  const { t } = useTranslation();
  const words = useClassWords();
  const format = useFormat();
  const phase = windowPhase(lesson, now);
  const time = format.instant(phase === 'early' ? lesson.opensAt : lesson.closesAt, {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: lesson.timeZone,
  });
  return (
    <Card title={lesson.title} gap="sm">
      <Stack gap="xxs">
        <Text variant="caption">{`${words.day(lesson.date)} · ${words.slot(lesson)}`}</Text>
        <Text variant="strong">{t('attendance.headCount', { present, total })}</Text>
      </Stack>
      <Notice icon="clock" tone={PHASE_TONES[phase]} text={t(`attendance.window.${phase}`, { time })} />
    </Card>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const { classId, date } = route.params;
  const { query, lesson, students } = useRoster(classId, date);
  const { submit } = useWrite(tickStudent);
  const [isAdding, setIsAdding] = useState(false);
  const now = useNow();
  const isOpen = lesson !== undefined && windowPhase(lesson, now) === 'open';
  const presentIds = new Set(students.filter(({ status }) => status === 'checked_in').map(({ id }) => id));

  // Not `run`, whose toast for each queued tick would cover the list.
  async function tick(student: AthleteSummary, isPresent: boolean) {
    setIsAdding(false);
    const outcome = await submit({ classId, date, student, isPresent, tickedAt: new Date().toISOString() });
    if (outcome.state === 'refused') showFailure(outcome.failure);
  }

  return (
    <Screen
      title={t('attendance.title')}
      isFixed
      footer={isOpen && <Button icon="user-plus" label={t('attendance.addWalkIn')} onPress={() => setIsAdding(true)} />}
    >
      <PagedList
        query={query}
        items={students}
        header={lesson && <LessonSummary lesson={lesson} now={now} present={presentIds.size} total={students.length} />}
        renderRow={(student) => (
          <CheckRow
            athlete={student}
            isChecked={student.status === 'checked_in'}
            disabled={!isOpen}
            onChange={(isPresent) => tick(student, isPresent)}
          >
            <AttendanceBadge status={student.status} isWaiting={student.isWaiting} />
          </CheckRow>
        )}
        empty={<EmptyState icon="users" title={t('attendance.nobody')} body={t('attendance.nobodyBody')} />}
      />
      {isAdding && lesson && (
        <WalkInSheet
          academyId={lesson.academyId}
          presentIds={presentIds}
          onPick={(athlete) => tick(athlete, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
