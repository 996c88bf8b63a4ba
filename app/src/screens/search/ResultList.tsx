import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/States';
import type { Search } from '@/hooks/useSearch';

import { AcademyMatches, useAcademyMatches } from './AcademyMatches';
import { NoMatch } from './NoMatch';
import { rememberSearch } from './recentSearches';
import { ResultRow } from './ResultRow';
import { Rule } from './RowLayout';
import { useScrollToTop } from './useScrollToTop';
import type { SearchForm } from './useSearchForm';

interface ResultListProps {
  form: SearchForm;
  search: Search<SearchResult>;
  onShowEveryone(): void;
}

export function ResultList({ form, search: { query, items: athletes, answered }, onShowEveryone }: ResultListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region } = form;
  const q = answered?.q ?? '';
  const scroll = useScrollToTop<SearchResult>(JSON.stringify(answered ?? null));

  const { academies, isLoading } = useAcademyMatches(
    { ...form.terms, challengeable: answered?.challengeable },
    athletes,
  );

  const open = useCallback(
    ({ id }: SearchResult) => {
      Keyboard.dismiss();
      if (q || region) rememberSearch({ q, region, openedIds: [id] });
      navigation.navigate('Athlete', { id });
    },
    [navigation, q, region],
  );

  function empty() {
    if (academies.length > 0 || isLoading) return <></>;
    const title = t('search.noMatchTitle');
    if (!answered?.challengeable)
      return <NoMatch form={form} title={title} inRegionBody={t('search.noMatchInRegionBody')} />;
    return (
      <EmptyState icon="lock" title={title} body={t('search.noChallengeableBody')}>
        <Button kind="outline" label={t('search.showEveryone')} onPress={onShowEveryone} />
      </EmptyState>
    );
  }

  return (
    <PagedList
      {...scroll}
      query={query}
      items={athletes}
      renderRow={(athlete) => <ResultRow athlete={athlete} q={q} onOpen={open} />}
      ItemSeparatorComponent={Rule}
      header={academies.length > 0 ? <AcademyMatches academies={academies} terms={form.terms} /> : undefined}
      empty={empty()}
      // In a browser any scroll would count as a drag, and take the focus from the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      testID="search-results"
    />
  );
}
