import { boxOf, flatten, type FlatPoint, type Frame } from '@jiu-jitsu/domain/mapFrame';
import { clipOutlines, type Outline } from '@jiu-jitsu/domain/outlines';
import type { Town } from '@jiu-jitsu/domain/schemas/discovery';

import { frameSeen, pixelOf, roundStep, worldKmAt, type Camera, type Size } from './camera';
import { MARKER_SIZE } from './surface';

const GRID_PIXELS = 130;
const NAME_HEIGHT = 18;
const PEOPLE_PER_SQUARE_KM = 9000;

/** SVG paths for the land within `frame`, and for its coasts and borders without the cuts along the frame. */
export function landPaths(outlines: readonly Outline[], frame: Frame, camera: Camera, size: Size) {
  const { left, top } = frameSeen(camera, size);
  let [fill, edge] = ['', ''];
  for (const ring of clipOutlines(outlines, frame)) {
    for (let at = 0; at <= ring.length; at += 2) {
      const [x = 0, y = 0] = [ring[at % ring.length], ring[(at + 1) % ring.length]];
      const point = `${((x - left) * camera.worldSize).toFixed(1)} ${((y - top) * camera.worldSize).toFixed(1)}`;
      const isCut =
        (x === ring[at - 2] && (x === frame.left || x === frame.right)) ||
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
export function builtUpPath(towns: readonly Town[], camera: Camera, size: Size): string {
  const pixelsPerKm = camera.worldSize / worldKmAt(camera.y);
  return towns
    .map(({ location, population }) => {
      const radius = Math.sqrt(Math.min(population, 600_000) / PEOPLE_PER_SQUARE_KM / Math.PI) * pixelsPerKm;
      if (radius < 3) return '';
      const { x, y } = pixelOf(location, camera, size);
      return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
    })
    .join('');
}

export interface TownName extends FlatPoint {
  name: string;
  isMajor: boolean;
}

/** The largest towns first, each at its place or just off it, wherever no marker or other name is. */
export function placeNames(towns: readonly Town[], markers: FlatPoint[], camera: Camera, size: Size): TownName[] {
  const taken = markers.map(({ x, y }) => ({ x, y, across: MARKER_SIZE / 2 - 4, down: MARKER_SIZE / 2 - 4 }));
  const names: TownName[] = [];
  for (const { name, location, population } of towns) {
    const { x, y: exactY } = pixelOf(location, camera, size);
    const isMajor = population >= 1_000_000;
    const [across, down] = [name.length * (isMajor ? 4.2 : 3.3), NAME_HEIGHT / 2];
    if (x < across || x > size.width - across || exactY < down || exactY > size.height - down) continue;
    const y = [0, 16, -16, 30, -30]
      .map((shift) => exactY + shift)
      .find((each) =>
        taken.every(
          (other) => Math.abs(other.x - x) > other.across + across || Math.abs(other.y - each) > other.down + down,
        ),
      );
    if (y === undefined) continue;
    taken.push({ x, y, across: across + 14, down: down + 12 });
    names.push({ name, x, y, isMajor });
  }
  return names;
}
