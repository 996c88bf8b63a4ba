import type { Frame } from '@jiu-jitsu/domain/mapFrame';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import { cameraFitting, dragged, frameSeen, limited, MIDDLE, type Camera, type Size } from './camera';
import type { Viewport } from './surface';

const REST_MS = 150;

/** Where a map looks. It opens on `opening`, and follows it until someone moves the map. */
export function useMapCamera(opening: Frame) {
  const [measured, setMeasured] = useState<Size>();
  const size = useMemo(() => measured ?? Dimensions.get('window'), [measured]);
  const [moved, setMoved] = useState<Camera>();
  const [rested, setRested] = useState<Camera>();
  const { left, top, right, bottom } = opening;
  const fitted = useMemo(() => cameraFitting({ left, top, right, bottom }, size), [left, top, right, bottom, size]);

  useEffect(() => {
    const timer = setTimeout(() => setRested(moved), REST_MS);
    return () => clearTimeout(timer);
  }, [moved]);

  const viewport = useMemo(
    (): Viewport => ({ frame: frameSeen(rested ?? fitted, size), width: size.width, height: size.height }),
    [rested, fitted, size],
  );
  const zoom = useCallback(
    (factor: number) => setMoved((camera = fitted) => dragged(camera, size, MIDDLE, MIDDLE, factor)),
    [fitted, size],
  );
  /** Shows `frame`, and comes nearer even if it already fills the view. */
  const zoomInto = useCallback(
    (frame: Frame) =>
      setMoved((camera = fitted) => {
        const fitting = cameraFitting(frame, size);
        return { ...fitting, worldSize: Math.max(fitting.worldSize, camera.worldSize * 1.5) };
      }),
    [fitted, size],
  );

  return {
    camera: moved ?? fitted,
    size,
    viewport,
    isMeasured: measured !== undefined,
    hasMoved: rested !== undefined,
    move: setMoved as (camera: Camera) => void,
    zoom,
    zoomInto,
    show: (frame: Frame) => setMoved(cameraFitting(frame, size)),
    measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      // A screen lower in the stack has no size in a browser.
      if (layout.width === 0 || layout.height === 0) return;
      if (layout.width === measured?.width && layout.height === measured.height) return;
      setMeasured(layout);
      setMoved((camera) => camera && limited(camera, layout));
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
