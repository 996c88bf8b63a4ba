import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { NAMES_FILE, POSITIONS_FILE, REGIONS_FILE, regionToCells, type Positions } from '../server/src/regions/files';
import { packSortedLines } from '../server/src/regions/sortedLines';
import { pairNamesakes, searchedNameRows } from './regions/searchedNames';
import { tellNamesakesApart, translateRegions } from './regions/shownNames';
import { readSources } from './regions/sources';

const write = (file: string, rows: (string | number)[][]) => writeFileSync(`dist/${file}`, packSortedLines(rows));

export function buildRegions(): void {
  const { cities, areas } = readSources();
  const states = areas.filter(({ kind }) => kind === 'state');
  pairNamesakes(cities, states);
  translateRegions(cities, states);
  write(NAMES_FILE, searchedNameRows([...areas, ...cities]));

  tellNamesakesApart(cities, states);
  write(REGIONS_FILE, [...areas, ...cities].map(regionToCells));
  const southToNorth = cities.toSorted((a, b) => a.location.lat - b.location.lat);
  const positions: Positions = {
    ids: southToNorth.map(({ id }) => Number(id)),
    lats: southToNorth.map(({ location }) => location.lat),
    lngs: southToNorth.map(({ location }) => location.lng),
    populations: southToNorth.map(({ population }) => population),
  };
  writeFileSync(`dist/${POSITIONS_FILE}`, gzipSync(JSON.stringify(positions)));
}
