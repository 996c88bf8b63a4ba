import { flatten, frameOf, padded, repeatNear, type Box, type FlatPoint, type Frame } from '@jiu-jitsu/domain/mapFrame';
import { clipOutlines, packRing, thinRing, unpackOutline } from '@jiu-jitsu/domain/outlines';
import type { Backdrop, Town } from '@jiu-jitsu/domain/schemas/discovery';

import { readBuiltJson } from '../paths';

export interface BackdropFile {
  coarse: number[][];
  medium: number[][];
  fine: number[][];
  /** The largest first. */
  towns: [name: string, lat: number, lng: number, population: number][];
}

/** Towns are picked one to a square of a grid this many squares long, so that they spread over the view. */
const TOWN_SQUARES = 14;
const OUTLINE_STEPS = 500;

function load() {
  const file = readBuiltJson<BackdropFile>('map.json.gz');
  return {
    coarse: file.coarse.map(unpackOutline),
    medium: file.medium.map(unpackOutline),
    fine: file.fine.map(unpackOutline),
    towns: file.towns.map((town) => {
      const { x, y } = flatten({ lat: town[1], lng: town[2] });
      return { x, y, town };
    }),
  };
}

let world: ReturnType<typeof load> | undefined;

function townsIn(towns: (FlatPoint & { town: BackdropFile['towns'][number] })[], frame: Frame, square: number): Town[] {
  const picked = new Map<string, Town>();
  for (const { x: anyX, y, town } of towns) {
    if (y < frame.top || y > frame.bottom) continue;
    const x = repeatNear(anyX, (frame.left + frame.right) / 2);
    if (x < frame.left || x > frame.right) continue;
    const key = `${Math.floor(x / square)} ${Math.floor(y / square)}`;
    if (picked.has(key)) continue;
    const [name, lat, lng, population] = town;
    picked.set(key, { name, location: { lat, lng }, population });
  }
  return [...picked.values()];
}

/** What the app's own map draws under the pins, in as much detail as the box can show. */
export function backdropOf({ west, south, east, north }: Box): Backdrop {
  world ??= load();
  const box = { west, south, east, north };
  const frame = frameOf(box);
  const length = Math.max(frame.right - frame.left, frame.bottom - frame.top, 1e-7);
  const outlines = length > 0.25 ? world.coarse : length > 0.04 ? world.medium : world.fine;
  return {
    box,
    // Cut outside the box, so that the cut is never drawn as a coast.
    land: clipOutlines(outlines, padded(frame, 0.05))
      .map((ring) => packRing(thinRing(ring, length / OUTLINE_STEPS)))
      .filter((ring) => ring.length >= 6),
    towns: townsIn(world.towns, frame, length / TOWN_SQUARES),
  };
}
