import { BELTS } from '@jiu-jitsu/domain/belts';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { STYLES } from '@jiu-jitsu/domain/profile';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { BeltBar } from '@/components/Belt';
import { Button, IconButton } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RegionField } from '@/components/form/RegionField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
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

export function RankFields({ form }: ProfileFieldsProps) {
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
      />
      <ChoiceField label={t('profile.stripes')} options={stripeCounts} {...form.field('stripes')} />
      <TextField label={t('profile.weight')} inputMode="decimal" {...form.field('weightKg')} />
      <ChoiceField
        label={t('profile.style')}
        options={STYLES.map((value) => ({ value, label: t(`styles.${value}`) }))}
        {...form.field('style')}
      />
      <ToggleField label={t('profile.teaches')} {...form.field('isInstructor')} />
    </>
  );
}

export function HomeFields({ form }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <RegionField kind="city" label={t('profile.city')} hint={t('profile.cityHint')} {...form.field('region')} />
      <DateTimeField
        mode="date"
        label={t('profile.birthDate')}
        hint={t('profile.birthDateHint')}
        {...form.field('birthDate')}
      />
    </>
  );
}
