import { snapToGrid, type Point } from '@jiu-jitsu/domain/geo';
import { frameOf, isOneSpot, padded, unflatten, type Box } from '@jiu-jitsu/domain/mapFrame';
import type { MapFilters, MapPin } from '@jiu-jitsu/domain/schemas/discovery';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { frameAround, KM_ACROSS } from '@/components/map/camera';
import { GeoMap, MapButtons } from '@/components/map/GeoMap';
import { HereFace } from '@/components/map/PinFaces';
import { frameOfPlace } from '@/components/map/PlaceMatches';
import { useMapCamera } from '@/components/map/useMapCamera';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { colors, radii, space, tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useHome } from '@/hooks/useHome';
import { useLocate } from '@/hooks/useLocate';
import type { ScreenProps } from '@/navigation/types';
import { devicePosition } from '@/utils/devicePosition';

import { NextUpCard } from '../agenda/NextUpCard';
import { InViewList } from './InViewList';
import { MapFilterBar } from './MapFilterBar';
import { MapStatus } from './MapStatus';
import { PlaceSearch } from './PlaceSearch';
import { SpotSheet } from './SpotSheet';
import { useMapPins } from './useMapPins';
import { usePinMarkers } from './usePinMarkers';

// One element for every render, so that dragging the map does not redraw it.
const NEXT_UP = <NextUpCard />;

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const home = useHome().position;
  const [here, setHere] = useState<Point | null>(null);
  const [filters, setFilters] = useState<MapFilters>({});
  const [spot, setSpot] = useState<Box>();
  const [isListChosen, setIsListChosen] = useState(false);
  const map = useMapCamera(frameAround(here ?? home, KM_ACROSS.city));
  const { zoom, zoomInto } = map;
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

  const widen = useCallback(() => zoom(1 / 4), [zoom]);
  const open = useCallback(
    (screen: 'Athlete' | 'Academy', id: string) => {
      setSpot(undefined);
      navigation.navigate(screen, { id });
    },
    [navigation],
  );
  const pins = usePinMarkers(
    found.pins,
    useCallback(
      ({ kind, id, bounds }: MapPin) => {
        if (id) open(kind === 'academy' ? 'Academy' : 'Athlete', id);
        else if (bounds && isOneSpot(bounds)) setSpot(bounds);
        else if (bounds) zoomInto(padded(frameOf(bounds), 0.3));
      },
      [open, zoomInto],
    ),
  );

  function openClasses(): void {
    navigation.navigate('NearbyClasses', map.hasMoved || here ? snapToGrid(unflatten(map.camera)) : undefined);
  }

  const list = map.isMeasured && (
    <InViewList frame={map.viewport.frame} filters={filters} pins={found.inView} onOpen={open} onWiden={widen} />
  );
  return (
    <Screen title={t('nav.map')} width="wide" isFixed isFlush>
      <PlaceSearch
        onPick={(place) => map.show(frameOfPlace(place))}
        action={
          <Button
            icon="calendar"
            label={t('map.classes')}
            spokenLabel={t('nearby.title')}
            testID="map-classes"
            onPress={openClasses}
          />
        }
      >
        <MapFilterBar value={filters} onChange={setFilters} />
        <View style={styles.columns}>
          <Stack grows style={styles.flush}>
            {isPhone && isListChosen ? (
              list
            ) : (
              <GeoMap
                label={t('map.label')}
                map={map}
                markers={here ? [{ key: 'here', location: here, face: <HereFace /> }, ...pins] : pins}
                style={[styles.map, !isPhone && styles.framed]}
              >
                <MapStatus found={found} onWiden={widen} />
              </GeoMap>
            )}
            {NEXT_UP}
            {/* The buttons stand beside the map, where they hide no pin. */}
            <Row gap="xs" style={styles.tools}>
              <Row grows>
                {isPhone && (
                  <Button
                    kind="outline"
                    icon={isListChosen ? 'map' : 'list'}
                    label={t(isListChosen ? 'map.showMap' : 'map.showList')}
                    testID="map-list-switch"
                    onPress={() => setIsListChosen(!isListChosen)}
                  />
                )}
              </Row>
              <MapButtons onZoom={zoom} onLocate={goHome} isLocating={isLocating} style={styles.tool} />
            </Row>
          </Stack>
          {!isPhone && <View style={styles.side}>{list}</View>}
        </View>
      </PlaceSearch>
      {spot && <SpotSheet spot={{ ...spot, ...filters }} onOpen={open} onClose={() => setSpot(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  flush: { gap: 0 },
  side: { width: 340 },
  map: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  framed: { marginHorizontal: space.md, borderWidth: 1, borderRadius: radii.lg },
  tools: { paddingHorizontal: space.md, paddingVertical: space.xs },
  tool: { backgroundColor: tones.brand.tint },
});
