import type { Point } from '@jiu-jitsu/domain/geo';
import { unflatten } from '@jiu-jitsu/domain/mapFrame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, space, tones } from '@/constants/theme';
import { useLocate } from '@/hooks/useLocate';

import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { LocationNotice } from '../LocationNotice';
import { Text } from '../Text';
import { frameAround, KM_ACROSS } from './camera';
import { GeoMap, MapButtons } from './GeoMap';
import { FLOATING_SHADOW } from './palette';
import { insetMapStyles } from './PlaceView';
import type { MapCamera } from './useMapCamera';

const PIN_SIZE = 36;

/** The point under the picker's pin, to about 10 cm. */
export function pickedPoint({ camera }: Pick<MapCamera, 'camera'>): Point {
  const { lat, lng } = unflatten(camera);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** A map that moves under a fixed pin, which works with a finger, a mouse or the arrow keys alike. */
export function PointPicker({ map }: { map: MapCamera }) {
  const { t } = useTranslation();
  const { locate, isLocating, problem } = useLocate((here) => map.show(frameAround(here, KM_ACROSS.street / 4)));
  return (
    <Stack gap="xs">
      <GeoMap centresOnTap label={t('place.pickHint')} map={map} style={[insetMapStyles.map, styles.map]}>
        <View style={styles.pin}>
          <Icon name="map-pin" size={PIN_SIZE} color={tones.danger.solid} />
        </View>
        <Stack gap="xs" style={styles.buttons}>
          <MapButtons onZoom={map.zoom} onLocate={locate} isLocating={isLocating} style={styles.button} />
        </Stack>
      </GeoMap>
      {problem ? <LocationNotice problem={problem} /> : <Text variant="caption">{t('place.pickHint')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { height: 300 },
  buttons: { position: 'absolute', end: space.sm, bottom: space.sm },
  button: { backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
