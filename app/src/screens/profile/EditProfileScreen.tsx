import { maySetPrice } from '@jiu-jitsu/domain/challengeRule';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/form/FormFooter';
import { Card } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import type { ScreenProps } from '@/navigation/types';

import { AboutFields, HomeFields, IdentityFields, LessonRateFields, PartnerFields, RankFields } from './ProfileFields';
import { useProfileEditor } from './useProfileEditor';

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const me = useMe();
  const { form, save, isBusy, beltWarning, clearsPosition } = useProfileEditor(route.params?.draft);
  const upload = usePhotoUpload((photo) => form.set({ photo }));
  const { belt, isInstructor } = form.values;

  return (
    <Screen
      title={t('profile.edit')}
      width="form"
      footer={<FormFooter failure={form.failure} isBusy={isBusy} disabled={upload.progress !== null} onPress={save} />}
    >
      <Card>
        <IdentityFields form={form} upload={upload} />
        <AboutFields form={form} />
      </Card>
      <Card title={t('onboarding.rank')}>
        <RankFields form={form} saved={me}>
          {beltWarning !== '' && <Notice tone="warning" text={beltWarning} testID="belt-warning" />}
        </RankFields>
        {(maySetPrice({ ...me, belt, isInstructor }) || form.values.lessonRate !== '') && (
          <LessonRateFields form={form} />
        )}
      </Card>
      <Card title={t('profile.partners')}>
        <PartnerFields form={form} isMinor={me.isMinor} />
      </Card>
      <Card title={t('onboarding.home')}>
        <HomeFields form={form}>
          {clearsPosition && <Notice icon="map-pin" text={t('profile.clearsPosition')} />}
        </HomeFields>
      </Card>
    </Screen>
  );
}
