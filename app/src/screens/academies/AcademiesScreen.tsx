import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { openSection } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

import { AcademySearch } from '../search/AcademySearch';
import { AcademyRow } from './AcademyRow';
import { useFollowedAcademies, useOwnedAcademies } from './useAcademies';

export function AcademiesScreen(props: ScreenProps<'Academies'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owned = useOwnedAcademies();
  const followed = useFollowedAcademies(useMe().id);

  return (
    <Screen
      title={t('nav.academies')}
      isFixed
      footer={<Button icon="plus" label={t('academy.create')} onPress={() => navigation.navigate('NewAcademy')} />}
    >
      <AcademySearch {...props}>
        <PagedList
          query={followed.query}
          items={followed.academies}
          renderRow={(academy) => <AcademyRow academy={academy} />}
          header={
            <Stack gap="lg">
              {owned.academies.length > 0 && (
                <Stack gap="xs">
                  <Text variant="heading" role="heading" aria-level={2}>
                    {t('academy.owned')}
                  </Text>
                  {owned.academies.map((academy) => (
                    <AcademyRow key={academy.id} academy={academy} />
                  ))}
                </Stack>
              )}
              {!followed.query.error && <ErrorState error={owned.query.error} onRetry={owned.query.refetch} />}
              <Text variant="heading" role="heading" aria-level={2}>
                {t('academy.followed')}
              </Text>
            </Stack>
          }
          empty={
            <EmptyState icon="home" title={t('academy.noneFollowed')} body={t('academy.noneFollowedBody')}>
              <Button kind="outline" icon="map" label={t('academy.openMap')} onPress={() => openSection('Map')} />
            </EmptyState>
          }
        />
      </AcademySearch>
    </Screen>
  );
}
