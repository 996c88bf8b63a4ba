import { WEEKDAYS } from '@jiu-jitsu/domain/academy';
import { CLASS_KINDS, type ClassKind } from '@jiu-jitsu/domain/timetable';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip, ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { useUntilNext } from '@/hooks/useUntilNext';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { useClassWords } from './classWords';
import { InstructorField } from './InstructorField';
import { useClassEditor, type ClassEditorProps } from './useClassEditor';
import { useTimetable } from './useTimetable';

function ClassEditor(props: ClassEditorProps) {
  const { t } = useTranslation();
  const words = useClassWords();
  const { form, save, remove, isBusy } = useClassEditor(props);
  const { academy, weekly } = props;
  const { title, kind, weekdays } = form.values;
  const kindName = (each: ClassKind) => t(`classes.kinds.${each}`);
  const daysLabel = t(weekly ? 'classes.weekday' : 'classes.weekdays');

  /** The kind's name serves as the title until one is typed. */
  function chooseKind(chosen: ClassKind) {
    const isUntitled = title === '' || (kind !== null && title === kindName(kind));
    form.set({ kind: chosen, ...(isUntitled && { title: kindName(chosen) }) });
  }

  function toggleDay(day: number) {
    const toggled = WEEKDAYS.filter((each) => weekdays.includes(each) !== (each === day));
    form.set({ weekdays: weekly ? [day] : toggled });
  }

  return (
    <Screen
      title={t(weekly ? 'classes.edit' : 'classes.add')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />}
    >
      <ChoiceField
        label={t('classes.kind')}
        options={CLASS_KINDS.map((value) => ({ value, label: kindName(value) }))}
        value={kind}
        onChange={chooseKind}
      />
      <TextField label={t('classes.title')} {...form.field('title')} />
      <Field label={daysLabel} problem={form.problems.weekdays}>
        <Row gap="xxs" wraps role={weekly ? 'radiogroup' : 'group'} aria-label={daysLabel}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role={weekly ? 'radio' : 'checkbox'}
              label={words.weekday(day, 'short')}
              isSelected={weekdays.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </Row>
      </Field>
      {weekly && weekly.weekday !== weekdays[0] && <Notice tone="warning" text={t('classes.dayChanged')} />}
      <Row style={{ alignItems: 'flex-start' }}>
        <Stack grows>
          <DateTimeField
            mode="time"
            label={t('classes.startTime')}
            hint={t('classes.localTimes', { place: academy.regionLabel })}
            {...form.field('startTime')}
          />
        </Stack>
        <Stack grows>
          <TextField label={t('classes.duration')} inputMode="numeric" {...form.field('durationMin')} />
        </Stack>
      </Row>
      <InstructorField academy={academy} label={t('profile.instructor')} {...form.field('instructorId')} />
      <ToggleField label={t('classes.welcomesVisitors')} {...form.field('welcomesVisitors')} />
      {weekly && <Button kind="danger" icon="trash-2" label={t('classes.remove')} onPress={remove} />}
    </Screen>
  );
}

function ExistingClassEditor({ classId, ...props }: ClassEditorProps & { classId: string }) {
  const { t } = useTranslation();
  const { query, timetable } = useTimetable(props.academy);
  // Removing the class takes it off the list while this form still has to hear how that went.
  const weekly = useUntilNext(
    timetable?.classes.find(({ id }) => id === classId),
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
    <WithAcademy id={id} title={useTranslation().t(classId ? 'classes.edit' : 'classes.add')} least="owner">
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
