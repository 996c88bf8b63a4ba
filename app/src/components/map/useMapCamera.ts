import type { Frame } from '@jiu-jitsu/domain/mapFrame';
import { useEffect, useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import { cameraFitting, frameSeen, limited, type Camera, type Size } from './camera';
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

  const viewport: Viewport = { frame: frameSeen(rested ?? fitted, size), width: size.width, height: size.height };
  return {
    camera: moved ?? fitted,
    size,
    viewport,
    isMeasured: measured !== undefined,
    hasMoved: rested !== undefined,
    move: setMoved as (camera: Camera) => void,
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
