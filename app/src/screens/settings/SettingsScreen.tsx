import { useTranslation } from 'react-i18next';

import { changeProfile } from '@/api/athletes';
import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LanguageChoice } from '@/components/LanguageChoice';
import { Card } from '@/components/Layout';
import { FailureNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/types';

import { LocationSettings } from '../discovery/LocationSettings';
import { NotificationSwitches } from '../messaging/NotificationSwitches';
import { useAccountDeletion } from './useAccountDeletion';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useMe();
  const profile = useWrite(changeProfile);
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const onward = <Icon name="chevron-right" />;

  return (
    <Screen title={t('nav.settings')} width="form">
      <Card gap="sm">
        <LanguageChoice
          testIDPrefix="settings-language"
          onChosen={(language) => profile.run({ changes: { language } })}
        />
        <Text variant="caption">{t('settings.translationsNote')}</Text>
      </Card>
      <LocationSettings />
      <NotificationSwitches />
      <Card gap="xxs">
        <ActionRow
          icon="slash"
          label={t('safety.blockedPeople')}
          trailing={onward}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ActionRow
          icon="info"
          label={t('settings.credits')}
          trailing={onward}
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
      <Card title={t('settings.account')} gap="sm">
        <Text variant="caption">{t('settings.signedInAs', { email })}</Text>
        <Button kind="outline" icon="log-out" label={t('nav.signOut')} onPress={signOut} />
        <Button
          kind="danger"
          icon="trash-2"
          label={t('settings.deleteAccount')}
          isBusy={deletion.isBusy}
          onPress={deletion.start}
        />
        <FailureNotice failure={deletion.failure} />
      </Card>
    </Screen>
  );
}
