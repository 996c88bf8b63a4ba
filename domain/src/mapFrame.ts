import type { Point } from './geo';

/** Degrees. `west` beyond `east` means that it crosses the 180th meridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** On the Mercator square: 0 to 1 from the west and from the north. The world repeats sideways. */
export interface FlatPoint {
  x: number;
  y: number;
}

/** A rectangle of flat points. `right` is never less than `left`, so it may pass 1. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MERCATOR_LIMIT = 85.0511;
/** Whatever lies within this many degrees, about 220 m, is listed together instead of zoomed to. */
export const SPOT_DEGREES = 0.002;

export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export function flatten({ lat, lng }: Point): FlatPoint {
  const slope = Math.tan((clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(slope) / (2 * Math.PI) };
}

export function unflatten({ x, y }: FlatPoint): Point {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - Math.floor(x) - 0.5) * 360 };
}

/** The repeat of `x` that is nearest to `near`. */
export const repeatNear = (x: number, near: number) => x + Math.round(near - x);

export function frameOf({ west, south, east, north }: Box): Frame {
  const { x: left, y: top } = flatten({ lat: north, lng: west });
  const { x: right, y: bottom } = flatten({ lat: south, lng: east });
  return { left, top, right: west > east ? right + 1 : right, bottom };
}

export function boxOf({ left, top, right, bottom }: Frame): Box {
  const { lat: north, lng: west } = unflatten({ x: left, y: top });
  const { lat: south, lng: east } = unflatten({ x: right, y: bottom });
  return right - left >= 1 ? { west: -180, south, east: 180, north } : { west, south, east, north };
}

export const middleOf = ({ left, top, right, bottom }: Frame): FlatPoint => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

/** Wider and higher by `share` of its size on every side. */
export function padded({ left, top, right, bottom }: Frame, share: number): Frame {
  const [across, down] = [(right - left) * share, (bottom - top) * share];
  return { left: left - across, top: top - down, right: right + across, bottom: bottom + down };
}

/** The box's longitudes as one range, or as two if it crosses the 180th meridian. */
export function longitudeRanges({ west, east }: Box): [number, number][] {
  return west > east
    ? [
        [west, 180],
        [-180, east],
      ]
    : [[west, east]];
}

export function boxHolds(box: Box, { lat, lng }: Point): boolean {
  return lat >= box.south && lat <= box.north && longitudeRanges(box).some(([from, to]) => lng >= from && lng <= to);
}

export function isOneSpot({ west, south, east, north }: Box): boolean {
  return east - west + (west > east ? 360 : 0) <= SPOT_DEGREES && north - south <= SPOT_DEGREES;
}
