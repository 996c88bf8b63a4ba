// How a word is written in Latin letters and how it sounds. A letter with several readings gives several results.
import { fold } from '@jiu-jitsu/domain/names/fold';
import { hasCyrillic, romanize } from '@jiu-jitsu/domain/names/romanize';
import { hasKana } from '@jiu-jitsu/domain/names/words';
import anyAscii from 'any-ascii';

/** What to replace, then each thing that it may stand for, the likeliest first. */
type Rule = [pattern: RegExp, ...readings: string[]];

const MAX_READINGS = 12;

function applyRules(words: string[], rules: Rule[]): string[] {
  for (const [pattern, ...readings] of rules) {
    if (!words.some((word) => word.search(pattern) >= 0)) continue;
    const next = readings.flatMap((reading) => words.map((word) => word.replace(pattern, reading)));
    words = [...new Set(next)].slice(0, MAX_READINGS);
  }
  return words;
}

// The rules of each script mend what any-ascii, which reads one letter at a time, gets wrong.
const GREEK: Rule[] = [
  [/ου/g, 'ou'],
  [/([αε])υ(?=[θκξπστφχψ])/g, '$1f'],
  [/([αε])υ/g, '$1v'],
  [/αι/g, 'ai', 'e'],
  [/[εο]ι/g, '$&', 'i'],
  [/μπ/g, 'mp', 'b'],
  [/ντ/g, 'nt', 'd'],
  [/γ[γκ]/g, 'ng', 'g'],
  [/γ(?=[ιε])/g, 'g', 'y'],
];
const ARMENIAN: Rule[] = [
  [/ու/g, 'u'],
  [/ւ/g, 'v'],
  [/^ե/g, 'ye', 'e'],
  [/^ո/g, 'vo', 'o'],
];
const HEBREW: Rule[] = [
  [/^ו|וו/g, 'v'],
  [/ו/g, 'o', 'v'],
  [/^[אע]|ה$/g, 'a'],
  // After a consonant it would read as one sound with it: kh, sh.
  [/(?<=.)[הח]/g, 'ah'],
  [/^ב/g, 'b'],
  [/^פ/g, 'p'],
  [/כ/g, 'k', 'kh'],
];
const ARABIC: Rule[] = [
  [/^و/g, 'w'],
  [/و/g, 'u', 'w'],
  [/ا|^ع|ه$/g, 'a'],
  [/(?<=.)[هح]/g, 'ah'],
  [/ج/g, 'j', 'g'],
  [/[ذظ]/g, 'z', 'dh'],
];
const INDIC: Rule[] = [
  [/ंह/g, 'ngh'],
  [/[ंং]/g, 'n'],
  [/ङ/g, 'ng'],
  [/क्ष/g, 'क्ष', 'छ'],
  // A consonant carries an "a", unless a vowel sign follows or the word ends.
  [/[क-हক-হ](?=\p{L})/gu, '$&a'],
  [/[चচ]/g, 'ch'],
];
const KANA: Rule[] = [
  [/[っッー]/g, ''],
  [/[しシ](?=[ゃゅょぇャュョェ])/g, 'sh<'],
  [/[ちチ](?=[ゃゅょぇャュョェ])/g, 'ch<'],
  [/[じジ](?=[ゃゅょぇャュョェ])/g, 'j<'],
  [/[ゃゅょぁぃぅぇぉャュョァィゥェォ]/g, '<$&'],
];
/** Applied once the kana are in Latin letters. A small kana, marked by `<`, replaces the vowel before it. */
const ROMAJI: Rule[] = [
  [/<<y?|[aiueo]</g, ''],
  [/o[ou]/g, 'o', '$&'],
  // Kana write a foreign name with more vowels and without an L.
  [/ru(?![aeiou])/g, 'ru', 'l'],
  [/([bgkmps])u(?![aeiou])/g, '$&', '$1'],
];
const VOWEL_KEY = '[ㅏ-ㅣ]';
const familyName = (keys: string) => new RegExp(`^${keys}(?=$|.${VOWEL_KEY})`, 'g');
/** Folded Hangul is the keys that type it. Family names keep older spellings than the official ones. */
const HANGUL: Rule[] = [
  [familyName('[ㅇㄹ]ㅣ'), 'lee', 'yi'],
  [familyName('ㅂㅏㄱ'), 'park', 'bak'],
  [familyName('ㅊㅗㅣ'), 'choi'],
  [familyName('[ㅇㄹ]ㅣㅁ'), 'lim', 'im'],
  [familyName('[ㄴㄹ]ㅗ'), 'no', 'ro'],
  [familyName('ㄹㅠ'), 'ryu', 'yu'],
  [familyName('ㅈㅗ'), 'cho', 'jo'],
  [/^ㄱ/g, 'k', 'g'],
  [/ㅇ(?![ㅏ-ㅣ])/g, 'ng'],
  [/ㄱ(?![ㅏ-ㅣ])/g, 'k'],
  [/ㅂ(?![ㅏ-ㅣ])/g, 'p'],
  [/ㄹ(?=[ㅏ-ㅣ])/g, 'r'],
  [/[ㅗㅜ](?=[ㅏㅐㅓㅔㅣ])/g, 'w'],
  [/ㅡㅣ/g, 'ui', 'i'],
  [/[ㅓㅕ]/g, '$&', '$&<'],
  [/ㅓ</g, 'u'],
  [/ㅕ</g, 'yu'],
  [/^ㅈ/g, 'j', 'ch'],
  [/ㄱ/g, 'g', 'k'],
];
/** As family names, these characters are not read in their usual way. */
const HAN: Rule[] = [
  [/^曾/g, 'Zeng'],
  [/^[单單]/g, 'Shan'],
  [/^解/g, 'Xie'],
  [/^仇/g, 'Qiu'],
];
/** Pinyin to Wade-Giles, which Taiwan's names use. any-ascii starts each syllable with a capital. */
const WADE_GILES: Rule[] = [
  [/Zh|[JQ]/g, 'Ch'],
  [/X/g, 'Hs'],
  [/B/g, 'P'],
  [/D/g, 'T'],
  [/G/g, 'K'],
  [/ong/g, 'ung'],
  [/ian(?!g)/g, 'ien'],
];

const HAS_HAN = /\p{sc=Han}/u;
const SCRIPT_RULES = [GREEK, ARMENIAN, HEBREW, ARABIC, INDIC, HANGUL, HAN].flat();

export const isLatin = (word: string) => /^[a-z\d]*$/.test(word);
export const hasHan = (word: string) => HAS_HAN.test(word);

function transliterate(word: string): string[] {
  if (hasCyrillic(word)) return romanize(word);
  if (hasKana(word)) return applyRules(applyRules([word], KANA).map(anyAscii), ROMAJI);
  const latin = applyRules([fold(word)], SCRIPT_RULES).map(anyAscii);
  return hasHan(word) ? [...latin, ...applyRules(latin, WADE_GILES)] : latin;
}

/** The ways to write a word of any script in folded Latin letters, the usual one first. */
export function inLatinLetters(word: string): string[] {
  if (isLatin(word)) return [word];
  return [...new Set(transliterate(word.normalize('NFKC')).map((latin) => fold(anyAscii(latin))))].filter(Boolean);
}

/** Latin letters to sounds. `C` is the "ch" of "church". */
const SOUNDS: Rule[] = [
  [/([aou])e+/g, '$1'],
  [/ee|y/g, 'i'],
  [/w(?:oo|u)/g, 'u'],
  [/o[ou]/g, 'u', 'o'],
  [/w/g, 'v'],
  [/ph/g, 'f'],
  [/([bdgt])h/g, '$1'],
  [/kh/g, 'h'],
  [/dj/g, 'J', 'd'],
  [/d?zh/g, 'J'],
  [/j(?=i)/g, 'J'],
  [/j/g, 'J', 'i'],
  [/t(?:s?ch|sh)|cz/g, 'C'],
  [/s(?:hch|ch|h|z)|t[sz]|z/g, 's'],
  [/ch/g, 'C', 'k', 'h'],
  [/c$/g, 'k', 'C'],
  [/c(?=[ei])/g, 's', 'C'],
  [/c(?=[aou])/g, 'k', 's'],
  [/qu(?=[ei])/g, 'k', 'ku'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/([aeiou])h(?![aeiou])/g, '$1'],
  [/(.)\1+/g, '$1'],
];

/** Words that sound alike share one of these: Luis and Luiz, Köhl and Koehl, Dmitry and Dmitrii. */
export const soundsOf = (latinSpellings: string[]) => applyRules(latinSpellings, SOUNDS);

/** A sound with all its vowels alike, for those that people misremember: Felipe and Filipe, Mohamed and Muhamad. */
export const withVowelsAlike = (sound: string) => sound.replace(/[aeiou]+/g, 'a');

/** A sound's consonants, without the differences that scripts with few vowels do not write either. */
export function consonantsOf(sound: string): string {
  return withVowelsAlike(sound)
    .replace(/(?!^)[ah]/g, '')
    .replace(/v/g, 'b')
    .replace(/p/g, 'f')
    .replace(/(.)\1+/g, '$1');
}

/** Whether the word's script leaves out many of its vowels: Hebrew, Arabic, the Indic ones or Khmer. */
export const omitsVowels = (word: string) => /[\u0590-\u06FF\u0900-\u0DFF\u1780-\u17FF]/.test(word);
