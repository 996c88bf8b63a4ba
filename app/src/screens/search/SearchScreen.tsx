import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/form/ChoiceField';
import { RegionField } from '@/components/form/RegionField';
import { SearchField } from '@/components/form/SearchField';
import { Row, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { useAthleteSearch } from '@/hooks/useAthleteSearch';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

import { rememberSearch, type RecentSearch } from './recentSearches';
import { RecentSearchList } from './RecentSearchList';
import { ResultCount } from './ResultCount';
import { ResultList } from './ResultList';
import { useSearchForm } from './useSearchForm';

export function SearchScreen(props: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const [myCity = null] = useMe().regions;
  const form = useSearchForm(props);
  const { typing, terms, region, chooseRegion } = form;
  const search = useAthleteSearch(terms);
  const isInMyCity = terms.region === myCity?.id;

  function submit(): void {
    const q = typing.settle(typing.text);
    if (q) rememberSearch({ q, region, openedIds: [] });
  }

  function repeat(recent: RecentSearch): void {
    typing.settle(recent.q);
    chooseRegion(recent.region);
    rememberSearch(recent);
  }

  return (
    <Screen title={t('nav.search')} isFixed>
      <Stack gap="xs" grows>
        <View style={[styles.fields, !isPhone && styles.sideBySide]}>
          <Stack grows={!isPhone}>
            <SearchField
              typing={typing}
              label={t('search.name')}
              placeholder={t('search.namePlaceholder')}
              onSubmitEditing={submit}
              testID="search-name"
            />
          </Stack>
          <Stack grows={!isPhone}>
            <RegionField
              label={t('search.region')}
              placeholder={t('search.regionPlaceholder')}
              value={region}
              onChange={chooseRegion}
              floats={!isPhone}
              testID="search-region"
            />
          </Stack>
        </View>
        <Row>
          <ResultCount search={search} />
          <Chip
            label={t('search.myCity')}
            isSelected={isInMyCity}
            onPress={() => chooseRegion(isInMyCity ? null : myCity)}
          />
        </Row>
        {search.isAsked ? <ResultList form={form} search={search} /> : <RecentSearchList onPick={repeat} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', zIndex: 1 },
});
