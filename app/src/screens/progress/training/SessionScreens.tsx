import { LIMITS } from '@jiu-jitsu/domain/limits';
import { ATTIRES } from '@jiu-jitsu/domain/meetups';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkNumber, checkText } from '@jiu-jitsu/domain/problems';
import { checkPastDate, SESSION_TYPES, usualSession } from '@jiu-jitsu/domain/training';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSession, editSession, logSession, sessionRead, type SessionEntry } from '@/api/training';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { useFirstFound, useLifetime } from '../entries';
import { EntryForm, EntryPending } from '../EntryForm';
import { useSuggestedSession } from './useSuggestedSession';
import { useSessions } from './useTraining';

function SessionForm({ session, isNew, draftKey }: { session: SessionEntry; isNew?: boolean; draftKey?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lifetime = useLifetime();
  const { id, inviteId, date, type, attire, notes } = session;
  const form = useForm({ date, type, attire, notes, durationMin: format.typedNumber(session.durationMin) });
  const { values } = form;
  const minutes = parseDecimal(values.durationMin, useLanguage());

  return (
    <EntryForm
      form={form}
      write={isNew ? logSession : editSession}
      draftKey={draftKey}
      entry={{ ...values, id, inviteId, durationMin: minutes ?? 0 }}
      original={isNew ? undefined : session}
      problems={{
        date: isNew || values.date !== date ? checkPastDate(values.date, lifetime) : undefined,
        durationMin: checkNumber(minutes, LIMITS.durationMin),
        notes: checkText(values.notes, LIMITS.longText),
      }}
      removal={isNew ? undefined : { write: deleteSession, body: t('training.deleteBody') }}
    >
      <DateTimeField mode="date" label={t('training.date')} {...form.field('date')} />
      <ChoiceField
        label={t('training.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`training.types.${value}`) }))}
        {...form.field('type')}
      />
      <ChoiceField
        label={t('training.attire')}
        options={ATTIRES.map((value) => ({ value, label: t(`styles.${value}`) }))}
        value={values.attire}
        onChange={(chosen) => form.set({ attire: chosen === values.attire ? null : chosen })}
      />
      <TextField label={t('training.duration')} inputMode="numeric" {...form.field('durationMin')} />
      <TextField label={t('training.notes')} hint={t('training.notesHint')} multiline {...form.field('notes')} />
    </EntryForm>
  );
}

export function NewSessionScreen({ route: { params } }: ScreenProps<'NewSession'>) {
  const { today } = useLifetime();
  const [id] = useState(nanoid);
  const { draft } = useWrite(logSession, params?.draft);
  const suggestion = useFirstFound(useSuggestedSession(params?.inviteId));
  const date = params?.date ?? today;
  // The form opens on the athlete's habit, so that repeating it takes only Save.
  const { type = 'class', attire = null, durationMin = 60 } = usualSession(useSessions().sessions, date) ?? {};
  const blank: SessionEntry = { id, date, durationMin, type: suggestion ? 'sparring' : type, attire, notes: '' };
  // A draft leaves its invite behind, which may be the very reason that it was refused.
  const session = draft ? { ...blank, ...draft, inviteId: null } : { ...blank, ...suggestion };
  return <SessionForm key={suggestion?.inviteId} isNew session={session} draftKey={params?.draft} />;
}

export function EditSessionScreen({ route: { params } }: ScreenProps<'EditSession'>) {
  const { t } = useTranslation();
  const { draft } = useWrite(editSession, params.draft);
  const listed = useSessions().sessions.find(({ id }) => id === params.id);
  const known = useFirstFound<SessionEntry>(draft ?? listed);
  const query = useRead(sessionRead, params.id, { skip: known !== undefined });
  const session = useFirstFound(known ?? query.currentData);
  return session ? (
    <SessionForm session={session} draftKey={params.draft} />
  ) : (
    <EntryPending title={t('training.edit')} query={query} />
  );
}
