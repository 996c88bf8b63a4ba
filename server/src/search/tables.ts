/** One way to find one athlete. docs/search.md describes the index. */
export interface SearchEntryRow {
  /** A `wordKey`, a `pairKey` or a `listKey`. */
  key: string;
  /** How many parts the name has. Shorter names come first. */
  size: number;
  athleteId: string;
  cityPath: string;
  /** The name's words but the key's first, between spaces. Null if they are too long to keep. */
  otherWords: string | null;
  /** See `writeCard`. */
  card: string;
  /** The 18th birthday of an athlete who is hidden. */
  hiddenUntil: Date | null;
}

/** A word that some name has, or the start of one, under a key that the words near it share. */
export interface VocabularyRow {
  key: string;
  word: string;
}

export type VocabularyTable = 'athleteVocabulary' | 'academyVocabulary';

declare module '../db/database' {
  interface Tables extends Record<VocabularyTable, VocabularyRow> {
    searchEntries: SearchEntryRow;
  }
}
