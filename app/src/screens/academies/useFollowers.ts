import { matchName, readQuery } from '@jiu-jitsu/domain/names/match';
import { useMemo } from 'react';

import { followersRead } from '@/api/academies';
import { useItems } from '@/components/PagedList';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useLanguage } from '@/i18n';

/** The admin's followers by name, narrowed on the device to those whom `typed` matches. */
export function useFollowers(academyId: string, typed = '') {
  const query = usePagedRead(followersRead, academyId);
  useEveryPage(query);
  const loaded = useItems(query);
  const language = useLanguage();

  const sorted = useMemo(() => {
    const { compare } = new Intl.Collator(language);
    return [...loaded].sort((first, second) => compare(first.displayName, second.displayName));
  }, [loaded, language]);
  const matching = useMemo(() => {
    const readings = readQuery(typed);
    const matches = (name: string) => (matchName(name, readings)?.tier ?? 'typo') !== 'typo';
    return typed ? sorted.filter(({ displayName }) => matches(displayName)) : sorted;
  }, [sorted, typed]);

  return { query, followers: matching };
}
