export const MIN_TYPO_LETTERS = 5;
const MAX_TYPO_LETTERS = 24;
// Folded Hangul counts keys, not letters.
const HANGUL_KEY = /[\u3131-\u318E]/;

export const mayHoldTypo = (word: string) => word.length <= MAX_TYPO_LETTERS && !HANGUL_KEY.test(word);

/** Whether one letter is wrong, left out, added or swapped with the next, and either word has `minLetters` or more. */
export function isOneTypoApart(typed: string, meant: string, minLetters = MIN_TYPO_LETTERS): boolean {
  if (typed === meant || !mayHoldTypo(typed) || !mayHoldTypo(meant)) return false;
  const [a, b] = [[...typed], [...meant]];
  if (Math.max(a.length, b.length) < minLetters) return false;

  let start = 0;
  while (a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) [endA, endB] = [endA - 1, endB - 1];
  const [differingA, differingB] = [endA - start, endB - start];
  if (differingA <= 1 && differingB <= 1) return true;
  return differingA === 2 && differingB === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
}
