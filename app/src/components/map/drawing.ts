import { boxOf, flatten, type FlatPoint, type Frame } from '@jiu-jitsu/domain/mapFrame';
import { clipOutlines, type Outline } from '@jiu-jitsu/domain/outlines';
import type { Town } from '@jiu-jitsu/domain/schemas/discovery';

import { frameSeen, pixelOf, roundStep, worldKmAt, type Camera, type Size } from './camera';
import { MARKER_SIZE } from './surface';

const GRID_PIXELS = 130;
const NAME_HEIGHT = 14;
const PEOPLE_PER_SQUARE_KM = 3500;

/** SVG paths for the land within `frame`, and for its coasts and borders less the cuts along the frame and the 180th meridian. */
export function landPaths(outlines: readonly Outline[], frame: Frame, camera: Camera, size: Size) {
  const { left, top } = frameSeen(camera, size);
  let [fill, edge] = ['', ''];
  for (const ring of clipOutlines(outlines, frame)) {
    for (let at = 0; at <= ring.length; at += 2) {
      const [x = 0, y = 0] = [ring[at % ring.length], ring[(at + 1) % ring.length]];
      const point = `${((x - left) * camera.worldSize).toFixed(1)} ${((y - top) * camera.worldSize).toFixed(1)}`;
      const isCut =
        (x === ring[at - 2] && (x === frame.left || x === frame.right || Number.isInteger(x))) ||
        (y === ring[at - 1] && (y === frame.top || y === frame.bottom));
      fill += (at === 0 ? 'M' : 'L') + point;
      edge += (at === 0 || isCut ? 'M' : 'L') + point;
    }
  }
  return { fill, edge };
}

/** Meridians and parallels at round degrees. */
export function gridPath(camera: Camera, size: Size): string {
  const seen = frameSeen(camera, size);
  const step = Math.min(20, roundStep((GRID_PIXELS / camera.worldSize) * 360));
  let path = '';
  for (let line = Math.ceil(((seen.left - 0.5) * 360) / step); (line * step) / 360 + 0.5 < seen.right; line++) {
    path += `M${((line * step) / 360 + 0.5 - seen.left) * camera.worldSize} 0V${size.height}`;
  }
  const { south, north } = boxOf(seen);
  for (let line = Math.ceil(Math.max(-80, south) / step); line * step <= Math.min(80, north); line++) {
    path += `M0 ${(flatten({ lat: line * step, lng: 0 }).y - seen.top) * camera.worldSize}H${size.width}`;
  }
  return path;
}

/** A disc for each town, as large as its people would fill. They run together into a city's rough shape. */
export function builtUpDiscs(towns: readonly Town[], camera: Camera, size: Size) {
  const pixelsPerKm = camera.worldSize / worldKmAt(camera.y);
  return towns
    .map(({ location, population }) => ({
      ...pixelOf(location, camera, size),
      radius: Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI) * pixelsPerKm,
    }))
    .filter(({ radius }) => radius > 4);
}

export interface DrawnMarker extends FlatPoint {
  caption?: string;
}

export interface Name extends FlatPoint {
  text: string;
  rank: 'city' | 'caption' | 'town';
}

/** Where a name may stand, in pixels below its place, the best first. */
const SHIFTS = { city: [0, 16, -16, 30, -30, 48, -48, 66, -66], caption: [28], town: [0, 16, -16, 30, -30] };
/** Any farther off, and a name would seem to belong to another place. */
const FARTHEST_SHIFT_KM = 100;
const HALF_LETTER = { city: 4.2, caption: 3.2, town: 3.2 };

/** Large cities, then the markers' captions, then smaller towns, each wherever no marker or other name is. */
export function placeNames(towns: readonly Town[], markers: DrawnMarker[], camera: Camera, size: Size): Name[] {
  const places = towns.map(({ name, location, population }): Name => ({
    ...pixelOf(location, camera, size),
    text: name,
    rank: population >= 1_000_000 ? 'city' : 'town',
  }));
  const wanted = [
    ...places.filter(({ rank }) => rank === 'city'),
    ...markers.flatMap(({ x, y, caption }): Name[] => (caption ? [{ x, y, text: caption, rank: 'caption' }] : [])),
    ...places.filter(({ rank }) => rank === 'town'),
  ];

  const farthestShift = (FARTHEST_SHIFT_KM * camera.worldSize) / worldKmAt(camera.y);
  const taken = markers.map(({ x, y }) => ({ x, y, across: MARKER_SIZE / 2 - 4, down: MARKER_SIZE / 2 - 4 }));
  return wanted.flatMap((name) => {
    const { x, text, rank } = name;
    const [across, down] = [text.length * HALF_LETTER[rank], NAME_HEIGHT / 2];
    if (x < across || x > size.width - across || name.y < down || name.y > size.height - down) return [];
    const isFree = (y: number) =>
      taken.every(
        (other) => Math.abs(other.x - x) > other.across + across || Math.abs(other.y - y) > other.down + down,
      );
    const y = SHIFTS[rank]
      .filter((shift) => rank === 'caption' || Math.abs(shift) <= farthestShift)
      .map((shift) => name.y + shift)
      .find(isFree);
    if (y === undefined) return [];
    const margin = rank === 'caption' ? 0 : 10;
    taken.push({ x, y, across: across + margin, down: down + margin });
    return [{ ...name, y }];
  });
}
