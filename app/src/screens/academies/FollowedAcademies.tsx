import type { PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Layout';
import { useMe } from '@/hooks/useMe';

import { AcademyRow } from './AcademyRow';
import { useFollowedAcademies } from './useAcademies';

export function FollowedAcademies({ athlete }: { athlete: PublicProfile }) {
  const { t } = useTranslation();
  const { query, academies } = useFollowedAcademies(athlete.id);
  const isPrivate = useMe().id !== athlete.id && athlete.isMinor;
  if (isPrivate || academies.length === 0) return null;
  return (
    <Card title={t('nav.academies')} gap="xs">
      {academies.map((academy) => (
        <AcademyRow key={academy.id} academy={academy} />
      ))}
      {query.hasNextPage && (
        <Button kind="text" label={t('search.showMore')} isBusy={query.isFetching} onPress={query.fetchNextPage} />
      )}
    </Card>
  );
}
