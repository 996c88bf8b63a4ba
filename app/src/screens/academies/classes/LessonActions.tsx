import { CHECK_IN_RADIUS_M, hasEnded, type AttendanceStatus } from '@jiu-jitsu/domain/attendance';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Lesson } from '@jiu-jitsu/domain/timetable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { checkIn, setConfirmed, type Confirmation } from '@/api/classes';
import type { Failure } from '@/api/failure';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { LocationNotice } from '@/components/LocationNotice';
import { FailureNotice } from '@/components/Notice';
import { space } from '@/constants/theme';
import { useLocate } from '@/hooks/useLocate';
import { useWrite } from '@/hooks/useWrite';

import { useOverlapCheck } from '../../agenda/useOverlapCheck';

interface LessonActionProps {
  academy: Confirmation['academy'];
  lesson: Pick<Lesson, 'id' | 'classId' | 'date' | 'title' | 'startAt' | 'durationMin'> & {
    ownStatus: AttendanceStatus | null;
  };
  now: Date;
  /** Closes the sheet that holds the button, since a question may follow and iOS shows one modal at a time. */
  onToggle?(): void;
}

export function ConfirmButton({ academy, lesson, now, onToggle, isWide }: LessonActionProps & { isWide?: boolean }) {
  const { id, classId, date, title, startAt, durationMin, ownStatus } = lesson;
  const { allowOverlaps } = useOverlapCheck();
  const { t } = useTranslation();
  const { run } = useWrite(setConfirmed);
  const isConfirmed = ownStatus === 'confirmed';
  const label = t(isConfirmed ? 'attendance.withdraw' : 'attendance.confirm');

  async function toggle() {
    onToggle?.();
    if (!isConfirmed && !(await allowOverlaps({ id, startAt, durationMin }, t('attendance.confirmAnyway')))) return;
    const { id: academyId, name, timeZone, utcOffsets } = academy;
    const place = { id: academyId, name, timeZone, utcOffsets };
    await run({ classId, date, title, startAt, durationMin, academy: place, isConfirmed: !isConfirmed });
  }

  // Withdraw stays, so that someone who could not come is not marked absent.
  if (!isConfirmed && hasEnded(lesson, now)) return null;
  return (
    <Button
      kind={isConfirmed ? 'text' : 'outline'}
      label={isConfirmed || isWide ? label : t('attendance.confirmShort')}
      spokenLabel={label}
      onPress={toggle}
      style={isWide ? styles.wide : styles.narrow}
    />
  );
}

/** Confirm and Check in, side by side, with the reason if checking in is refused. */
export function ArrivalActions({ academy, lesson, now, onToggle }: LessonActionProps) {
  const { t } = useTranslation();
  const { submit, isBusy } = useWrite(checkIn);
  const [failure, setFailure] = useState<Failure | null>(null);
  const { locate, isLocating, problem } = useLocate(submitArrival, { withinM: CHECK_IN_RADIUS_M });

  async function submitArrival(location: Point) {
    const outcome = await submit({ classId: lesson.classId, date: lesson.date, location });
    if (outcome.state === 'refused') setFailure(outcome.failure);
  }

  function arrive() {
    setFailure(null);
    void locate();
  }

  return (
    <Stack gap="xs">
      <LocationNotice problem={problem} advice={t('position.askAdmin')} />
      <FailureNotice failure={failure} />
      <Row gap="xs" wraps>
        <ConfirmButton academy={academy} lesson={lesson} now={now} onToggle={onToggle} isWide />
        <Button
          icon="map-pin"
          label={t('attendance.checkIn')}
          isBusy={isLocating || isBusy}
          onPress={arrive}
          style={styles.wide}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 }, narrow: { paddingHorizontal: space.sm, maxWidth: '40%' } });
