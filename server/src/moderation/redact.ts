const REMOVED = '[deleted]';
// Shorter words of a name, such as "da", are too often ordinary words.
const NAME_WORD = /[\p{L}\p{M}\p{N}]{3,}/gu;
const SPACED_LETTER = '[\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Greek}\\p{sc=Arabic}]';

/** A pattern for `text` with or without its accents. It is matched against decomposed text. */
function loosely(text: string): string {
  return [...text.normalize('NFD').replace(/\p{M}/gu, '')]
    .map((character) => (character === ' ' ? '\\s*' : `${character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&')}\\p{M}*`))
    .join('');
}

/** `text` without the email, the name, or any word of the name. */
export function redact(text: string, { displayName, email }: { displayName: string; email: string }): string {
  const names = [displayName, ...(displayName.match(NAME_WORD) ?? [])].map(loosely).join('|');
  const mention = new RegExp(
    `${loosely(email)}|(?<!${SPACED_LETTER}\\p{M}*)(?:${names})(?!${SPACED_LETTER}|\\p{M})`,
    'giu',
  );
  return text.normalize('NFD').replace(mention, REMOVED).normalize('NFC');
}
