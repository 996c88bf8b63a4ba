import { checkTitle, WEEKDAYS } from '@jiu-jitsu/domain/academy';
import { isoWeekday } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber, checkPresent } from '@jiu-jitsu/domain/problems';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addClass, changeClass, removeClass } from '@/api/classes';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormFooter } from '@/components/form/FormFooter';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useUntilNext } from '@/hooks/useUntilNext';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { useClassWords } from './classWords';
import { useWeeklyClasses } from './useClasses';

const USUAL_MINUTES = 60;

interface ClassEditorProps {
  academy: Academy;
  /** Missing for a new class. */
  weekly?: WeeklyClass;
  draftKey?: string;
}

function useClassEditor({ academy, weekly, draftKey }: ClassEditorProps) {
  const { t } = useTranslation();
  const me = useMe();
  const language = useLanguage();
  const format = useFormat();
  const { submit, isBusy, draft } = useWrite(weekly ? changeClass : addClass, draftKey);
  const removal = useWrite(removeClass);
  const start = draft ?? weekly;
  const [id] = useState(() => start?.id ?? nanoid());
  const form = useForm(() => ({
    title: start?.title ?? '',
    weekday: start?.weekday ?? isoWeekday(dateAt(academy, new Date())),
    startTime: start?.startTime ?? '',
    durationMin: format.typedNumber(start?.durationMin ?? USUAL_MINUTES),
    instructorId: start ? (start.instructorId ?? '') : me.id,
  }));
  const leave = useLeaveGuard(form.isDirty);
  const instructors = [me, ...academy.instructors.filter((each) => each.id !== me.id)];

  async function save() {
    const { title, weekday, startTime } = form.values;
    const durationMin = parseDecimal(form.values.durationMin, language);
    const isValid = form.check({
      title: checkTitle(title),
      startTime: checkPresent(startTime),
      durationMin: checkNumber(durationMin, LIMITS.durationMin),
    });
    if (!isValid || durationMin === null) return;
    const instructor = instructors.find((each) => each.id === form.values.instructorId);
    const outcome = await submit({
      id,
      academyId: academy.id,
      title: tidyLine(title),
      weekday,
      startTime,
      durationMin,
      instructorId: instructor?.id ?? null,
      instructorName: instructor?.displayName ?? null,
    });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave();
  }

  async function remove() {
    if (!weekly) return;
    const title = t('classes.removeTitle', { name: weekly.title });
    const isConfirmed = await confirm({ title, body: t('classes.removeBody'), action: t('classes.remove') });
    if (isConfirmed && (await removal.run(weekly))) leave();
  }

  return { form, instructors, save, remove, isBusy };
}

function ClassEditor(props: ClassEditorProps) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { form, instructors, save, remove, isBusy } = useClassEditor(props);
  const { academy, weekly } = props;
  return (
    <Screen
      title={t(weekly ? 'classes.edit' : 'classes.add')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />}
    >
      <Card>
        <TextField label={t('classes.title')} {...form.field('title')} />
        <SelectField
          label={t('classes.weekday')}
          options={WEEKDAYS.map((value) => ({ value, label: words.weekday(value) }))}
          {...form.field('weekday')}
        />
        <DateTimeField
          mode="time"
          label={t('classes.startTime')}
          hint={t('classes.localTimes', { place: academy.regionLabel })}
          {...form.field('startTime')}
        />
        <TextField label={t('classes.duration')} inputMode="numeric" {...form.field('durationMin')} />
        <SelectField
          label={t('profile.instructor')}
          options={[
            { value: '', label: t('classes.noInstructor') },
            ...instructors.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          {...form.field('instructorId')}
        />
      </Card>
      {weekly && weekly.weekday !== form.values.weekday && <Notice tone="warning" text={t('classes.dayChanged')} />}
      {weekly && <Button kind="danger" icon="trash-2" label={t('classes.remove')} onPress={remove} />}
    </Screen>
  );
}

function ExistingClassEditor({ classId, ...props }: ClassEditorProps & { classId: string }) {
  const { t } = useTranslation();
  const { query, classes } = useWeeklyClasses(props.academy.id);
  // Removing the class takes it off the list while this form still has to hear how that went.
  const weekly = useUntilNext(
    classes.find(({ id }) => id === classId),
    true,
  );
  if (weekly) return <ClassEditor {...props} weekly={weekly} />;
  return (
    <Screen title={t('classes.edit')}>
      <Loaded query={query}>{() => <EmptyState icon="slash" title={t('common.notAvailable')} />}</Loaded>
    </Screen>
  );
}

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>) {
  const { id, classId, draft } = route.params;
  return (
    <WithAcademy id={id} title={useTranslation().t(classId ? 'classes.edit' : 'classes.add')} isForOwner>
      {(academy) =>
        classId ? (
          <ExistingClassEditor academy={academy} classId={classId} draftKey={draft} />
        ) : (
          <ClassEditor academy={academy} draftKey={draft} />
        )
      }
    </WithAcademy>
  );
}
