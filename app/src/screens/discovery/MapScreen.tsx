import type { Point } from '@jiu-jitsu/domain/geo';
import { frameOf, isOneSpot, padded, type Box } from '@jiu-jitsu/domain/mapFrame';
import type { MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cameraFitting, frameAround, KM_ACROSS } from '@/components/map/camera';
import { GeoMap, MapButton } from '@/components/map/GeoMap';
import { HereFace } from '@/components/map/PinFaces';
import { frameOfPlace } from '@/components/map/PlaceMatches';
import { useMapCamera } from '@/components/map/useMapCamera';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { colors, radii, space } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useHome } from '@/hooks/useHome';
import { useLocate } from '@/hooks/useLocate';
import type { ScreenProps } from '@/navigation/types';
import { devicePosition } from '@/utils/devicePosition';

import { NextUpCard } from '../agenda/NextUpCard';
import { FindPlaceSheet } from './FindPlaceSheet';
import { MapFilterBar } from './MapFilterBar';
import { MapStatus } from './MapStatus';
import { SpotSheet } from './SpotSheet';
import { useMapPins } from './useMapPins';
import { usePinMarkers } from './usePinMarkers';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const { t } = useTranslation();
  const { isDesktop } = useBreakpoint();
  const home = useHome().position;
  const [here, setHere] = useState<Point | null>(null);
  const [filters, setFilters] = useState<MapFilters>({});
  const [spot, setSpot] = useState<Box>();
  const [isFinding, setIsFinding] = useState(false);
  const map = useMapCamera(frameAround(here ?? home, KM_ACROSS.city));
  const found = useMapPins(map, filters);
  useEffect(() => void devicePosition().then(setHere), []);

  const { locate, isLocating } = useLocate((position) => {
    setHere(position);
    map.show(frameAround(position, KM_ACROSS.city / 2));
  });

  async function goHome(): Promise<void> {
    if (await locate()) return;
    showToast({ text: t('map.locateFailed'), tone: 'warning' });
    map.show(frameAround(home, KM_ACROSS.city));
  }

  function open(screen: 'Athlete' | 'Academy', id: string): void {
    setSpot(undefined);
    navigation.navigate(screen, { id });
  }

  function press({ kind, id, bounds }: MapPin): void {
    if (id) open(kind === 'academy' ? 'Academy' : 'Athlete', id);
    else if (bounds && isOneSpot(bounds)) setSpot(bounds);
    else if (bounds) {
      const fitted = cameraFitting(padded(frameOf(bounds), 0.3), map.size);
      map.move({ ...fitted, worldSize: Math.max(fitted.worldSize, map.camera.worldSize * 1.5) });
    }
  }

  const pins = usePinMarkers(found.pins, press);
  return (
    <Screen title={t('nav.map')} width="wide" isFixed isFlush>
      <NextUpCard />
      <MapFilterBar value={filters} onChange={setFilters} />
      <GeoMap
        label={t('map.label')}
        map={map}
        markers={here ? [{ key: 'here', location: here, face: <HereFace /> }, ...pins] : pins}
        copy={map.hasMoved ? 'latest' : 'home'}
        buttons={
          <>
            <MapButton icon="calendar" label={t('nearby.title')} onPress={() => navigation.navigate('NearbyClasses')} />
            <MapButton icon="search" label={t('map.findPlace')} onPress={() => setIsFinding(true)} />
            <MapButton icon="crosshair" label={t('map.locate')} disabled={isLocating} onPress={goHome} />
          </>
        }
        style={[styles.map, isDesktop && styles.framed]}
      >
        <MapStatus {...found} />
      </GeoMap>
      {spot && <SpotSheet spot={{ ...spot, ...filters }} onOpen={open} onClose={() => setSpot(undefined)} />}
      {isFinding && (
        <FindPlaceSheet
          onClose={() => setIsFinding(false)}
          onPick={(place) => {
            setIsFinding(false);
            map.show(frameOfPlace(place));
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  framed: { margin: space.md, marginTop: space.xs, borderWidth: 1, borderRadius: radii.lg },
});
