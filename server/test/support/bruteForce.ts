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

/** `{ tier, isWholeName }`, or null. */
export function bruteForceMatch(name, query) {
  const [typed, words] = [plainWords(query), plainWords(name)];
  const tier = Object.keys(FITS).find((each) => eachHasAWord(typed, words, FITS[each]));
  return tier ? { tier, isWholeName: tier === 'whole' && typed.length === words.length } : null;
}
