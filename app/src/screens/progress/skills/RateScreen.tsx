import { bySkill, SCORE_RANGE, SKILLS } from '@jiu-jitsu/domain/ratings';
import type { OpenRating } from '@jiu-jitsu/domain/schemas/ratings';
import { useTranslation } from 'react-i18next';

import { ratePartner } from '@/api/ratings';
import { AthleteRow } from '@/components/AthleteRow';
import { FormFooter } from '@/components/form/FormFooter';
import { ToggleField } from '@/components/form/ToggleField';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { showToast } from '@/components/Toasts';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { useFirstFound } from '../entries';
import { useOpenRatings } from '../useOpenRatings';
import { ScoreSlider } from './ScoreSlider';

function RateForm({ sourceType, sourceId, partner }: OpenRating) {
  const { t } = useTranslation();
  const form = useForm({ ...bySkill(() => SCORE_RANGE.max / 2), oss: false });
  const { submit, isBusy } = useWrite(ratePartner);
  const leave = useLeaveGuard(form.isDirty);

  async function send() {
    const { oss, ...scores } = form.values;
    const outcome = await submit({ sourceType, sourceId, scores, oss, partner });
    if (outcome.state === 'refused') return form.refuse(outcome.failure);
    showToast({ text: t(outcome.state === 'saved' ? 'rating.sent' : 'outbox.queued') });
    leave();
  }

  return (
    <Screen
      title={t('rating.title')}
      width="form"
      footer={<FormFooter failure={form.failure} label={t('rating.send')} isBusy={isBusy} onPress={send} />}
    >
      <AthleteRow athlete={partner} />
      <Notice text={t('rating.hint')} />
      <Card gap="xs">
        {SKILLS.map((skill) => (
          <ScoreSlider key={skill} label={t(`skills.${skill}`)} {...form.field(skill)} />
        ))}
        <ToggleField label={t('rating.oss')} hint={t('rating.ossHint')} {...form.field('oss')} />
      </Card>
    </Screen>
  );
}

export function RateScreen({ route }: ScreenProps<'Rate'>) {
  const { t } = useTranslation();
  const { query, ratings } = useOpenRatings();
  const rating = useFirstFound(ratings.find(({ sourceId, isWaiting }) => sourceId === route.params.id && !isWaiting));
  if (rating) return <RateForm {...rating} />;
  return (
    <Screen title={t('rating.title')} width="form">
      <Loaded query={query}>
        {() => <EmptyState icon="star" title={t('rating.closed')} body={t('rating.closedBody')} />}
      </Loaded>
    </Screen>
  );
}
