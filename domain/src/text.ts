import { LIMITS } from './limits';

// Hermes has no Intl.Segmenter. This keeps flags, accents, skin tones and joined emoji whole.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?){0,32}/gu;
const DIRECTION_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
// The two half-width voicing marks are letters to Unicode, but become accents under NFKC.
const PILED_MARKS = new RegExp(`[\\p{M}\\uFF9E\\uFF9F]{${LIMITS.codePointsPerCharacter}}`, 'u');
// Anything but spaces, controls, lone accents, and the letters and symbols that are drawn as nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** Whether more accents sit on one letter than any script needs. Normalising such text takes quadratic time. */
export function hasPiledMarks(text: string): boolean {
  return PILED_MARKS.test(text.replace(DIRECTION_MARKS, ''));
}

/** Text with piled marks stays as it is, since every check refuses it. */
function normalized(text: string, form: 'NFC' | 'NFKC'): string {
  return hasPiledMarks(text) ? text : text.normalize(form);
}

/** Whether a reader would see nothing. */
export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** What a reader sees as single characters. */
export function characters(text: string): string[] {
  return normalized(text, 'NFC').match(CHARACTER) ?? [];
}

/** One line as it is stored: composed accents, single spaces, and no control or direction marks. */
export function tidyLine(text: string): string {
  const line = text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return normalized(line, 'NFC');
}

/** Turns full-width, Arabic and Persian digits into ASCII ones. */
export function asciiDigits(text: string): string {
  return normalized(text, 'NFKC').replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
