import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/States';

import type { SearchForm } from './useSearchForm';

interface NoMatchProps {
  form: SearchForm;
  title: string;
  inRegionBody: string;
}

export function NoMatch({ form: { terms, widerRegions, chooseRegion }, title, inRegionBody }: NoMatchProps) {
  const { t } = useTranslation();
  if (!terms.region) return <EmptyState icon="search" title={title} body={t('search.noMatchBody')} />;

  return (
    <EmptyState icon="search" title={title} body={inRegionBody}>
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
