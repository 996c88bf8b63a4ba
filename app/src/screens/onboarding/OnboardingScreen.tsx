import { isMinorOn } from '@jiu-jitsu/domain/age';
import { useTranslation } from 'react-i18next';

import { BarePage } from '@/components/BarePage';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { Card, Row, Stack } from '@/components/Layout';
import { LocationNotice } from '@/components/LocationNotice';
import { FailureNotice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useSignOut } from '@/hooks/useSignOut';

import { HomeFields, IdentityFields, RankFields } from '../profile/ProfileFields';
import { todayAt } from '../profile/profileForm';
import { useAccountDeletion } from '../settings/useAccountDeletion';
import { STEPS, useOnboarding } from './useOnboarding';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, step, index, isBusy, locating, next, back, finishAtCity } = useOnboarding();
  const upload = usePhotoUpload((photo) => form.set({ photo }));
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const position = t('onboarding.step', { step: index + 1, total: STEPS.length });
  const isMinor = isMinorOn(form.values.birthDate, todayAt(form.values.region));

  return (
    <BarePage>
      <Stack gap="xs">
        <ProgressBar label={position} fraction={(index + 1) / STEPS.length} segments={STEPS.length} />
        <Text variant="label">{position}</Text>
        <Text variant="title" role="heading" aria-live="polite">
          {t(`onboarding.${step}`)}
        </Text>
      </Stack>

      <Card>
        {step === 'identity' && <IdentityFields form={form} upload={upload} />}
        {step === 'rank' && <RankFields form={form} />}
        {step === 'home' && <HomeFields form={form} />}
        {step === 'location' && (
          <>
            <IconTile name="map-pin" size={56} />
            <Text>{t(isMinor ? 'onboarding.locationBodyMinor' : 'onboarding.locationBody')}</Text>
            <LocationNotice problem={locating.problem} />
            <FailureNotice failure={form.failure} />
          </>
        )}
      </Card>

      <Stack gap="xs">
        {step === 'location' ? (
          <>
            <Button
              icon="navigation"
              label={t('onboarding.allowLocation')}
              isBusy={locating.isLocating || isBusy}
              onPress={locating.locate}
            />
            <Button kind="outline" label={t('onboarding.skipLocation')} disabled={isBusy} onPress={finishAtCity} />
          </>
        ) : (
          <Button label={t('common.continue')} disabled={upload.progress !== null} onPress={next} />
        )}
        {index > 0 ? (
          <Button kind="text" label={t('common.back')} onPress={back} />
        ) : (
          <>
            <Row wraps style={{ justifyContent: 'center' }}>
              <Button kind="text" label={t('nav.signOut')} onPress={signOut} />
              <Button
                kind="text"
                label={t('settings.deleteAccount')}
                isBusy={deletion.isBusy}
                onPress={deletion.start}
              />
            </Row>
            <FailureNotice failure={deletion.failure} />
          </>
        )}
      </Stack>
    </BarePage>
  );
}
