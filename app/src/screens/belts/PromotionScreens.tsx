import { beltRank, BELTS } from '@jiu-jitsu/domain/belts';
import { checkPromotion } from '@jiu-jitsu/domain/journey';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { addPromotion, deletePromotion, redatePromotion } from '@/api/belts';
import { BeltWithName } from '@/components/Belt';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useFormat, WHOLE_DATE } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { useFirstFound, useLifetime } from '../progress/entries';
import { EntryForm, EntryPending } from '../progress/EntryForm';
import { useJourney, type JourneyStep } from './useJourney';

function PromotionForm({ step, isNew, draftKey }: { step: JourneyStep; isNew?: boolean; draftKey?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { steps } = useJourney(me.id);
  const { id, belt, stripes, date, isCurrent, isJoinedAs, heldUntil } = step;
  // The day of joining is not the rank's date, so it is not offered as one.
  const form = useForm({ id, belt, stripes, date: isJoinedAs && !draftKey ? '' : date });
  return (
    <EntryForm
      form={form}
      write={isNew ? addPromotion : redatePromotion}
      draftKey={draftKey}
      entry={form.values}
      problems={checkPromotion(form.values, steps, useLifetime())}
      removal={isNew || isCurrent || heldUntil ? undefined : { write: deletePromotion, body: t('journey.deleteBody') }}
    >
      {isNew ? (
        <>
          <SelectField
            label={t('profile.belt')}
            options={BELTS.slice(0, beltRank(me.belt) + 1).map((value) => ({ value, label: t(`belts.${value}`) }))}
            {...form.field('belt')}
          />
          <ChoiceField
            label={t('profile.stripes')}
            options={Array.from({ length: LIMITS.stripes.max + 1 }, (_, value) => ({
              value,
              label: format.number(value),
            }))}
            {...form.field('stripes')}
          />
        </>
      ) : (
        <BeltWithName belt={belt} stripes={stripes} isLarge />
      )}
      <DateTimeField mode="date" label={t('training.date')} {...form.field('date')} />
      {heldUntil && (
        <Notice icon="lock" text={t('journey.heldUntil', { date: format.instant(heldUntil, WHOLE_DATE) })} />
      )}
    </EntryForm>
  );
}

export function NewPromotionScreen({ route: { params } }: ScreenProps<'NewPromotion'>) {
  const { draft } = useWrite(addPromotion, params?.draft);
  const step = draft ?? { id: nanoid(), belt: 'white', stripes: 0, date: '' };
  return <PromotionForm isNew step={step} draftKey={params?.draft} />;
}

export function EditPromotionScreen({ route: { params } }: ScreenProps<'EditPromotion'>) {
  const { t } = useTranslation();
  const { draft } = useWrite(redatePromotion, params.draft);
  const { query, steps } = useJourney(useMe().id);
  const step = useFirstFound(steps.find(({ id }) => id === params.id));
  if (!step) return <EntryPending title={t('journey.edit')} query={query} />;
  return <PromotionForm step={{ ...step, ...draft }} draftKey={params.draft} />;
}
