import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { colors, space } from '@/constants/theme';
import type { AthleteSearch } from '@/hooks/useAthleteSearch';

import { NoMatch } from './NoMatch';
import { rememberSearch } from './recentSearches';
import { ResultRow } from './ResultRow';
import { useKeptScroll } from './useKeptScroll';
import type { SearchForm } from './useSearchForm';

interface ResultListProps {
  form: SearchForm;
  search: AthleteSearch;
}

const Rule = () => <View style={styles.rule} />;

export function ResultList({ form, search: { query, athletes, answered } }: ResultListProps) {
  const navigation = useNavigation();
  const { region } = form;
  const q = answered?.q ?? '';
  const scroll = useKeptScroll<SearchResult>(JSON.stringify(answered ?? null));

  const open = useCallback(
    ({ id }: SearchResult) => {
      Keyboard.dismiss();
      if (q || region) rememberSearch({ q, region, openedIds: [id] });
      navigation.navigate('Athlete', { id });
    },
    [navigation, q, region],
  );

  return (
    <PagedList
      {...scroll}
      query={query}
      items={athletes}
      renderRow={(athlete) => <ResultRow athlete={athlete} q={q} onOpen={open} />}
      ItemSeparatorComponent={Rule}
      empty={<NoMatch form={form} />}
      // In a browser any scroll would count as a drag, and take the focus from the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      testID="search-results"
    />
  );
}

const styles = StyleSheet.create({ rule: { height: 1, marginVertical: space.xxs, backgroundColor: colors.line } });
