import { LIMITS } from '@jiu-jitsu/domain/limits';
import { mayWinBy, moveRefusal, otherSide, RESULT_METHODS } from '@jiu-jitsu/domain/meetups';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { Challenge } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';

import { NOT_AVAILABLE } from '@/api/failure';
import { submitResult } from '@/api/meetups';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ErrorState, Loaded } from '@/components/States';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWrite } from '@/hooks/useWrite';
import { methodName } from '@/i18n/methodName';
import type { ScreenProps } from '@/navigation/types';

import { Claims } from './Claims';
import { OtherParty } from './MeetupParts';
import { resultsOf } from './meetupState';
import { useMeetup } from './useMeetup';

const checkChosen = (value: string | null) => (value ? undefined : { code: 'unknown_choice' });

function ResultForm({ challenge, onDone }: { challenge: Challenge; onDone(): void }) {
  const { t } = useTranslation();
  const { id, side, other } = challenge;
  const { own } = resultsOf(challenge);
  const { submit, isBusy } = useWrite(submitResult);
  const form = useForm({ verdict: own?.verdict ?? null, method: own?.method ?? '', note: own?.note ?? '' });
  const leave = useLeaveGuard(form.isDirty);
  const refusal = moveRefusal(challenge, side, 'result');

  const { verdict, note } = form.values;
  const hasWinner = verdict !== 'draw' && verdict !== 'not_held';
  const methods = RESULT_METHODS.filter((each) => mayWinBy(challenge.rules.format, each));

  async function send() {
    const method = hasWinner ? form.values.method : '';
    const problems = {
      verdict: checkChosen(verdict),
      method: hasWinner ? checkChosen(method) : undefined,
      note: checkText(note, LIMITS.longText),
    };
    if (!form.check(problems) || !verdict) return;
    const winnerId = { from: challenge.challengerId, to: challenge.opponentId, draw: null, not_held: null }[verdict];
    const outcome = await submit({ id, winnerId, notHeld: verdict === 'not_held', method, note });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave(onDone);
  }

  return (
    <Screen
      title={t('result.title')}
      width="form"
      footer={
        <FormFooter
          failure={refusal ? { status: 409, code: refusal } : form.failure}
          label={t('result.submit')}
          disabled={Boolean(refusal)}
          isBusy={isBusy}
          onPress={send}
        />
      }
    >
      <OtherParty meetup={challenge} />
      <Claims challenge={challenge} />
      <Stack>
        <ChoiceField
          label={t('result.winner')}
          options={[
            { value: side, label: t('meetup.you') },
            { value: otherSide(side), label: other?.displayName ?? t('record.deletedAthlete') },
            { value: 'draw', label: t('result.draw') },
            { value: 'not_held', label: t('result.not_held') },
          ]}
          {...form.field('verdict')}
        />
        {hasWinner && (
          <ChoiceField
            label={t('record.method')}
            options={methods.map((value) => ({ value, label: methodName(value) }))}
            {...form.field('method')}
          />
        )}
        <TextField label={t('meetup.note')} multiline {...form.field('note')} />
        <Notice text={t(verdict === 'not_held' ? 'result.howNotHeldCounts' : 'result.howItCounts')} />
      </Stack>
    </Screen>
  );
}

export function ResultScreen({ route: { params }, navigation }: ScreenProps<'ChallengeResult'>) {
  const { t } = useTranslation();
  const query = useMeetup({ kind: 'challenge', id: params.id });
  const meetup = query.currentData;
  if (meetup?.kind === 'challenge') {
    return <ResultForm challenge={meetup} onDone={() => navigation.popTo('Challenge', { id: params.id })} />;
  }
  return (
    <Screen title={t('result.title')} width="form">
      <Loaded query={query}>{() => <ErrorState error={NOT_AVAILABLE} onRetry={query.refetch} />}</Loaded>
    </Screen>
  );
}
