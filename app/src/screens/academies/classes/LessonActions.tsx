import { CHECK_IN_RADIUS_M } from '@jiu-jitsu/domain/attendance';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { ScheduledLesson } from '@jiu-jitsu/domain/schemas/classes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { checkIn, setConfirmed } from '@/api/classes';
import type { Failure } from '@/api/failure';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { LocationNotice } from '@/components/LocationNotice';
import { FailureNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocate } from '@/hooks/useLocate';
import { useWrite } from '@/hooks/useWrite';

import { useFollowers } from '../useFollowers';
import { useRoster } from './useClasses';

interface LessonActionsProps {
  lesson: ScheduledLesson;
  isToday: boolean;
}

export function StudentActions({ lesson, isToday, isOpen }: LessonActionsProps & { isOpen: boolean }) {
  const { classId, date, title, ownStatus } = lesson;
  const { t } = useTranslation();
  const confirmation = useWrite(setConfirmed);
  const arrival = useWrite(checkIn);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isConfirmed = ownStatus === 'confirmed';

  const { locate, isLocating, problem } = useLocate(submitArrival, { withinM: CHECK_IN_RADIUS_M });

  async function submitArrival(location: Point) {
    const outcome = await arrival.submit({ classId, date, location });
    if (outcome.state === 'refused') setFailure(outcome.failure);
  }

  function arrive() {
    setFailure(null);
    void locate();
  }

  return (
    <>
      <LocationNotice problem={problem} advice={t('position.askAdmin')} />
      <FailureNotice failure={failure} />
      <Row gap="xs" wraps>
        <Button
          kind={isConfirmed ? 'text' : 'outline'}
          label={t(isConfirmed ? 'attendance.withdraw' : 'attendance.confirm')}
          onPress={() => confirmation.run({ classId, date, title, isConfirmed: !isConfirmed })}
          style={styles.action}
        />
        {isToday && (
          <Button
            kind={isOpen ? 'filled' : 'outline'}
            icon="map-pin"
            label={t('attendance.checkIn')}
            isBusy={isLocating || arrival.isBusy}
            onPress={arrive}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

/** Showing the count also puts today's list and the followers on the device, for a gym with no signal. */
function HeadCount({ academyId, lesson }: { academyId: string; lesson: ScheduledLesson }) {
  const { t } = useTranslation();
  const { lesson: loaded, students } = useRoster(lesson.classId, lesson.date);
  useFollowers(academyId);
  const present = students.filter(({ status }) => status === 'checked_in').length;
  return loaded && <Text variant="caption">{t('attendance.headCount', { present, total: students.length })}</Text>;
}

export function AdminActions({ academyId, lesson, isToday }: LessonActionsProps & { academyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {isToday && <HeadCount academyId={academyId} lesson={lesson} />}
      <Button
        kind={isToday ? 'filled' : 'outline'}
        icon="check-square"
        label={t('attendance.openList')}
        onPress={() => navigation.navigate('CheckIn', { classId: lesson.classId, date: lesson.date })}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
