import { randomBytes } from 'node:crypto';

/** 80 random bits as 16 letters and digits: short in an index, and safe in a URL or on a command line. */
export function newId(): string {
  return BigInt(`0x${randomBytes(10).toString('hex')}`)
    .toString(32)
    .padStart(16, '0');
}
