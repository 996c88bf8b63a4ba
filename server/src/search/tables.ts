/** One way to find one athlete. docs/search.md describes the index. */
export interface SearchEntryRow {
  /** A `wordKey`, a `pairKey` or a `listKey`. */
  key: string;
  /** How many parts the name has. Shorter names come first. */
  size: number;
  athleteId: string;
  /** See `placeOf`. */
  place: string;
  /** The name's other words, between spaces. Null if they are too long to keep. */
  rest: string | null;
  /** What a result shows. See `writeCard`. */
  card: string;
  /** The 18th birthday of an athlete who is hidden. Until then only their whole name finds them. */
  hiddenUntil: Date | null;
}

/** A word that some name has, under one of its `typoKeys`. */
export interface SearchTypoRow {
  key: string;
  word: string;
}

declare module '../db/database' {
  interface Tables {
    searchEntries: SearchEntryRow;
    searchTypos: SearchTypoRow;
  }
}
