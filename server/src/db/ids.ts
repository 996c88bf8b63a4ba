import { randomBytes } from 'node:crypto';

/** 80 random bits as 16 letters and digits: short in an index, and safe in a URL or on a command line. */
export function newId(): string {
  return BigInt(`0x${randomBytes(10).toString('hex')}`)
    .toString(32)
    .padStart(16, '0');
}

/** The strings of a JSON text that `newId` may have made. */
export function idsInJson(json: string): string[] {
  return [...new Set(json.match(/(?<=")[0-9a-v]{16}(?=")/g))];
}
