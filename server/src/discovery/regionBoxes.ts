import type { Box } from '@jiu-jitsu/domain/mapFrame';

import { readBuiltJson } from '../paths';

/** By the id of a country or a state. */
export type RegionBoxes = Record<string, Box>;

let boxes: RegionBoxes | undefined;

/** The box that holds most of a country's or a state's towns. */
export function boxOfRegion(id: string): Box | undefined {
  boxes ??= readBuiltJson<RegionBoxes>('region-boxes.json.gz');
  return boxes[id];
}
