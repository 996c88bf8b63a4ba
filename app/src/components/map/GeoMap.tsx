import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ViewCopy } from '@/api/discovery';
import { colors, space } from '@/constants/theme';

import { IconButton } from '../Button';
import type { IconName } from '../Icon';
import { Stack } from '../Layout';
import { dragged, MIDDLE } from './camera';
import { MapSurface } from './MapSurface';
import { FLOATING_SHADOW, mapColors } from './palette';
import type { MapMarker } from './surface';
import type { MapCamera } from './useMapCamera';

interface GeoMapProps {
  label: string;
  map: MapCamera;
  markers?: readonly MapMarker[];
  /** A picture that cannot be moved. */
  isStill?: boolean;
  /** A tap moves what was tapped to the middle. */
  centresOnTap?: boolean;
  copy?: ViewCopy;
  /** `MapButton`s, above the two that zoom. */
  buttons?: ReactNode;
  /** Laid over the map. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MapButton(props: { icon: IconName; label: string; onPress(): void; disabled?: boolean }) {
  return <IconButton {...props} isRepeatable style={styles.button} />;
}

export function GeoMap({ label, map, markers = [], isStill, centresOnTap, copy = 'latest', ...rest }: GeoMapProps) {
  const { t } = useTranslation();
  const { camera, size, viewport, move } = map;
  const zoom = (factor: number) => move(dragged(camera, size, MIDDLE, MIDDLE, factor));
  return (
    <View testID="map" onLayout={map.measure} style={[styles.map, rest.style]}>
      {map.isMeasured && (
        <MapSurface
          {...{ label, camera, size, viewport, markers, copy }}
          onMove={isStill ? undefined : move}
          onTap={centresOnTap ? move : undefined}
        />
      )}
      {rest.children}
      {!isStill && (
        <Stack gap="xs" style={styles.buttons}>
          {rest.buttons}
          <MapButton icon="plus" label={t('map.zoomIn')} onPress={() => zoom(2)} />
          <MapButton icon="minus" label={t('map.zoomOut')} onPress={() => zoom(0.5)} />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  buttons: { position: 'absolute', end: space.sm, bottom: space.sm },
  button: { backgroundColor: colors.page, boxShadow: FLOATING_SHADOW },
});
