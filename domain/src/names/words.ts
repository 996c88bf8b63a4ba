import { fold } from './fold';
import { hasCyrillic, romanize } from './romanize';

/** The smallest part of a name that a typed word can claim: a word, or one Chinese, Japanese or Korean character. */
export interface Part {
  source: string;
  /** Where `source` starts in the text. */
  offset: number;
  folded: string;
  /** Whether it continues the word before it. Only in scripts without spaces. */
  continues: boolean;
  /** Whether people also write it as one with the part before it: O'Dea, van Dijk, 田中 太郎. */
  joins: boolean;
}

/** One way to type consecutive parts of a name as a single word. */
export interface Spelling {
  text: string;
  firstPart: number;
  /** How long `text` is after each of its parts. */
  ends: number[];
}

// Hangul, kana and Han, without their punctuation and voicing marks.
const UNSPACED =
  '\\u1100-\\u11FF\\u3005-\\u3007\\u3041-\\u3096\\u309D-\\u309F\\u30A1-\\u30FA\\u30FC-\\u30FF\\u3131-\\u318E\\u31F0-\\u31FF' +
  '\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{323AF}';
const PART = new RegExp(
  `([${UNSPACED}][\\u1160-\\u11FF\\uFF9E\\uFF9F\\p{M}]*)|(?:(?![${UNSPACED}\\u02B0-\\u02FF])[\\p{L}\\p{N}]\\p{M}*)+`,
  'gu',
);
const PARTICLES = new Set(
  'al bin d da das de del della den der di do dos du el ibn la le mac mc o st ter van von عبد ابو'.split(' '),
);
const ARABIC_ARTICLE = /^ال(?=...)/;
/** Bounds what one name can add to the index. Real names stay far below it. */
const MAX_SPELLINGS = 48;

export function splitIntoParts(text: string): Part[] {
  const parts: Part[] = [];
  let wasUnspaced = false;
  PART.lastIndex = 0;
  for (let found = PART.exec(text); found; found = PART.exec(text)) {
    const [source] = found;
    const folded = fold(source);
    if (!folded) continue;
    const isUnspaced = found[1] !== undefined;
    const previous = parts[parts.length - 1];
    let [continues, joins] = [false, false];
    if (previous && isUnspaced === wasUnspaced) {
      const gap = text.slice(previous.offset + previous.source.length, found.index);
      const areInitials = previous.folded.length === 1 && folded.length === 1;
      continues = isUnspaced && gap === '';
      joins = isUnspaced || areInitials || !/\s/.test(gap) || PARTICLES.has(previous.folded);
    }
    parts.push({ source, offset: found.index, folded, continues, joins });
    wasUnspaced = isUnspaced;
  }
  return parts;
}

/** The part at `first`, with those after it for as long as they are linked. */
function runFrom(parts: Part[], first: number, link: 'continues' | 'joins'): Part[] {
  let end = first + 1;
  while (parts[end]?.[link]) end++;
  return parts.slice(first, end);
}

/** The folded words of a text: split at every gap (`continues`), or with what belongs together as one (`joins`). */
export function wordsOf(parts: Part[], link: 'continues' | 'joins'): string[] {
  const words: string[] = [];
  for (const part of parts) words.push(part[link] ? words.pop() + part.folded : part.folded);
  return words;
}

function spell(pieces: string[], firstPart: number): Spelling {
  let text = '';
  const ends = pieces.map((piece) => (text += piece).length);
  return { text, firstPart, ends };
}

function otherWritings(run: Part[]): string[][] {
  const folded = run.map((part) => part.folded);
  const [first = '', ...rest] = folded;
  if (ARABIC_ARTICLE.test(first)) return [[first.replace(ARABIC_ARTICLE, ''), ...rest]];
  if (!hasCyrillic(first)) return [];
  const romanized = run.map(({ source }) => romanize(source));
  return (romanized[0] ?? []).map((_, convention) => romanized.map((ways) => ways[convention] ?? ''));
}

/** Every word under which a name is found. The first is the start of the name as it is written. */
export function spellingsOf(parts: Part[]): Spelling[] {
  const written: Spelling[] = [];
  const others: Spelling[] = [];
  parts.forEach((part, first) => {
    const joined = runFrom(parts, first, 'joins');
    const word = part.continues ? joined : runFrom(parts, first, 'continues');
    for (const run of word.length === joined.length ? [word] : [word, joined]) {
      const folded = run.map((each) => each.folded);
      written.push(spell(folded, first));
      for (const pieces of otherWritings(run)) {
        const other = spell(pieces, first);
        const isKnown = others.some(({ text, firstPart }) => text === other.text && firstPart === first);
        if (other.text && !isKnown) others.push(other);
      }
    }
  });
  return written.concat(others).slice(0, MAX_SPELLINGS);
}
