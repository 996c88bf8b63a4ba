import { boxOf, flatten, unflatten } from '@jiu-jitsu/domain/mapFrame';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type MapMarker as NativeMarker, type MapPressEvent, type Region } from 'react-native-maps';

import { motionMs } from '@/constants/theme';

import { frameSeen, type Camera, type Size } from './camera';
import { MARKER_SIZE, type MapMarker, type SurfaceProps } from './surface';

const FACE_DRAWN_MS = 600;
/** A region of half the world or more could be read either way round. */
const WIDEST_REGION = 179;

function regionOf(camera: Camera, size: Size): Region {
  const { north, south } = boxOf(frameSeen(camera, size));
  const { lat, lng } = unflatten(camera);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: 2 * Math.min(north - lat, lat - south),
    longitudeDelta: Math.min(WIDEST_REGION, (360 * size.width) / camera.worldSize),
  };
}

function cameraOf({ latitude, longitude, longitudeDelta }: Region, size: Size): Camera {
  // Android reports a view across the 180th meridian as negative.
  const degrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...flatten({ lat: latitude, lng: longitude }), worldSize: (360 * size.width) / degrees };
}

function looksAlike(one: Camera, other: Camera): boolean {
  const pixelsApart = Math.hypot(one.x - other.x, one.y - other.y) * one.worldSize;
  return pixelsApart < 2 && Math.abs(one.worldSize / other.worldSize - 1) < 0.05;
}

const DeviceMarker = memo(function DeviceMarker({ marker }: { marker: MapMarker }) {
  // Android redraws a tracked marker on every frame, and draws an untracked one only once.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), FACE_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);

  const ref = useRef<NativeMarker>(null);
  function press(): void {
    // A title also opens a bubble, which would cover the pins around it.
    ref.current?.hideCallout();
    marker.onPress?.();
  }

  return (
    <Marker
      ref={ref}
      coordinate={{ latitude: marker.location.lat, longitude: marker.location.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={press}
      zIndex={marker.onPress ? 1 : 0}
      // Neither map hands `accessibilityLabel` on to its pins. A title is what they give to screen readers.
      title={marker.onPress && marker.label}
    >
      {/* Android sizes a marker by its first child, and would otherwise flatten this one away. */}
      <View collapsable={false} style={styles.marker}>
        {marker.face}
      </View>
    </Marker>
  );
});

/** The phone's own map, showing only our pins. */
export function DeviceMap({ label, camera, size, markers, onMove, onTap }: SurfaceProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera, size));
  const [isReady, setIsReady] = useState(false);
  const reported = useRef<Camera>(null);

  useEffect(() => {
    if (isReady && camera !== reported.current) map.current?.animateToRegion(regionOf(camera, size), motionMs.slow);
  }, [camera, size, isReady]);

  function report(region: Region): void {
    if (!isReady || region.longitudeDelta === 0) return;
    const seen = cameraOf(region, size);
    // The map also reports arriving where it was sent, which is nobody's move.
    if (looksAlike(seen, camera)) return;
    reported.current = seen;
    onMove?.(seen);
  }

  function tap({ nativeEvent: { coordinate } }: MapPressEvent): void {
    onTap?.({ ...camera, ...flatten({ lat: coordinate.latitude, lng: coordinate.longitude }) });
  }

  return (
    <MapView
      ref={map}
      testID="device-map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      pointerEvents={onMove ? 'auto' : 'none'}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={report}
      onPress={tap}
      userInterfaceStyle="light"
      showsPointsOfInterests={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map((marker) => (
        <DeviceMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
});
