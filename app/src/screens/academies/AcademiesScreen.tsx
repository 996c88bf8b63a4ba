import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Divider, ListSection } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState } from '@/components/States';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { openSection } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

import { AcademySearch } from '../search/AcademySearch';
import { AcademyRow } from './AcademyRow';
import { useFollowedAcademies, useOwnAcademies } from './useAcademies';

export function AcademiesScreen(props: ScreenProps<'Academies'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useOwnAcademies();
  const isOwn = (id: string) => own.academies.some((academy) => academy.id === id);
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
          items={followed.academies.filter(({ id }) => !isOwn(id))}
          ItemSeparatorComponent={Divider}
          ListHeaderComponentStyle={null}
          renderRow={(academy) => <AcademyRow academy={academy} />}
          header={
            <Stack gap="lg">
              {own.academies.length > 0 && (
                <ListSection title={t('academy.own')}>
                  {own.academies.map((academy) => (
                    <AcademyRow key={academy.id} academy={academy} />
                  ))}
                </ListSection>
              )}
              {!followed.query.error && <ErrorState error={own.query.error} onRetry={own.query.refetch} />}
              {followed.academies.some(({ id }) => !isOwn(id)) && (
                <Text variant="label" role="heading" aria-level={2}>
                  {t('academy.followed')}
                </Text>
              )}
            </Stack>
          }
          empty={
            own.academies.length > 0 ? (
              <></>
            ) : (
              <EmptyState icon="home" title={t('academy.noneFollowed')} body={t('academy.noneFollowedBody')}>
                <Button kind="outline" icon="map" label={t('academy.openMap')} onPress={() => openSection('Map')} />
              </EmptyState>
            )
          }
        />
      </AcademySearch>
    </Screen>
  );
}
