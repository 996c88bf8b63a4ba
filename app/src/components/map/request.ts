import { boxOf, padded, type Box } from '@jiu-jitsu/domain/mapFrame';

import type { Viewport } from './surface';

/** What to ask the server for: the view and a margin, so that a short drag uncovers nothing blank. */
export function boxToLoad({ frame }: Viewport, margin: number): Box {
  const { west, south, east, north } = boxOf(padded(frame, margin));
  const short = (degrees: number) => Number(degrees.toFixed(5));
  return { west: short(west), south: short(south), east: short(east), north: short(north) };
}
