import { asciiDigits, tidyLine } from './text';

const EMAIL = /^[^\s@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** The one spelling under which an address is stored, or null if it is no address. */
export function normalizeEmail(typed: string): string | null {
  const email = tidyLine(typed.normalize('NFKC')).toLowerCase();
  return email.length <= 254 && EMAIL.test(email) ? email : null;
}

export function normalizeCode(typed: string): string {
  return asciiDigits(tidyLine(typed)).replace(/[\s-]/g, '');
}
