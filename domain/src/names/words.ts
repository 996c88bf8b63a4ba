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
  `([${UNSPACED}][\\u1160-\\u11FF\\uFF9E\\uFF9F\\p{M}]*)|(?:[A-Za-z]|\\p{M}|(?![${UNSPACED}\\u02B0-\\u02FF])[\\p{L}\\p{N}])+`,
  'gu',
);
export const PARTICLES = new Set(
  'abd abdel abdul abu al bin d da das de del della den der di do dos du el ibn la le mac mc o st ter van von عبد ابو'.split(
    ' ',
  ),
);
const SPACE = /\s/;
const ARABIC_ARTICLE = /^ال(?=...)/;
// Folding drops voicing marks and enlarges small kana, both of which change the sound.
const MARKED_KANA = /[\u3099\u309Aぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
/** Bounds what one name can add to the index. Real names stay far below it. */
const MAX_SPELLINGS = 48;

export const hasKana = (text: string) => /[\u3041-\u30FF]/.test(text);

export function splitIntoParts(text: string): Part[] {
  const parts: Part[] = [];
  let wasUnspaced = false;
  PART.lastIndex = 0;
  for (let found = PART.exec(text); found; found = PART.exec(text)) {
    const source = found[0];
    const folded = fold(source);
    if (!folded) continue;
    const part = { source, offset: found.index, folded, continues: false, joins: false };
    const isUnspaced = found[1] !== undefined;
    const previous = parts[parts.length - 1];
    if (previous && isUnspaced === wasUnspaced) {
      const gap = text.slice(previous.offset + previous.source.length, found.index);
      const areInitials = previous.folded.length === 1 && folded.length === 1;
      part.continues = isUnspaced && gap === '';
      part.joins = isUnspaced || areInitials || !SPACE.test(gap) || PARTICLES.has(previous.folded);
    }
    parts.push(part);
    wasUnspaced = isUnspaced;
  }
  return parts;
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

/** The part at `first`, with those after it for as long as they are linked. */
function spellRun(parts: Part[], first: number, link: 'continues' | 'joins'): Spelling {
  const pieces = [parts[first]?.folded ?? ''];
  for (let next = parts[first + 1]; next?.[link]; next = parts[first + pieces.length]) pieces.push(next.folded);
  return spell(pieces, first);
}

/** Other ways to write the parts that `written` spells: without the Arabic article, as unfolded kana, or in Latin letters. */
function otherSpellings(written: Spelling, parts: Part[]): Spelling[] {
  const { text, firstPart, ends } = written;
  if (ARABIC_ARTICLE.test(parts[firstPart]?.folded ?? '')) {
    return [{ text: text.slice(2), firstPart, ends: ends.map((end) => end - 2) }];
  }
  if (!hasKana(text) && !hasCyrillic(text)) return [];
  const sources = parts.slice(firstPart, firstPart + ends.length).map(({ source }) => source.normalize('NFKC'));
  if (hasKana(text)) return MARKED_KANA.test(sources.join('').normalize('NFD')) ? [spell(sources, firstPart)] : [];
  const romanized = sources.map(romanize);
  const byConvention = (romanized[0] ?? []).map((_, at) =>
    spell(
      romanized.map((ways) => ways[at] ?? ''),
      firstPart,
    ),
  );
  return byConvention.filter(({ text }, at) => text && byConvention.findIndex((each) => each.text === text) === at);
}

/** Every word under which a name is found. */
export function spellingsOf(parts: Part[]): Spelling[] {
  const spellings: Spelling[] = [];
  parts.forEach((part, first) => {
    const joined = spellRun(parts, first, 'joins');
    spellings.push(joined);
    if (part.continues || joined.ends.length === 1) return;
    const word = spellRun(parts, first, 'continues');
    if (word.text !== joined.text) spellings.push(word);
  });
  for (const written of spellings.slice()) spellings.push(...otherSpellings(written, parts));
  return spellings.slice(0, MAX_SPELLINGS);
}
