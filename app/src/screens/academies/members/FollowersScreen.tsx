import { matchName, readQuery } from '@jiu-jitsu/domain/names/match';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { followersRead } from '@/api/academies';
import { AthleteRow } from '@/components/AthleteRow';
import { SearchField } from '@/components/form/SearchField';
import { Icon } from '@/components/Icon';
import { PagedList, useItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useSettledText } from '@/hooks/useSettledText';
import type { ScreenProps } from '@/navigation/types';

import { AdmitSheet } from './AdmitSheet';
import { useRoster } from './useRoster';

/** The followers who are not on the roster, for staff to offer them a membership. */
export function FollowersScreen({ route: { params } }: ScreenProps<'Followers'>) {
  const { t } = useTranslation();
  const typing = useSettledText();
  const query = usePagedRead(followersRead, params.id);
  useEveryPage(query);
  const readings = readQuery(typing.settled);
  const followers = useItems(query).filter(({ displayName }) => !typing.settled || matchName(displayName, readings));
  const listed = new Set(useRoster(params.id).members.map(({ athleteId }) => athleteId));
  const [opened, setOpened] = useState<AthleteSummary>();
  return (
    <Screen title={t('members.inviteFollower')} width="form" isFixed>
      <SearchField label={t('academy.findFollower')} typing={typing} />
      <PagedList
        query={query}
        items={followers.filter(({ id }) => !listed.has(id))}
        renderRow={(athlete) => (
          <AthleteRow
            athlete={athlete}
            aside={<Icon name="chevron-right" size={18} />}
            onPress={() => setOpened(athlete)}
          />
        )}
        empty={<EmptyState icon="users" title={t('academy.noFollowers')} body={t('academy.noFollowersBody')} />}
      />
      {opened && <AdmitSheet academyId={params.id} athlete={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
