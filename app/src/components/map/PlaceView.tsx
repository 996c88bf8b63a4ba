import { compassPoint } from '@jiu-jitsu/domain/directions';
import type { Point } from '@jiu-jitsu/domain/geo';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { directionsRead } from '@/api/discovery';
import { colors, radii } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useFormat } from '@/i18n/format';

import { Button } from '../Button';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { showToast } from '../Toasts';
import { frameAround, KM_ACROSS } from './camera';
import { GeoMap } from './GeoMap';
import { mapsLink } from './mapsLink';
import { PlaceFace } from './PinFaces';
import { useMapCamera } from './useMapCamera';

interface PlaceViewProps {
  place: Point & { label?: string };
}

export const insetMapStyles = StyleSheet.create({
  map: { height: 160, borderRadius: radii.md, borderWidth: 1, borderColor: colors.line },
});

/** Says what it is measured from: the reader's saved position, or else their city. */
function Distance({ distanceKm, bearing }: { distanceKm: number; bearing: number }) {
  const { t } = useTranslation();
  const value = useFormat().number(distanceKm);
  const { city } = useHome();
  const fromPosition = distanceKm === 0 ? t('place.veryNear') : t(`place.away.${compassPoint(bearing)}`, { value });
  return (
    <Text variant="caption">
      {useMe().location
        ? `${fromPosition}\n${t('place.fromPosition')}`
        : t('place.fromCity', { value, city: city.name })}
    </Text>
  );
}

/** A place on a small map, how far it is from the reader, and the way to the device's maps app. */
export function PlaceView({ place: { lat, lng, label } }: PlaceViewProps) {
  const { t } = useTranslation();
  const location = { lat, lng };
  const map = useMapCamera(frameAround(location, KM_ACROSS.street * 2));
  const { currentData: way } = useRead(directionsRead, location);
  const open = () =>
    Linking.openURL(mapsLink(location)).catch(() => showToast({ text: t('place.noMapsApp'), tone: 'danger' }));

  return (
    <Stack gap="sm">
      <GeoMap
        isStill
        label={t('place.onMap')}
        map={map}
        markers={[{ key: 'place', location, face: <PlaceFace icon="map-pin" /> }]}
        style={insetMapStyles.map}
      />
      <Row wraps>
        <Stack gap="xxs" grows style={styles.words}>
          {label ? <Text variant="strong">{label}</Text> : null}
          {way && <Distance {...way} />}
        </Stack>
        <Button kind="outline" icon="navigation" label={t('place.directions')} onPress={open} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { minWidth: 140 } });
