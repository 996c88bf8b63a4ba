import { BELTS } from '@jiu-jitsu/domain/belts';
import { CHALLENGE_PREFERENCES } from '@jiu-jitsu/domain/challengeRule';
import type { Rank } from '@jiu-jitsu/domain/journey';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { BIO_LENGTH, STYLES } from '@jiu-jitsu/domain/profile';
import { characters } from '@jiu-jitsu/domain/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { BeltBar } from '@/components/Belt';
import { Button, IconButton } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { MoneyFields } from '@/components/form/MoneyFields';
import { RegionField } from '@/components/form/RegionField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { WeightField } from '@/components/form/WeightField';
import { Row } from '@/components/Layout';
import { FailureNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { Form } from '@/hooks/useForm';
import type { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useFormat } from '@/i18n/format';

import type { ProfileValues } from './profileForm';

interface ProfileFieldsProps {
  form: Form<ProfileValues>;
}

export function IdentityFields({ form, upload }: ProfileFieldsProps & { upload: ReturnType<typeof usePhotoUpload> }) {
  const { t } = useTranslation();
  const { photo, displayName } = form.values;
  return (
    <>
      <Row>
        <Avatar name={displayName} photoUrl={photo?.url ?? null} size={72} />
        <Button
          kind="outline"
          icon="camera"
          label={t(photo ? 'photo.change' : 'photo.add')}
          isBusy={upload.progress !== null}
          onPress={upload.pick}
          style={{ flexShrink: 1 }}
        />
        {photo && <IconButton icon="trash-2" label={t('common.remove')} onPress={() => form.set({ photo: null })} />}
      </Row>
      {upload.progress !== null && <ProgressBar label={t('photo.uploading')} fraction={upload.progress} />}
      <FailureNotice failure={upload.failure} />
      <TextField label={t('profile.name')} autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
    </>
  );
}

export function AboutFields({ form }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const used = number(characters(form.values.bio.trim()).length);
  return (
    <>
      <TextField label={t('profile.alsoKnownAs')} hint={t('profile.alsoKnownAsHint')} {...form.field('alsoKnownAs')} />
      <TextField
        multiline
        label={t('profile.bio')}
        hint={t('profile.bioHint', { used, limit: number(BIO_LENGTH.max) })}
        {...form.field('bio')}
      />
    </>
  );
}

interface RankFieldsProps extends ProfileFieldsProps {
  /** The rank on the profile. Going back to its belt brings back its stripes, where any other belt has none. */
  saved?: Rank;
  /** What a change of belt will lead to. */
  children?: ReactNode;
}

export function RankFields({ form, saved, children }: RankFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const stripeCounts = Array.from({ length: LIMITS.stripes.max + 1 }, (_, value) => ({
    value,
    label: format.number(value),
  }));
  return (
    <>
      <BeltBar belt={form.values.belt} stripes={form.values.stripes} width={240} />
      <SelectField
        label={t('profile.belt')}
        options={BELTS.map((value) => ({ value, label: t(`belts.${value}`) }))}
        {...form.field('belt')}
        onChange={(belt) => form.set({ belt, stripes: belt === saved?.belt ? saved.stripes : 0 })}
      />
      {children}
      <ChoiceField label={t('profile.stripes')} options={stripeCounts} {...form.field('stripes')} />
      <WeightField {...form.field('weightKg')} />
      <ChoiceField
        label={t('profile.style')}
        options={STYLES.map((value) => ({ value, label: t(`styles.${value}`) }))}
        {...form.field('style')}
      />
      <ToggleField label={t('profile.teaches')} {...form.field('isInstructor')} />
    </>
  );
}

export function LessonRateFields({ form }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <MoneyFields
      label={t('profile.lessonRate')}
      hint={t('profile.lessonRateHint')}
      amount={form.field('lessonRate')}
      currency={form.field('lessonCurrency')}
    />
  );
}

export function PartnerFields({ form, isMinor }: ProfileFieldsProps & { isMinor: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('profile.acceptsChallenges')}
        hint={t(`profile.acceptsHint.${form.values.acceptsChallenges}`)}
        options={CHALLENGE_PREFERENCES.map((value) => ({ value, label: t(`profile.accepts.${value}`) }))}
        {...form.field('acceptsChallenges')}
      />
      {!isMinor && (
        <ToggleField
          label={t('profile.womenTraining')}
          hint={t('profile.womenTrainingHint')}
          {...form.field('womenTraining')}
        />
      )}
    </>
  );
}

/** `children` say what a change of city will lead to. */
export function HomeFields({ form, children }: ProfileFieldsProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <RegionField kind="city" label={t('profile.city')} hint={t('profile.cityHint')} {...form.field('region')} />
      {children}
      <DateTimeField
        mode="date"
        label={t('profile.birthDate')}
        hint={t('profile.birthDateHint')}
        {...form.field('birthDate')}
      />
    </>
  );
}
