import { useTranslation } from 'react-i18next';

import { searchRead } from '@/api/search';
import { Chip } from '@/components/form/ChoiceField';
import { Row, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';

import { rememberSearch, type RecentSearch } from './recentSearches';
import { RecentSearchList } from './RecentSearchList';
import { ResultCount } from './ResultCount';
import { ResultList } from './ResultList';
import { SearchFields } from './SearchFields';
import { useSearchForm } from './useSearchForm';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [myCity = null] = useMe().regions;
  const form = useSearchForm(navigation, params);
  const { typing, terms, region, chooseRegion } = form;
  const challengeable = params?.challengeable === 'true' || undefined;
  const search = useSearch(searchRead, { ...terms, challengeable });
  const isInMyCity = terms.region === myCity?.id;
  const toggleChallengeable = () => navigation.setParams({ challengeable: challengeable ? undefined : 'true' });

  function repeat(recent: RecentSearch): void {
    typing.settle(recent.q);
    chooseRegion(recent.region);
    rememberSearch(recent);
  }

  return (
    <Screen title={t('nav.search')} isFixed>
      <Stack gap="xs" grows>
        <SearchFields
          form={form}
          placeholder={t('search.namePlaceholder')}
          onSubmit={(q) => q && rememberSearch({ q, region, openedIds: [] })}
          testIDPrefix="search"
        />
        <Row gap="xs" wraps>
          <Chip
            label={t('search.myCity')}
            isSelected={isInMyCity}
            onPress={() => chooseRegion(isInMyCity ? null : myCity)}
          />
          <Chip label={t('eligibility.open')} isSelected={challengeable ?? false} onPress={toggleChallengeable} />
        </Row>
        <ResultCount search={search} />
        {search.isAsked ? (
          <ResultList form={form} search={search} onShowEveryone={toggleChallengeable} />
        ) : (
          <RecentSearchList onPick={repeat} />
        )}
      </Stack>
    </Screen>
  );
}
