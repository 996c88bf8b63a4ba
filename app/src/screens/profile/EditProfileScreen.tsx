import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { changeProfile } from '@/api/athletes';
import { FormFooter } from '@/components/form/FormFooter';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useWrite } from '@/hooks/useWrite';
import { useLanguage } from '@/i18n';
import { useFormat, type Format } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';

import { HomeFields, IdentityFields, RankFields } from './ProfileFields';
import { checkProfile, toProfileInput, type ProfileValues } from './profileForm';

function valuesOf(profile: OwnProfile, format: Format): ProfileValues {
  const { displayName, belt, stripes, style, isInstructor, birthDate, photoId, photoUrl } = profile;
  return {
    displayName,
    belt,
    stripes,
    style,
    isInstructor,
    birthDate,
    photo: photoId && photoUrl ? { id: photoId, url: photoUrl } : null,
    weightKg: format.typedNumber(profile.weightKg),
    region: profile.regions[0] ?? null,
  };
}

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const me = useMe();
  const language = useLanguage();
  const format = useFormat();
  const { submit, isBusy, draft } = useWrite(changeProfile, route.params?.draft);
  const form = useForm(() => valuesOf({ ...me, ...draft?.changes, ...draft?.preview }, format));
  const upload = usePhotoUpload((photo) => form.set({ photo }));
  const leave = useLeaveGuard(form.isDirty);

  async function save() {
    const { identity, rank, home } = checkProfile(form.values, language, me.birthDate);
    const { photo, region } = form.values;
    if (!form.check({ ...identity, ...rank, ...home }) || !region) return;

    // Only what differs, so that a queued edit cannot undo one made on another device.
    const edited = Object.entries(toProfileInput(form.values, language)).filter(
      ([name, value]) => Reflect.get(me, name) !== value,
    );
    const hasMoved = region.id !== me.region;
    const outcome = await submit({
      // A position given in the old city would leave the pin behind.
      changes: { ...Object.fromEntries(edited), ...(hasMoved && { location: null }) },
      preview: { photoUrl: photo?.url ?? null, ...(hasMoved && { regionLabel: region.label, regions: [region] }) },
    });
    if (outcome.state === 'refused') form.refuse(outcome.failure);
    else leave();
  }

  return (
    <Screen
      title={t('profile.edit')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} disabled={upload.progress !== null} onPress={save} />}
    >
      <Card>
        <IdentityFields form={form} upload={upload} />
        <HomeFields form={form} />
      </Card>
      <Card>
        <RankFields form={form} />
      </Card>
    </Screen>
  );
}
