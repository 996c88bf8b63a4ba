/** Letters that Unicode does not take apart into a plain letter and an accent, by what people type for them. */
const STAND_INS: Record<string, string> = {
  ae: 'æ',
  d: 'đðɖɗ',
  e: 'əǝɛ',
  h: 'ħ',
  i: 'ıɨ',
  l: 'ł',
  n: 'ŋ',
  o: 'øɔ',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  ا: 'ٱ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
  吉: '𠮷',
  崎: '﨑',
  高: '髙',
};

// Hangul becomes the keys that type it, so that a half-typed syllable is the start of the finished one.
const HANGUL_KEYS = {
  0x1100: 'ㄱ ㄲ ㄴ ㄷ ㄸ ㄹ ㅁ ㅂ ㅃ ㅅ ㅆ ㅇ ㅈ ㅉ ㅊ ㅋ ㅌ ㅍ ㅎ',
  0x1161: 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ',
  0x11a8: 'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ',
};

const REPLACEMENTS = new Map<string, string>();
for (const [plain, letters] of Object.entries(STAND_INS)) for (const letter of letters) REPLACEMENTS.set(letter, plain);
for (const [first, keys] of Object.entries(HANGUL_KEYS)) {
  keys.split(' ').forEach((key, at) => REPLACEMENTS.set(String.fromCharCode(Number(first) + at), key));
}
// Katakana becomes hiragana, and small kana full-sized.
for (let code = 0x3041; code <= 0x3096; code++) {
  const hiragana = String.fromCharCode(code);
  const fullSized = 'ぁぃぅぇぉっゃゅょゎ'.includes(hiragana) ? String.fromCharCode(code + 1) : hiragana;
  REPLACEMENTS.set(hiragana, fullSized).set(String.fromCharCode(code + 0x60), fullSized);
}

const ASCII_WORD = /^[a-z\d]*$/i;
// The marks of Indic scripts and Thai are vowels, not accents. U+02B0 on are apostrophes; U+0640 only stretches.
const KEPT = /(?![\u02B0-\u02FF\u0640])[\p{L}\p{N}\u0900-\u0EFF]/u;

function foldSlowly(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/gu, (letter) => REPLACEMENTS.get(letter) ?? (KEPT.test(letter) ? letter : ''));
}

// Normalizing is the slow step, and it works a character at a time. Only the 65,536 common ones are kept.
const foldedCharacters = new Map<string, string>();

/** The letters and digits of `text`, without what makes no difference to a search. */
export function fold(text: string): string {
  if (ASCII_WORD.test(text)) return text.toLowerCase();
  let folded = '';
  for (const character of text) {
    let plain = foldedCharacters.get(character);
    if (plain === undefined) {
      plain = foldSlowly(character);
      if (character.length === 1) foldedCharacters.set(character, plain);
    }
    folded += plain;
  }
  return folded;
}
