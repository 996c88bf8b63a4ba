import { readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

import { builtFile } from '../paths';

// As Latin-1 text, UTF-8 takes one byte a character and sorts by bytes.
const asBytes = (text: string) => Buffer.from(text).toString('latin1');
const asText = (bytes: string) => Buffer.from(bytes, 'latin1').toString();

/** The content of a file that `openSortedLines` reads. */
export function packSortedLines(rows: (string | number)[][]): Buffer {
  const lines = rows.map((cells) => asBytes(`${cells.join('\t')}\n`));
  return gzipSync(Buffer.from(lines.sort().join(''), 'latin1'));
}

/**
 * A built file of sorted lines of tab-separated cells, read on first use. It is searched as one text, since
 * objects for all its lines would take several times the memory, and a second of the server's start.
 */
export function openSortedLines(file: string) {
  let content: string | undefined;

  /** The cells of the lines that start with `start`. */
  return function* linesStartingWith(start: string): Generator<string[]> {
    const text = (content ??= gunzipSync(readFileSync(builtFile(file))).toString('latin1'));
    const wanted = asBytes(start);
    let [low, high] = [0, text.length];
    while (low < high) {
      const middle = text.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
      if (text.slice(middle, middle + wanted.length) < wanted) low = text.indexOf('\n', middle) + 1;
      else high = middle;
    }
    while (low < text.length && text.startsWith(wanted, low)) {
      const end = text.indexOf('\n', low);
      yield asText(text.slice(low, end)).split('\t');
      low = end + 1;
    }
  };
}
