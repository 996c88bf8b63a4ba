import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setCancelled, setSubstitute, type NamedLesson } from '@/api/classes';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Stack } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';

import { joinFacts, useClassWords } from './classWords';
import { InstructorField } from './InstructorField';
import { ArrivalActions, ConfirmButton } from './LessonActions';
import { LessonStatus } from './LessonParts';
import { isStaff, useTimetable, type ShownLesson } from './useTimetable';

interface LessonSheetProps {
  academy: Academy;
  lesson: ShownLesson;
  onClose(): void;
}

const nameOf = ({ academy, lesson: { classId, date, title } }: LessonSheetProps): NamedLesson => ({
  academyId: academy.id,
  classId,
  date,
  title,
});

function useCancelForm(props: LessonSheetProps) {
  const { t } = useTranslation();
  const { submit, run, isBusy } = useWrite(setCancelled);
  const form = useForm({ note: '' });
  const restore = () => run({ ...nameOf(props), note: null });

  async function cancel() {
    const note = tidyLine(form.values.note);
    if (!form.check({ note: checkText(note, TIMETABLE_LIMITS.note) })) return;
    const outcome = await submit({ ...nameOf(props), note });
    if (outcome.state === 'refused') return form.refuse(outcome.failure);
    props.onClose();
    showToast({ text: t('classes.cancelledToast', { name: props.lesson.title }), onUndo: restore });
  }
  return { form, cancel, restore, isBusy };
}

function StaffActions({ onCancel, onRestore, ...props }: LessonSheetProps & { onCancel(): void; onRestore(): void }) {
  const { academy, lesson, onClose } = props;
  const { classId, date, isCancelled } = lesson;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timetable, now } = useTimetable(academy, date);
  const substitution = useWrite(setSubstitute);
  const isComing = windowPhase(lesson, now) !== 'closed';
  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <>
      {isComing && !isCancelled && (
        <InstructorField
          academy={academy}
          label={t('classes.substitute')}
          value={lesson.instructorId}
          onChange={(instructorId) => substitution.run({ ...nameOf(props), instructorId })}
        />
      )}
      <ListSection>
        {!isCancelled && (
          <ListRow
            icon="check-square"
            title={t('attendance.openList')}
            onPress={leaveFor(() => navigation.navigate('CheckIn', { id: academy.id, classId, date }))}
          />
        )}
        {academy.role === 'owner' && timetable?.classes.some(({ id }) => id === classId) && (
          <ListRow
            icon="edit-2"
            title={t('classes.edit')}
            detail={t('classes.editHint')}
            onPress={leaveFor(() => navigation.navigate('ClassEditor', { id: academy.id, classId }))}
          />
        )}
        {isComing && !isCancelled && (
          <ListRow icon="x-circle" tone="danger" title={t('classes.cancelDate')} onPress={onCancel} />
        )}
      </ListSection>
      {isComing && isCancelled && !lesson.closureId && (
        <Button kind="outline" icon="rotate-ccw" label={t('classes.restore')} onPress={onRestore} />
      )}
    </>
  );
}

/** One lesson's details, with all that the viewer may do about it. */
function LessonSheet(props: LessonSheetProps) {
  const { academy, lesson, onClose } = props;
  const { t } = useTranslation();
  const words = useClassWords();
  const format = useFormat();
  const { now, today } = useTimetable(academy, lesson.date);
  const { form, cancel, restore, isBusy } = useCancelForm(props);
  const [isCancelling, setIsCancelling] = useState(false);
  const phase = windowPhase(lesson, now);
  const mayAttend = !lesson.isCancelled && lesson.ownStatus !== 'checked_in' && phase !== 'closed';

  return (
    <FormSheet title={lesson.title} isDirty={form.isDirty} onClose={onClose}>
      <Stack gap="xxs">
        <Text variant="strong">{joinFacts([words.day(lesson.date), format.timeOfDay(lesson.startTime)])}</Text>
        <Text variant="caption">{words.summary(lesson)}</Text>
        {lesson.welcomesVisitors && <Badge icon="smile" label={t('classes.welcomesVisitors')} />}
        <LessonStatus lesson={lesson} />
      </Stack>
      {lesson.cancelNote ? <Notice tone="warning" text={lesson.cancelNote} /> : null}
      {isCancelling ? (
        <>
          <TextField label={t('classes.note')} hint={t('classes.toldHint')} {...form.field('note')} />
          <FormFooter label={t('classes.cancelDate')} failure={form.failure} isBusy={isBusy} onPress={cancel} />
        </>
      ) : (
        <>
          {isStaff(academy) && <StaffActions {...props} onCancel={() => setIsCancelling(true)} onRestore={restore} />}
          {mayAttend &&
            (phase === 'open' || lesson.date === today ? (
              <ArrivalActions academy={academy} lesson={lesson} now={now} onToggle={onClose} />
            ) : (
              <ConfirmButton academy={academy} lesson={lesson} now={now} onToggle={onClose} isWide />
            ))}
        </>
      )}
    </FormSheet>
  );
}

/** The sheet for whichever of `lessons` is open. It stands outside the rows, so it outlasts a change of layout. */
export function useLessonSheet(academy: Academy, lessons: ShownLesson[]) {
  const [openId, open] = useState<string>();
  const lesson = lessons.find(({ id }) => id === openId);
  return { open, sheet: lesson && <LessonSheet academy={academy} lesson={lesson} onClose={() => open(undefined)} /> };
}
