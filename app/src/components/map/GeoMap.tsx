import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../Button';
import { MapSurface } from './MapSurface';
import { mapColors } from './palette';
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
  /** Laid over the map. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GeoMap({ label, map, markers = [], isStill, centresOnTap, children, style }: GeoMapProps) {
  const { camera, size, viewport, move } = map;
  return (
    <View testID="map" onLayout={map.measure} style={[styles.map, style]}>
      {map.isMeasured && (
        <MapSurface
          {...{ label, camera, size, viewport, markers }}
          onMove={isStill ? undefined : move}
          onTap={centresOnTap ? move : undefined}
        />
      )}
      {children}
    </View>
  );
}

interface MapButtonsProps {
  onZoom(factor: number): void;
  onLocate(): void;
  isLocating: boolean;
  /** For each button. */
  style?: StyleProp<ViewStyle>;
}

export function MapButtons({ onZoom, onLocate, isLocating, style }: MapButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="crosshair" label={t('map.locate')} disabled={isLocating} onPress={onLocate} style={style} />
      <IconButton isRepeatable icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(2)} style={style} />
      <IconButton isRepeatable icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(0.5)} style={style} />
    </>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', backgroundColor: mapColors.land } });
