import { checkTitle } from '@jiu-jitsu/domain/academy';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber, checkPresent } from '@jiu-jitsu/domain/problems';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { TimetableClass } from '@jiu-jitsu/domain/schemas/classes';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { isSameClass } from '@jiu-jitsu/domain/timetable';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addClass, changeClass, removeClass } from '@/api/classes';
import { editOf } from '@/api/defineWrite';
import { confirm } from '@/components/ConfirmDialog';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';

import { useTimetable } from './useTimetable';

const USUAL_MINUTES = 60;

export interface ClassEditorProps {
  academy: Academy;
  /** Missing for new classes. */
  weekly?: TimetableClass;
  draftKey?: string;
}

/** The form that changes one class, or adds one for each chosen weekday. */
export function useClassEditor({ academy, weekly, draftKey }: ClassEditorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { timetable } = useTimetable(academy);
  const { submit, draft } = useWrite(weekly ? changeClass : addClass, draftKey);
  const removal = useWrite(removeClass);
  const [isBusy, setIsBusy] = useState(false);
  const [start] = useState(draft ?? weekly);
  const [newId] = useState(nanoid);
  const form = useForm(() => ({
    title: start?.title ?? '',
    kind: start?.kind ?? null,
    weekdays: start ? [start.weekday] : [],
    startTime: start?.startTime ?? '',
    durationMin: format.typedNumber(start?.durationMin ?? USUAL_MINUTES),
    instructorId: start ? start.instructorId : academy.ownerId,
    welcomesVisitors: start ? Boolean(start.welcomesVisitors) : true,
  }));
  const leave = useLeaveGuard(form.isDirty);

  async function save() {
    const { weekdays, ...details } = form.values;
    const durationMin = parseDecimal(details.durationMin, language);
    const classes = weekdays.map((weekday) => ({
      ...details,
      id: weekly?.id ?? `${newId}${weekday}`,
      academyId: academy.id,
      weekday,
      title: tidyLine(details.title),
      durationMin: durationMin ?? 0,
    }));
    const isTwin = (one: TimetableClass) =>
      !(weekly && isSameClass(weekly, one)) && timetable?.classes.some((other) => isSameClass(other, one));
    const isValid = form.check({
      title: checkTitle(details.title),
      weekdays: checkPresent(weekdays[0]) ?? (classes.some(isTwin) ? { code: 'class_exists' } : undefined),
      startTime: checkPresent(details.startTime),
      durationMin: checkNumber(durationMin, LIMITS.durationMin),
    });
    if (!isValid) return;

    setIsBusy(true);
    for (const [index, each] of classes.entries()) {
      const outcome = await submit(weekly && start ? editOf({ ...start, academyId: academy.id }, each) : each);
      if (outcome.state !== 'refused') continue;
      // The days before this one are saved, so trying again leaves them out.
      form.set({ weekdays: weekdays.slice(index) });
      setIsBusy(false);
      return form.refuse(outcome.failure);
    }
    setIsBusy(false);
    leave();
  }

  async function remove() {
    if (!weekly) return;
    const title = t('classes.removeTitle', { name: weekly.title });
    const isConfirmed = await confirm({ title, body: t('classes.removeBody'), action: t('classes.remove') });
    if (isConfirmed && (await removal.run({ ...weekly, academyId: academy.id }))) leave();
  }

  return { form, save, remove, isBusy };
}
