import { fold } from './fold';

function table(pairs: string): Record<string, string> {
  return Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':')));
}

const LETTERS = table(
  'а:a б:b в:v г:g д:d е:e ё:e ж:zh з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s т:t у:u ф:f х:kh ц:ts ч:ch ш:sh ' +
    'щ:shch ъ: ы:y ь: э:e ю:yu я:ya і:i ї:yi є:ye ґ:g ў:u ј:j љ:lj њ:nj ћ:c ђ:dj џ:dz ѓ:gj ќ:kj ѕ:dz ' +
    'ә:a ғ:g қ:k ң:n ө:o ұ:u ү:u һ:h ҳ:h ҷ:j ӣ:i ӯ:u',
);

/** Where the common ways of writing Cyrillic in Latin letters differ from `LETTERS`. `^` starts a word, `$` ends it. */
const CONVENTIONS = [
  // Dmitriy, Aleksey, Artem, Mariya
  table('й:y'),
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
].map((sounds) => {
  const alternatives = Object.keys(sounds).filter((key) => key.length > 1);
  const pattern = new RegExp([...alternatives.map((key) => `(${key})`), '[^]'].join('|'), 'g');
  return (word: string) =>
    word.replace(pattern, (found, ...groups) => {
      const key = alternatives.find((_, at) => groups[at] !== undefined) ?? found;
      return sounds[key] ?? LETTERS[key] ?? found;
    });
});

export const hasCyrillic = (text: string) => /[\u0400-\u04FF]/.test(text);

/** A Cyrillic word in Latin letters, folded, once for each convention. */
export function romanize(word: string): string[] {
  const lowerCase = word.normalize('NFC').toLowerCase();
  return CONVENTIONS.map((write) => fold(write(lowerCase)));
}
