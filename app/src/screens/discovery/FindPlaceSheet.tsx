import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { Stack } from '@/components/Layout';
import { PlaceMatches, PlaceRows } from '@/components/map/PlaceMatches';
import { Sheet } from '@/components/Overlay';
import { useMe } from '@/hooks/useMe';
import { useSettledText } from '@/hooks/useSettledText';

interface FindPlaceSheetProps {
  onPick(place: PlaceMatch): void;
  onClose(): void;
}

export function FindPlaceSheet({ onPick, onClose }: FindPlaceSheetProps) {
  const { t } = useTranslation();
  const typing = useSettledText();
  const ownRegions = useMe().regions.map((region) => ({ ...region, regionLabel: region.label }));
  return (
    <Sheet title={t('map.findPlace')} onClose={onClose}>
      <Stack style={styles.content}>
        <SearchField typing={typing} label={t('place.search')} testID="place-search" />
        {typing.settled ? (
          <PlaceMatches text={typing.settled} onPick={onPick} />
        ) : (
          <PlaceRows places={ownRegions} onPick={onPick} />
        )}
      </Stack>
    </Sheet>
  );
}

// Tall enough that the field does not jump as matches come and go.
const styles = StyleSheet.create({ content: { minHeight: 640 } });
