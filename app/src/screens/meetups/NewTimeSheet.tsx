import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useTranslation } from 'react-i18next';

import { moveMeetup } from '@/api/meetups';
import { FormFooter } from '@/components/form/FormFooter';
import { FormSheet } from '@/components/FormSheet';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';

import { StartFields } from './TermsFields';
import { checkStart, readStart, startValues } from './termsForm';

export function NewTimeSheet({ meetup, onClose }: { meetup: Meetup; onClose(): void }) {
  const { t } = useTranslation();
  const { submit, isBusy } = useWrite(moveMeetup);
  const form = useForm(() => startValues(meetup.startAt));

  async function propose() {
    const startAt = readStart(form.values);
    const isPast = startAt !== null && startAt <= new Date();
    if (!form.check(isPast ? { time: { code: 'start_in_past' } } : checkStart(form.values)) || !startAt) return;
    const outcome = await submit({ meetup, move: 'reschedule', startAt: startAt.toISOString() });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else onClose();
  }

  return (
    <FormSheet title={t('meetup.proposeTime')} isDirty={form.isDirty} onClose={onClose}>
      <StartFields date={form.field('date')} time={form.field('time')} />
      <FormFooter failure={form.failure} label={t('meetup.propose')} isBusy={isBusy} onPress={propose} />
    </FormSheet>
  );
}
