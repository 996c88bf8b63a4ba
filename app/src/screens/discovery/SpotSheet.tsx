import type { SpotQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { useTranslation } from 'react-i18next';

import { spotRead } from '@/api/discovery';
import { AthleteRow } from '@/components/AthleteRow';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { PlaceRows } from '@/components/map/PlaceMatches';
import { Sheet } from '@/components/Overlay';
import { useItems } from '@/components/PagedList';
import { EmptyState, Loaded } from '@/components/States';
import { usePagedRead } from '@/hooks/useRead';

interface SpotSheetProps {
  spot: SpotQuery;
  onOpen(screen: 'Athlete' | 'Academy', id: string): void;
  onClose(): void;
}

/** The people and academies of a cluster that no zoom would part. */
export function SpotSheet({ spot, onOpen, onClose }: SpotSheetProps) {
  const { t } = useTranslation();
  const query = usePagedRead(spotRead, spot);
  const athletes = useItems(query);
  const academies = query.currentData?.pages[0]?.academies ?? [];
  return (
    <Sheet title={t('map.spot')} onClose={onClose}>
      <Loaded query={query}>
        {() => (
          <Stack gap="xxs">
            <PlaceRows places={academies} onPick={({ id }) => onOpen('Academy', id)} />
            {athletes.map((athlete) => (
              <AthleteRow key={athlete.id} athlete={athlete} onPress={() => onOpen('Athlete', athlete.id)} />
            ))}
            {athletes.length + academies.length === 0 && <EmptyState icon="users" title={t('map.spotEmpty')} />}
            {query.hasNextPage && (
              <Button
                kind="text"
                label={t('search.showMore')}
                isBusy={query.isFetching}
                onPress={query.fetchNextPage}
              />
            )}
          </Stack>
        )}
      </Loaded>
    </Sheet>
  );
}
