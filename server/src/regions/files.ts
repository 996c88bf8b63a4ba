// The three files that the build writes and the server reads.
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Language } from '@jiu-jitsu/domain/languages';
import { fold } from '@jiu-jitsu/domain/names/fold';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import anyAscii from 'any-ascii';

/** A country (`BR`), state (`BR.27`) or city (`3448439`), under its GeoNames code. */
export interface RegionRecord {
  id: string;
  kind: Region['kind'];
  name: string;
  translations: Partial<Record<Language, string>>;
  population: number;
  location: Point;
  timeZone: string | null;
  stateId: string | null;
  countryId: string;
  /** The city that shares a state's name, and comes before it. */
  namesakeId: string | null;
}

/** Sorted lines, each made by `regionToCells`. */
export const REGIONS_FILE = 'regions.tsv.gz';

export function regionToCells(region: RegionRecord) {
  const { id, kind, name, population, location, timeZone, stateId, countryId, namesakeId, translations } = region;
  const translated = Object.entries(translations).flat();
  const optional = [timeZone ?? '', stateId ?? '', namesakeId ?? ''];
  return [id, kind, name, countryId, population, location.lat, location.lng, ...optional, ...translated];
}

export function regionFromCells(cells: string[]): RegionRecord {
  const [id = '', kind, name = '', countryId = '', population, lat, lng, timeZone, stateId, namesakeId, ...rest] =
    cells;
  const translations: RegionRecord['translations'] = {};
  for (let at = 0; at < rest.length; at += 2) translations[rest[at] as Language] = rest[at + 1];
  return {
    id,
    kind: kind as Region['kind'],
    name,
    translations,
    population: Number(population),
    location: { lat: Number(lat), lng: Number(lng) },
    timeZone: timeZone || null,
    stateId: stateId || null,
    countryId,
    namesakeId: namesakeId || null,
  };
}

/** The cities' ids, latitudes, longitudes and populations, as four lists in order from south to north. */
export const POSITIONS_FILE = 'region-positions.json.gz';
export type Positions = Record<'ids' | 'lats' | 'lngs' | 'populations', number[]>;

/** Sorted lines. Each is a size and a folded name, then the kind of name, the region's id and population, and an alias as written. */
export const NAMES_FILE = 'region-names.tsv.gz';

/** Large regions' names lie apart, so that one or two typed letters need not read those of every town. */
export const SIZES = { large: 'L', small: 'S' } as const;

export const NAME_KINDS = {
  /** What the region is called, in some language or script. */
  name: '=',
  /** A nickname, an old name, or a name in Latin letters whose language is unknown. */
  alias: '~',
  /** A name from one of its later words on: `janeiro`. */
  tail: '>',
  /** An abbreviation, which counts only in full: `nyc`. */
  code: '#',
} as const;

/** Text in Han characters by its Mandarin sound, which simplified, traditional and Japanese forms share. */
export function hanReading(text: string): string | undefined {
  return /^\p{sc=Han}{2,}$/u.test(text) ? `*${fold(anyAscii(text))}` : undefined;
}
