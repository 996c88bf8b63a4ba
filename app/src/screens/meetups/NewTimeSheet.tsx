import type { Invite } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';

import { moveMeetup } from '@/api/meetups';
import { FormFooter } from '@/components/form/FormFooter';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';

import { useOverlapCheck } from '../agenda/useOverlapCheck';
import { clockAt } from './placeTime';
import { StartFields } from './TermsFields';
import { checkStart, readStart, withTimeProblem } from './termsForm';

export function NewTimeSheet({ invite, onClose }: { invite: Invite; onClose(): void }) {
  const { t } = useTranslation();
  const { submit, isBusy } = useWrite(moveMeetup);
  const form = useForm(() => clockAt(invite, invite.startAt));
  const start = readStart(form.values, invite);
  const { describeOverlaps } = useOverlapCheck();
  const overlaps = start && describeOverlaps({ ...invite, startAt: start.toISOString() });

  function timeProblem() {
    if (!form.isDirty) return { code: 'time_unchanged' };
    return start && start <= new Date() ? { code: 'start_in_past' } : undefined;
  }

  async function propose() {
    const problems = checkStart(form.values, invite);
    if (!form.check({ ...problems, time: problems.time ?? timeProblem() }) || !start) return;
    const outcome = await submit({ meetup: invite, move: 'reschedule', startAt: start.toISOString() });
    if (outcome.state === 'refused') form.refuse(withTimeProblem(outcome.failure));
    else onClose();
  }

  return (
    <FormSheet title={t('meetup.proposeTime')} isDirty={form.isDirty} onClose={onClose}>
      <StartFields date={form.field('date')} time={form.field('time')} zone={invite} />
      {overlaps ? <Notice tone="warning" icon="layers" text={overlaps} /> : null}
      <FormFooter failure={form.failure} label={t('meetup.propose')} isBusy={isBusy} onPress={propose} />
    </FormSheet>
  );
}
