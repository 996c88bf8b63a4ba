import { LIMITS } from '@jiu-jitsu/domain/limits';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { checkMemberFields, ROSTER_BELTS, type RosterBelt } from '@jiu-jitsu/domain/members';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Member, MemberFields } from '@jiu-jitsu/domain/schemas/members';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMember, changeMember } from '@/api/members';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormFooter } from '@/components/form/FormFooter';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { WithAcademy } from '../WithAcademy';
import { WithMember } from './WithMember';

const STRIPES = Array.from({ length: LIMITS.stripes.max + 1 }, (_, count) => count);

function valuesOf(fields: MemberFields) {
  return {
    name: fields.name ?? '',
    belt: (fields.belt ?? '') as RosterBelt | '',
    stripes: fields.stripes ?? 0,
    birthDate: fields.birthDate ?? '',
    guardian: fields.guardian ?? '',
    phone: fields.phone ?? '',
    email: fields.email ?? '',
    joinedOn: fields.joinedOn ?? '',
    note: fields.note ?? '',
  };
}

function fieldsOf(values: ReturnType<typeof valuesOf>): MemberFields {
  const { belt, birthDate, joinedOn } = values;
  return { ...values, belt: belt || null, birthDate: birthDate || null, joinedOn: joinedOn || null };
}

interface MemberEditorProps {
  academy: Academy;
  /** Missing for a new record. */
  member?: Member;
  draftKey?: string;
}

function MemberEditor({ academy, member, draftKey }: MemberEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateAt(academy, useNow());
  const { submit, isBusy, draft } = useWrite(member ? changeMember : addMember, draftKey);
  const [memberId] = useState(() => member?.id ?? draft?.memberId ?? nanoid());
  const stored = member ?? { joinedOn: today };
  const form = useForm(valuesOf(stored), { typed: draft && valuesOf({ ...stored, ...draft.fields }) });
  const leave = useLeaveGuard(form.isDirty);
  const { values } = form;

  async function save(): Promise<void> {
    const changes = form.changes(fieldsOf);
    // The server takes the stripes off a new belt unless it is told them.
    const fields = member ? { ...changes, ...(changes.belt && { stripes: values.stripes }) } : fieldsOf(values);
    if (!form.check(checkMemberFields(fields, today))) return;
    const outcome = await submit({ id: academy.id, memberId, name: values.name, fields });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave();
  }

  const field = <Name extends keyof typeof values>(name: Name) => ({
    label: t(`members.fields.${name as keyof typeof values}`),
    ...form.field(name),
  });
  return (
    <Screen
      title={t(member ? 'members.edit' : 'members.add')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} onPress={save} />}
    >
      <TextField {...field('name')} autoCapitalize="words" autoComplete="off" />
      <SelectField<RosterBelt | ''>
        {...field('belt')}
        options={[
          { value: '', label: t('members.noBelt') },
          ...ROSTER_BELTS.map((belt) => ({ value: belt, label: t(`belts.${belt}`) })),
        ]}
        onChange={(belt) => form.set({ belt, stripes: 0 })}
      />
      {values.belt !== '' && (
        <ChoiceField {...field('stripes')} options={STRIPES.map((value) => ({ value, label: format.number(value) }))} />
      )}
      <DateTimeField mode="date" {...field('birthDate')} />
      <TextField {...field('guardian')} autoCapitalize="words" autoComplete="off" />
      <TextField {...field('phone')} inputMode="tel" autoComplete="off" />
      <TextField {...field('email')} inputMode="email" autoCapitalize="none" autoComplete="off" />
      <DateTimeField mode="date" {...field('joinedOn')} />
      <TextField {...field('note')} hint={t('members.noteHint')} multiline />
    </Screen>
  );
}

export function NewMemberScreen({ route: { params } }: ScreenProps<'NewMember'>) {
  return (
    <WithAcademy id={params.id} title={useTranslation().t('members.add')} least="coach">
      {(academy) => <MemberEditor academy={academy} draftKey={params.draft} />}
    </WithAcademy>
  );
}

export function EditMemberScreen({ route: { params } }: ScreenProps<'EditMember'>) {
  return (
    <WithMember {...params} title={useTranslation().t('members.edit')}>
      {(academy, member) => <MemberEditor academy={academy} member={member} draftKey={params.draft} />}
    </WithMember>
  );
}
