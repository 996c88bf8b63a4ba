import { useRef } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { backdropRead, insetBackdropRead } from '@/api/discovery';
import { radii } from '@/constants/theme';

import { Touchable } from '../Touchable';
import { boxToLoad, pixelOf } from './camera';
import { MapDrawing } from './MapDrawing';
import { useSavedView } from './savedViews';
import { ScaleBar } from './ScaleBar';
import { MARKER_SIZE, type SurfaceProps } from './surface';
import { useMapGestures } from './useMapGestures';

const BACKDROP_MARGIN = 0.25;
const SAVED_BACKDROPS = { name: 'backdrops', read: backdropRead };
// Kept apart, so that the small maps of places do not push out the areas that were explored.
const SAVED_INSETS = { name: 'insets', read: insetBackdropRead };

/** Our own map, for browsers and for Android without a key. It needs no tile server. */
export function DrawnMap(props: SurfaceProps) {
  const { label, camera, size, viewport, markers, onMove } = props;
  const surface = useRef<View>(null);
  const gestures = useMapGestures(surface, props);
  const saved = onMove ? SAVED_BACKDROPS : SAVED_INSETS;
  const backdrop = useSavedView(saved, boxToLoad(viewport.frame, BACKDROP_MARGIN)).query.data;
  const shown = markers
    .map((marker) => ({ ...marker, ...pixelOf(marker.location, camera, size) }))
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);

  return (
    <>
      <View
        ref={surface}
        testID="drawn-map"
        role={onMove ? 'group' : 'img'}
        aria-label={label}
        tabIndex={onMove && Platform.OS === 'web' ? 0 : undefined}
        {...gestures}
        // East is on the right in every language.
        {...(Platform.OS === 'web' && { dir: 'ltr' })}
        style={[styles.surface, Platform.OS === 'web' ? onMove && IN_BROWSER : styles.leftToRight]}
      >
        <MapDrawing camera={camera} size={size} backdrop={backdrop} markers={shown} />
        {shown.map(({ key, face, label, onPress, x, y }) => {
          const style = [styles.marker, { transform: [{ translateX: x }, { translateY: y }] }];
          return onPress ? (
            <Touchable key={key} aria-label={label} onPress={onPress} testID="map-pin" style={style}>
              {face}
            </Touchable>
          ) : (
            <View key={key} style={[style, styles.untouchable]}>
              {face}
            </View>
          );
        })}
      </View>
      <ScaleBar camera={camera} />
    </>
  );
}

// Unlike `hidden`, `clip` keeps the browser from scrolling the map to a focused pin at its edge.
const IN_BROWSER = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
  overflow: 'clip',
  outlineOffset: -2,
} as unknown as ViewStyle;

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0 },
  leftToRight: { direction: 'ltr' },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  untouchable: { pointerEvents: 'none' },
});
