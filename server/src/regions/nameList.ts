import { fold } from '@jiu-jitsu/domain/names/fold';
import anyAscii from 'any-ascii';

/**
 * What the build leaves for the region field: each region's folded names as one line of text, which takes a
 * fraction of the memory of lists. A mark says what kind of name follows, and a space ends it.
 */
export const MARKS = {
  /** What the region is called, in some language or script. */
  name: '=',
  /** A nickname, an old name or a rare spelling. */
  alias: '~',
  /** A name from one of its later words on: `janeiro`. */
  tail: '>',
  /** An abbreviation, which counts only in full: `nyc`. */
  code: '#',
} as const;

export interface RegionNames {
  id: string;
  line: string;
  /** The city that shares a state's name, and comes before it. */
  namesake?: string;
}

export const REGION_NAMES_FILE = 'region-names.json.gz';

/** Text in Han characters by its Mandarin sound, which simplified, traditional and Japanese forms share. */
export function hanReading(text: string): string | undefined {
  return /^\p{sc=Han}{2,}$/u.test(text) ? `*${fold(anyAscii(text))}` : undefined;
}
