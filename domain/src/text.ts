// Hermes has no Intl.Segmenter. This keeps flags, accents, skin tones and joined emoji whole.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?){0,12}/gu;

/** What a reader sees as single characters. */
export function characters(text: string): string[] {
  return text.normalize('NFC').match(CHARACTER) ?? [];
}

/** One line as it is stored: composed accents, single spaces, and no control or direction marks. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Turns full-width, Arabic and Persian digits into ASCII ones. */
export function asciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
