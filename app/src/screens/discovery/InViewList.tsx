import { shownKm } from '@jiu-jitsu/domain/directions';
import { distanceKm } from '@jiu-jitsu/domain/geo';
import { middleOf, unflatten, type Frame } from '@jiu-jitsu/domain/mapFrame';
import type { MapEntry, MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { inViewRead } from '@/api/discovery';
import { Avatar } from '@/components/Avatar';
import { BeltWithName } from '@/components/Belt';
import { IconTile } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Divider, ListRow } from '@/components/ListRow';
import { boxToLoad } from '@/components/map/camera';
import { PagedList, useItems } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { usePagedRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';
import { useIsOnline } from '@/store/hooks';

import { NothingInView } from './MapStatus';

const PICTURE_SIZE = 40;

interface InViewListProps {
  frame: Frame;
  filters: MapFilters;
  /** The pins in view, which are all that the list has offline. */
  pins: MapPin[];
  onOpen(screen: 'Athlete' | 'Academy', id: string): void;
  onWiden(): void;
}

function entriesOfPins(pins: MapPin[], frame: Frame): MapEntry[] {
  const middle = unflatten(middleOf(frame));
  return pins
    .flatMap(({ kind, id, name = '', belt, location }) =>
      kind !== 'cluster' && id ? { kind, id, name, belt, place: '', distanceKm: distanceKm(middle, location) } : [],
    )
    .sort((a, b) => a.kind.localeCompare(b.kind) || a.distanceKm - b.distanceKm);
}

function EntryRow({ entry, onOpen }: { entry: MapEntry; onOpen: InViewListProps['onOpen'] }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { id, name, place, belt, stripes, photoUrl = null } = entry;
  return (
    <ListRow
      testID="map-entry"
      title={name}
      detail={belt ? undefined : place}
      leading={
        belt ? (
          <Avatar name={name} photoUrl={photoUrl} size={PICTURE_SIZE} />
        ) : (
          <IconTile name="home" tone="success" size={PICTURE_SIZE} />
        )
      }
      aside={t('map.kilometres', { value: number(shownKm(entry.distanceKm)) })}
      onPress={() => onOpen(belt ? 'Athlete' : 'Academy', id)}
    >
      {belt && <BeltWithName belt={belt} stripes={stripes} />}
    </ListRow>
  );
}

/** The academies in view, and then the athletes, by name. */
export const InViewList = memo(function InViewList({ frame, filters, pins, onOpen, onWiden }: InViewListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const view = { ...boxToLoad(frame, 0), ...filters };
  const query = usePagedRead(inViewRead, view, { skip: !isOnline });
  // The last view's rows stay while the next load.
  const entries = useItems({ currentData: query.error ? query.currentData : query.data });
  const offlineQuery = { ...query, error: undefined, hasNextPage: false, currentData: { pages: [] } };
  return (
    <Stack grows gap="xxs" style={styles.list}>
      <Text variant="caption">{t(isOnline ? 'map.listOrder' : 'map.listOffline')}</Text>
      <PagedList
        key={JSON.stringify(view)}
        query={isOnline ? query : offlineQuery}
        items={isOnline ? entries : entriesOfPins(pins, frame)}
        renderRow={(entry) => <EntryRow entry={entry} onOpen={onOpen} />}
        ItemSeparatorComponent={Divider}
        empty={isOnline ? <NothingInView isFiltered={filters.only !== undefined} onWiden={onWiden} /> : <></>}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({ list: { paddingHorizontal: space.md } });
