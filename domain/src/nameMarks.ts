import { fold } from './names/fold';
import { matchName, readQuery, type Claim } from './names/match';
import type { Part } from './names/words';
import { characters } from './text';

export interface NamePiece {
  text: string;
  marked: boolean;
}

/** Where in the name a claim ends. */
function endOf({ term, spelling, lastPart }: Claim, { source, offset, folded }: Part): number {
  const { length } = term.text;
  const at = lastPart - spelling.firstPart;
  const start = spelling.ends[at - 1] ?? 0;
  const piece = spelling.text.slice(start, spelling.ends[at]);
  // In another script the letters do not line up, so the same share of the word is marked.
  const wanted = folded.endsWith(piece)
    ? folded.length - piece.length + length - start
    : (folded.length * (length - start)) / piece.length;

  let marked = '';
  for (const character of characters(source)) if (fold(marked).length < wanted) marked += character;
  return offset + marked.length;
}

/** The match of the typed words that fit the name as it is written. A near match has others, which mark nothing. */
function matchFittingWords(name: string, query: string) {
  const readings = readQuery(query);
  const fitting = () => readings.map((words) => words.filter((word) => matchName(name, [[word]])));
  return matchName(name, readings) ?? matchName(name, fitting());
}

/** The name in pieces, which say whether `query` matched them. */
export function nameMarks(displayName: string, query: string): NamePiece[] {
  const name = displayName.normalize('NFC');
  const { claims = [], parts = [] } = matchFittingWords(name, query) ?? {};
  const pieces: NamePiece[] = [];
  let done = 0;
  function addUpTo(end: number, marked: boolean) {
    if (end > done) pieces.push({ text: name.slice(done, end), marked });
    done = end;
  }

  for (const claim of [...claims].sort((a, b) => a.lastPart - b.lastPart)) {
    const [first, last] = [parts[claim.spelling.firstPart], parts[claim.lastPart]];
    if (!first || !last) continue;
    addUpTo(first.offset, false);
    addUpTo(endOf(claim, last), true);
  }
  addUpTo(name.length, false);
  return pieces;
}
