// Matching as docs/search.md words it, for names of plain words. It shares no code with the product.

function editDistance(a, b) {
  const table = Array.from({ length: a.length + 1 }, (_, i) => Array.from({ length: b.length + 1 }, (_, j) => i + j));
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const swapped = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]),
        swapped ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length][b.length];
}

const FITS = {
  whole: (typed, word) => word === typed,
  prefix: (typed, word) => word.startsWith(typed),
  typo: (typed, word) =>
    word.startsWith(typed) || (Math.max(typed.length, word.length) >= 5 && editDistance(typed, word) === 1),
};

const plainWords = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim().split(/ +/);

function eachHasAWord([typed, ...more], words, fits) {
  return !typed || words.some((word, at) => fits(typed, word) && eachHasAWord(more, words.toSpliced(at, 1), fits));
}

const hasShortTypo = (typed, word) => Math.max(typed.length, word.length) === 4 && editDistance(typed, word) === 1;

function hasUnfinishedTypo(typed, word) {
  const starts = Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at + 1));
  return typed.length >= 5 && starts.some((start) => editDistance(typed, start) === 1);
}

/** Whether the typed word at `at` fits some word in one way, and the others fit in another. */
function fitsBeside(typed, at, words, fits, othersFit) {
  return words.some(
    (word, taken) =>
      fits(typed[at], word) && eachHasAWord(typed.toSpliced(at, 1), words.toSpliced(taken, 1), othersFit),
  );
}

/** The looser matches that do not go by sound. */
function isLooseMatch(typed, words) {
  const last = typed.length - 1;
  const withoutOne = typed.map((_, at) => typed.toSpliced(at, 1));
  return (
    (last > 0 && typed.some((_, at) => fitsBeside(typed, at, words, hasShortTypo, FITS.prefix))) ||
    fitsBeside(typed, last, words, hasUnfinishedTypo, FITS.whole) ||
    (last > 1 && withoutOne.some((fewer) => eachHasAWord(fewer, words, FITS.whole)))
  );
}

/** `whole`, `prefix`, `typo`, `loose` or undefined. */
export function bruteForceTier(name, query) {
  const [typed, words] = [plainWords(query), plainWords(name)];
  const tier = Object.keys(FITS).find((each) => eachHasAWord(typed, words, FITS[each]));
  return tier ?? (isLooseMatch(typed, words) ? 'loose' : undefined);
}

export function isWholeNameByBruteForce(name, query) {
  const [typed, words] = [plainWords(query), plainWords(name)];
  return words.length > 1 && typed.length === words.length && eachHasAWord(typed, words, FITS.whole);
}
