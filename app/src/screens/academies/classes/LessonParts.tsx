import type { AttendanceStatus } from '@jiu-jitsu/domain/attendance';
import type { ClassKind, Lesson } from '@jiu-jitsu/domain/timetable';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, WaitingBadge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/format';

import type { ClassList } from './useClassLists';

const KIND_TONES: Record<ClassKind, Tone> = {
  gi: 'info',
  no_gi: 'brand',
  open_mat: 'success',
  children: 'warning',
  women_only: 'danger',
};
export const STATUS_TONES = { confirmed: 'info', checked_in: 'success', absent: 'danger' } as const;

type Marked = Pick<Lesson, 'kind' | 'isCancelled'>;

export const edgeColor = ({ kind, isCancelled }: Marked) =>
  kind && !isCancelled ? tones[KIND_TONES[kind]].solid : colors.line;

/** The start of a lesson's row: its time, beside a bar in the colour of its kind. */
export function LessonTime({ lesson }: { lesson: Marked & Pick<Lesson, 'startTime'> }) {
  const time = useFormat().timeOfDay(lesson.startTime);
  // A clock with AM and PM needs the wider column.
  return (
    <View style={[styles.time, { minWidth: time.length > 5 ? 72 : 50, borderEndColor: edgeColor(lesson) }]}>
      <Text variant="action" style={[styles.clock, lesson.isCancelled && styles.struck]}>
        {time}
      </Text>
    </View>
  );
}

interface LessonStatusProps {
  lesson: Pick<Lesson, 'isCancelled'> & { ownStatus: AttendanceStatus | null; isWaiting?: boolean };
}

export function LessonStatus({ lesson: { isCancelled, ownStatus, isWaiting } }: LessonStatusProps) {
  const { t } = useTranslation();
  if (!isCancelled && !ownStatus && !isWaiting) return null;
  return (
    <Row gap="xxs" wraps style={styles.status}>
      {isCancelled ? (
        <Badge tone="danger" label={t('classes.cancelled')} />
      ) : (
        ownStatus && <Badge tone={STATUS_TONES[ownStatus]} label={t(`attendance.status.${ownStatus}`)} />
      )}
      {isWaiting && <WaitingBadge />}
    </Row>
  );
}

/** How many have checked in, of all who are on the list. */
export function headCount({ confirmed, present }: ClassList) {
  return { present: present.length, total: new Set([...confirmed, ...present]).size };
}

const styles = StyleSheet.create({
  time: { alignSelf: 'stretch', justifyContent: 'center', paddingEnd: space.xxs, borderEndWidth: 3 },
  clock: { fontSize: 13 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
  status: { marginTop: space.xxs },
});
