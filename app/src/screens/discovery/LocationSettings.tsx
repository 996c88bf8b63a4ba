import { allowedVisibilities, type Visibility } from '@jiu-jitsu/domain/profile';
import type { ProfileChanges } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { changeProfile } from '@/api/athletes';
import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Card, Row } from '@/components/Layout';
import { LocationNotice } from '@/components/LocationNotice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { useHome } from '@/hooks/useHome';
import { useLocate } from '@/hooks/useLocate';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

export function LocationSettings() {
  const { t } = useTranslation();
  const me = useMe();
  const { city } = useHome();
  const isHiddenChild = me.isMinor && me.locationVisibility === 'hidden';
  const { run } = useWrite(changeProfile);
  const change = (changes: ProfileChanges) => run({ changes });
  const { locate, cancel, isLocating, problem } = useLocate((location) => {
    showToast({ text: t('location.updated'), tone: 'success' });
    return change({ location });
  });

  async function chooseVisibility(locationVisibility: Visibility): Promise<void> {
    if (locationVisibility === me.locationVisibility) return;
    const question = {
      title: t('unhide.title'),
      body: t('unhide.body'),
      action: t('unhide.show'),
      dismiss: t('unhide.stay'),
    };
    if (isHiddenChild && !(await confirm(question))) return;
    await change({ locationVisibility });
  }

  function standAtCity(): void {
    cancel();
    if (me.location) void change({ location: null });
  }

  return (
    <Card title={t('location.title')}>
      <ChoiceField
        label={t('location.visibility')}
        hint={isHiddenChild ? t('unhide.meaning') : t(`location.meaning.${me.locationVisibility}`)}
        options={allowedVisibilities(me.isMinor).map((value) => ({ value, label: t(`location.choice.${value}`) }))}
        value={me.locationVisibility}
        onChange={chooseVisibility}
      />
      <Text>{me.location ? t('location.saved') : t('location.none', { city: city.name })}</Text>
      <LocationNotice problem={problem} />
      <Row wraps>
        <Button kind="outline" icon="crosshair" label={t('location.update')} isBusy={isLocating} onPress={locate} />
        {(me.location || isLocating) && (
          <Button
            kind="text"
            label={t(me.location ? 'location.remove' : 'onboarding.skipLocation')}
            onPress={standAtCity}
          />
        )}
      </Row>
    </Card>
  );
}
