import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

// Bundled, this module lies in dist/ itself; under the tests it runs from server/src/.
const DIST = new URL(import.meta.url.endsWith('.ts') ? '../../dist/' : './', import.meta.url);

/** The path of something that `npm run build` made. */
export function builtFile(name: string): string {
  return fileURLToPath(new URL(name, DIST));
}

/** Data that the build left as gzipped JSON. */
export function readBuiltJson<Data>(name: string): Data {
  return JSON.parse(gunzipSync(readFileSync(builtFile(name))).toString()) as Data;
}
