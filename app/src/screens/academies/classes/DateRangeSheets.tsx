import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkPresent, checkText } from '@jiu-jitsu/domain/problems';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { checkClosure, checkExportRange, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { attendanceFile, closeAcademy, reopenAcademy } from '@/api/classes';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/FormSheet';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useSaveFile } from '@/hooks/useSharing';
import { useWrite } from '@/hooks/useWrite';

import { useClassWords } from './classWords';

interface RangeSheetProps {
  academyId: string;
  today: CalendarDate;
  onClose(): void;
}

/** Closes the academy for some days, starting from `date` unless that has passed. */
export function ClosureSheet({ academyId, today, date, onClose }: RangeSheetProps & { date: CalendarDate }) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { submit, isBusy } = useWrite(closeAcademy);
  const reopening = useWrite(reopenAcademy);
  const [id] = useState(nanoid);
  const start = date < today ? today : date;
  const form = useForm({ firstDate: start, lastDate: start, note: '' });
  const { firstDate, lastDate } = form.values;

  async function save() {
    const closure = { id, academyId, firstDate, lastDate, note: tidyLine(form.values.note) };
    const isValid = form.check({
      firstDate: checkPresent(firstDate),
      lastDate: checkPresent(lastDate) ?? checkClosure(closure, today),
      note: checkText(closure.note, TIMETABLE_LIMITS.note),
    });
    if (!isValid) return;
    const outcome = await submit(closure);
    if (outcome.state === 'refused') return form.refuse(outcome.failure);
    onClose();
    showToast({
      text: t('classes.closed', { days: words.range(firstDate, lastDate) }),
      onUndo: () => reopening.run(closure),
    });
  }

  return (
    <FormSheet title={t('classes.close')} isDirty={form.isDirty} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('classes.firstDay')}
        {...form.field('firstDate')}
        onChange={(first) => form.set({ firstDate: first, lastDate: lastDate === firstDate ? first : lastDate })}
      />
      <DateTimeField mode="date" label={t('classes.lastDay')} {...form.field('lastDate')} />
      <TextField label={t('classes.note')} hint={t('classes.toldHint')} {...form.field('note')} />
      <FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />
    </FormSheet>
  );
}

export function AttendanceExportSheet({ academyId, today, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const { saveFile, isBusy } = useSaveFile();
  const form = useForm({ from: shiftDays(today, -TIMETABLE_LIMITS.usualCsvDays), to: today });

  async function save() {
    const { from, to } = form.values;
    const isComplete = form.check({ from: checkPresent(from), to: checkPresent(to) });
    if (!isComplete || !form.check({ to: checkExportRange(from, to) })) return;
    await saveFile({
      request: attendanceFile(academyId, { from, to }),
      name: `attendance-${from}-${to}.csv`,
      type: 'text/csv',
      webPath: `/academies/${academyId}/schedule`,
    });
    onClose();
  }

  return (
    <FormSheet title={t('attendance.export')} isDirty={false} onClose={onClose}>
      <DateTimeField mode="date" label={t('classes.firstDay')} {...form.field('from')} />
      <DateTimeField mode="date" label={t('classes.lastDay')} {...form.field('to')} />
      <FormFooter label={t('attendance.download')} failure={form.failure} isBusy={isBusy} onPress={save} />
    </FormSheet>
  );
}
