import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/States';

import type { SearchForm } from './useSearchForm';

export function NoMatch({ form: { terms, widerRegions, chooseRegion } }: { form: SearchForm }) {
  const { t } = useTranslation();
  if (!terms.region)
    return <EmptyState icon="user-x" title={t('search.noMatchTitle')} body={t('search.noMatchBody')} />;

  return (
    <EmptyState icon="user-x" title={t('search.noMatchTitle')} body={t('search.noMatchInRegionBody')}>
      {widerRegions.map((region) => (
        <Button
          key={region.id}
          kind="outline"
          icon="maximize-2"
          label={t('search.widenTo', { region: region.label })}
          onPress={() => chooseRegion(region)}
        />
      ))}
      {terms.q !== '' && <Button icon="globe" label={t('search.widenToAnywhere')} onPress={() => chooseRegion(null)} />}
    </EmptyState>
  );
}
