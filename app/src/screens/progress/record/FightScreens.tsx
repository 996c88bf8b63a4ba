import { checkFight, FIGHT_RESULTS, tidyFight } from '@jiu-jitsu/domain/record';
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { deleteFight, editFight, fightRead, logFight, type FightEntry } from '@/api/record';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { useFirstFound, useLifetime } from '../entries';
import { EntryForm, EntryPending } from '../EntryForm';
import { useFights } from './useFights';

function FightForm({ fight, isNew, draftKey }: { fight: FightEntry; isNew?: boolean; draftKey?: string }) {
  const { t } = useTranslation();
  const { id, opponentName, date, result, method, event } = fight;
  const form = useForm({ id, opponentName, date, result, method, event: event ?? '' });
  return (
    <EntryForm<typeof form.values, FightEntry>
      form={form}
      write={isNew ? logFight : editFight}
      draftKey={draftKey}
      entry={tidyFight(form.values)}
      original={isNew ? undefined : fight}
      problems={checkFight(form.values, useLifetime())}
      removal={isNew ? undefined : { write: deleteFight, body: t('record.deleteBody') }}
    >
      <TextField label={t('record.opponent')} autoCapitalize="words" {...form.field('opponentName')} />
      <DateTimeField mode="date" label={t('training.date')} {...form.field('date')} />
      <ChoiceField
        label={t('record.result')}
        options={FIGHT_RESULTS.map((value) => ({ value, label: t(`record.results.${value}`) }))}
        {...form.field('result')}
      />
      <TextField label={t('record.method')} hint={t('record.methodHint')} {...form.field('method')} />
      <TextField label={t('record.event')} {...form.field('event')} />
      <Notice text={t('record.notice')} />
    </EntryForm>
  );
}

export function NewFightScreen({ route: { params } }: ScreenProps<'NewFight'>) {
  const { today } = useLifetime();
  const { draft } = useWrite(logFight, params?.draft);
  const blank: FightEntry = { id: nanoid(), opponentName: '', date: today, result: 'win', method: '', event: null };
  return <FightForm isNew fight={draft ?? blank} draftKey={params?.draft} />;
}

export function EditFightScreen({ route: { params } }: ScreenProps<'EditFight'>) {
  const { t } = useTranslation();
  const { draft } = useWrite(editFight, params.draft);
  const listed = useFights(useMe().id).fights.find(({ id, challengeId }) => id === params.id && !challengeId);
  const known = useFirstFound<FightEntry>(draft ?? listed);
  const query = useRead(fightRead, params.id, { skip: known !== undefined });
  const fight = useFirstFound(known ?? query.currentData);
  return fight ? (
    <FightForm fight={fight} draftKey={params.draft} />
  ) : (
    <EntryPending title={t('record.edit')} query={query} />
  );
}
