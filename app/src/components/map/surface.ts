import type { Point } from '@jiu-jitsu/domain/geo';
import type { Frame } from '@jiu-jitsu/domain/mapFrame';
import type { ReactElement } from 'react';

import type { Camera, Size } from './camera';

/** A marker is this wide and high, with its position in the middle. */
export const MARKER_SIZE = 44;

export interface MapMarker {
  /** Changes whenever the face does. */
  key: string;
  location: Point;
  face: ReactElement;
  /** Our own map writes it under the marker, where there is room. */
  caption?: string;
  /** With both of these, the marker is a button. */
  label?: string;
  onPress?(): void;
}

/** What the map showed when it last came to rest. */
export interface Viewport extends Size {
  frame: Frame;
}

/** The device's map and our own take the same props. */
export interface SurfaceProps {
  label: string;
  camera: Camera;
  size: Size;
  viewport: Viewport;
  markers: readonly MapMarker[];
  /** Without it, the map is a still picture. */
  onMove?(camera: Camera): void;
  onTap?(camera: Camera): void;
}
