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

/** An address within the app. It cannot name another site, as `//host` would. */
export const APP_PATH = /^\/(?!\/)[\w%&*+,./=?~-]{0,500}$/;

export const LINK_PATH = '/sign-in';

export interface SignInLink {
  email: string;
  token: string;
  /** The screen to open after signing in. */
  next?: string;
}

/** The mailed link's token in what someone typed or pasted, which may be the whole link. */
export function linkTokenIn(typed: string): string | null {
  return /(?:^|token=)([0-9a-f]{32})$/.exec(normalizeCode(typed).toLowerCase())?.[1] ?? null;
}

/** The link's values follow the `#`, so that they reach no server's or proxy's log. */
export function signInLink(publicUrl: string, { email, token, next }: SignInLink): string {
  return `${publicUrl}${LINK_PATH}#${new URLSearchParams({ email, ...(next && { next }), token })}`;
}

/** What a mailed link holds, from its part after the `#`. Null if it is no such link, or is cut short. */
export function readSignInLink(fragment: string): SignInLink | null {
  const values = new URLSearchParams(fragment.replace(/^#/, ''));
  const email = normalizeEmail(values.get('email') ?? '');
  const token = linkTokenIn(values.get('token') ?? '');
  const next = values.get('next') ?? '';
  return email && token ? { email, token, ...(APP_PATH.test(next) && { next }) } : null;
}
