import { fold } from './fold';

function table(pairs: string): Record<string, string> {
  return Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':')));
}

/** Dmitriy, Aleksey, Artem, Mariya. */
const LETTERS = table(
  'а:a б:b в:v г:g д:d е:e ё:e ж:zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:kh ц:ts ч:ch ш:sh ' +
    'щ:shch ъ: ы:y ь: э:e ю:yu я:ya і:i ї:yi є:ye ґ:g ў:u ј:j љ:lj њ:nj ћ:c ђ:dj џ:dz ѓ:gj ќ:kj ѕ:dz ' +
    'ә:a ғ:g қ:k ң:n ө:o ұ:u ү:u һ:h ҳ:h ҷ:j ӣ:i ӯ:u',
);

/** Where other common ways of writing Cyrillic in Latin letters differ from `LETTERS`. `^` starts a word, `$` ends it. */
const CONVENTIONS = [
  // Passports: Dmitrii, Aleksei, Iuliia
  table('й:i ю:iu я:ia ї:i є:ie'),
  // Dmitry, Alexey, Yulia, Mihail
  table('ий$:y ый$:y кс:x ия:ia ья:ia х:h щ:sch'),
  // Dmitri, Alexei, Artyom
  table('ий$:i й:i кс:x ё:yo'),
  // Yevgeny, Grigoryev
  table('^е:ye ье:ye ае:aye ое:oye ий$:y ый$:y ё:yo'),
  // Ukrainian: Serhii, Volodymyr
  table('г:h ^и:i и:y й:i'),
].map((sounds) => ({ sounds, pattern: new RegExp(Object.keys(sounds).join('|').replace(/[$^]/g, '\\$&'), 'g') }));

export const hasCyrillic = (text: string) => /[\u0400-\u04FF]/.test(text);

function inLatinLetters(word: string): string {
  let latin = '';
  for (const letter of word) latin += LETTERS[letter] ?? fold(letter);
  return latin;
}

/** A Cyrillic word in Latin letters, folded, once for each convention. */
export function romanize(word: string): string[] {
  const marked = `^${word.normalize('NFC').toLowerCase()}$`;
  const usual = inLatinLetters(marked);
  const others = CONVENTIONS.map(({ sounds, pattern }) => marked.replace(pattern, (found) => sounds[found] ?? found));
  return [usual, ...others.map((other) => (other === marked ? usual : inLatinLetters(other)))];
}
