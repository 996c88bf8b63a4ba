import { useTranslation } from 'react-i18next';

import { ownDataRequest } from '@/api/safety';
import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { ListRow, ListSection } from '@/components/ListRow';
import { FailureNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useSaveFile } from '@/hooks/useSharing';
import { useSignOut } from '@/hooks/useSignOut';
import type { ScreenProps } from '@/navigation/types';

import { LocationSettings } from '../discovery/LocationSettings';
import { NotificationSwitches } from '../messaging/NotificationSwitches';
import { LanguageRow } from './LanguageRow';
import { OwnedAcademiesSheet } from './OwnedAcademiesSheet';
import { useAccountDeletion } from './useAccountDeletion';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useMe();
  const download = useSaveFile();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();

  return (
    <Screen title={t('nav.settings')} width="form">
      <ListSection>
        <LanguageRow />
        <ListRow icon="calendar" title={t('calendar.title')} onPress={() => navigation.navigate('Calendar')} />
        <ListRow icon="slash" title={t('safety.blockedPeople')} onPress={() => navigation.navigate('BlockedPeople')} />
      </ListSection>
      <LocationSettings />
      <NotificationSwitches />
      <ListSection>
        <ListRow icon="shield" title={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
        <ListRow icon="info" title={t('settings.credits')} onPress={() => navigation.navigate('Credits')} />
      </ListSection>
      <Card title={t('settings.account')} gap="sm">
        <Text variant="caption">{t('settings.signedInAs', { email })}</Text>
        <Button
          kind="outline"
          icon="download"
          label={t('settings.export')}
          isBusy={download.isBusy}
          onPress={() =>
            download.saveFile({
              request: ownDataRequest(),
              name: 'jiu-jitsu-social.zip',
              type: 'application/zip',
              webPath: '/settings',
            })
          }
        />
        <Button kind="outline" icon="log-out" label={t('nav.signOut')} onPress={signOut} />
        <FailureNotice failure={deletion.failure} />
        <Button
          kind="danger"
          icon="trash-2"
          label={t('settings.deleteAccount')}
          isBusy={deletion.isBusy}
          onPress={deletion.start}
        />
        {deletion.ownerQuestion && <OwnedAcademiesSheet {...deletion.ownerQuestion} />}
      </Card>
    </Screen>
  );
}
