import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { academySearchRead } from '@/api/search';
import { Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';

import { AcademyResultRow } from './AcademyResultRow';
import { NoMatch } from './NoMatch';
import { Rule } from './RowLayout';
import { SearchFields } from './SearchFields';
import { useSearchForm } from './useSearchForm';

interface AcademySearchProps extends ScreenProps<'Academies'> {
  /** Stands in place of the results until something is asked. */
  children: ReactNode;
}

export function AcademySearch({ navigation, route, children }: AcademySearchProps) {
  const { t } = useTranslation();
  const form = useSearchForm(navigation, route.params);
  const { isAsked, query, items, answered } = useSearch(academySearchRead, form.terms);
  return (
    <Stack grows>
      <SearchFields form={form} placeholder={t('search.academyNamePlaceholder')} testIDPrefix="academy-search" />
      {isAsked ? (
        <PagedList
          // Each answer starts at the top.
          key={JSON.stringify(answered)}
          query={query}
          items={items}
          renderRow={(academy) => <AcademyResultRow academy={academy} q={answered?.q ?? ''} />}
          ItemSeparatorComponent={Rule}
          empty={
            <NoMatch form={form} title={t('search.noAcademyTitle')} inRegionBody={t('search.noAcademyInRegionBody')} />
          }
        />
      ) : (
        children
      )}
    </Stack>
  );
}
