import type { Point } from '@jiu-jitsu/domain/geo';
import {
  boxOf,
  clamp,
  flatten,
  padded,
  repeatNear,
  type Box,
  type FlatPoint,
  type Frame,
} from '@jiu-jitsu/domain/mapFrame';

export interface Size {
  width: number;
  height: number;
}

/** The flat point in the middle of the map, and how many pixels wide the whole world is. */
export interface Camera extends FlatPoint {
  worldSize: number;
}

const EQUATOR_KM = 40_075;
/** About 60 cm a pixel. */
const LARGEST_WORLD = 2 ** 26;
export const KM_ACROSS = { street: 2.5, city: 20, state: 400, country: 2000 } as const;

/** How many kilometres the world's width stands for at a flat `y`. */
export const worldKmAt = (y: number) => EQUATOR_KM / Math.cosh((0.5 - y) * 2 * Math.PI);

/** A square around `point`, `km` wide. */
export function frameAround(point: Point, km: number): Frame {
  const { x, y } = flatten(point);
  const half = km / worldKmAt(y) / 2;
  return { left: x - half, top: y - half, right: x + half, bottom: y + half };
}

/** Keeps the zoom within its limits, and the map from sliding off past a pole. */
export function limited({ x, y, worldSize: wanted }: Camera, size: Size): Camera {
  const worldSize = clamp(wanted, size.width, LARGEST_WORLD);
  const margin = Math.min(0.5, size.height / 2 / worldSize);
  return { x: x - Math.floor(x), y: clamp(y, margin, 1 - margin), worldSize };
}

export function cameraFitting({ left, top, right, bottom }: Frame, size: Size): Camera {
  const worldSize = Math.min(size.width / (right - left), size.height / (bottom - top));
  return limited({ x: (left + right) / 2, y: (top + bottom) / 2, worldSize }, size);
}

export function frameSeen({ x, y, worldSize }: Camera, { width, height }: Size): Frame {
  const [across, down] = [width / 2 / worldSize, height / 2 / worldSize];
  return { left: x - across, top: y - down, right: x + across, bottom: y + down };
}

/** The part of `seen` that `frame` covers, if any. */
export function overlap(seen: Frame, frame: Frame): Frame | undefined {
  const middle = (frame.left + frame.right) / 2;
  const shift = repeatNear(middle, (seen.left + seen.right) / 2) - middle;
  const isWholeWidth = frame.right - frame.left >= 1;
  const part = {
    left: isWholeWidth ? seen.left : Math.max(seen.left, frame.left + shift),
    top: Math.max(seen.top, frame.top),
    right: isWholeWidth ? seen.right : Math.min(seen.right, frame.right + shift),
    bottom: Math.min(seen.bottom, frame.bottom),
  };
  return part.left < part.right && part.top < part.bottom ? part : undefined;
}

export const areaOf = (frame: Frame | undefined) =>
  frame ? (frame.right - frame.left) * (frame.bottom - frame.top) : 0;

/** What to ask the server for: the view and a margin, so that a short drag uncovers nothing blank. */
export function boxToLoad(frame: Frame, margin: number): Box {
  const { west, south, east, north } = boxOf(padded(frame, margin));
  const short = (degrees: number) => Number(degrees.toFixed(5));
  return { west: short(west), south: short(south), east: short(east), north: short(north) };
}

/** Where `point` is drawn, in pixels from the map's top left corner. */
export function pixelOf(point: Point, camera: Camera, { width, height }: Size): FlatPoint {
  const { x, y } = flatten(point);
  return {
    x: width / 2 + (repeatNear(x, camera.x) - camera.x) * camera.worldSize,
    y: height / 2 + (y - camera.y) * camera.worldSize,
  };
}

/** Zooms by `factor` and slides, so that what was at the pixel `from` ends up at `to`. Both count from the middle. */
export function dragged(camera: Camera, size: Size, from: FlatPoint, to: FlatPoint, factor = 1): Camera {
  const { worldSize } = limited({ ...camera, worldSize: camera.worldSize * factor }, size);
  return limited(
    {
      x: camera.x + from.x / camera.worldSize - to.x / worldSize,
      y: camera.y + from.y / camera.worldSize - to.y / worldSize,
      worldSize,
    },
    size,
  );
}

export const MIDDLE: FlatPoint = { x: 0, y: 0 };

/** The largest of 1, 2, 5, 10, 20, … and their tenths that is at most `value`. */
export function roundStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}
