const MIN_TYPO_LETTERS = 5;
const MAX_TYPO_LETTERS = 24;
// Folded Hangul counts keys, not letters.
const HANGUL_KEY = /[\u3131-\u318E]/;

/** Whether a word is long enough to have a typo forgiven, or to be one with a letter left out. */
function mayHoldTypo(word: string): boolean {
  return word.length >= MIN_TYPO_LETTERS - 1 && word.length <= MAX_TYPO_LETTERS && !HANGUL_KEY.test(word);
}

/** Whether one letter is wrong, left out, added or swapped with the next, and either word has five or more. */
export function isOneTypoApart(typed: string, meant: string): boolean {
  if (typed === meant || !mayHoldTypo(typed) || !mayHoldTypo(meant)) return false;
  const [a, b] = [[...typed], [...meant]];
  if (Math.max(a.length, b.length) < MIN_TYPO_LETTERS) return false;

  let start = 0;
  while (a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) [endA, endB] = [endA - 1, endB - 1];
  const [differingA, differingB] = [endA - start, endB - start];
  if (differingA <= 1 && differingB <= 1) return true;
  return differingA === 2 && differingB === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
}

/** The word, and the word without each of its letters. Words one typo apart share one of these. */
export function typoKeys(word: string): string[] {
  if (!mayHoldTypo(word)) return [];
  const letters = [...word];
  const keys = [word];
  if (letters.length < MIN_TYPO_LETTERS) return keys;
  let start = 0;
  for (const letter of letters) {
    const key = word.slice(0, start) + word.slice((start += letter.length));
    if (key !== keys[keys.length - 1]) keys.push(key);
  }
  return keys;
}
