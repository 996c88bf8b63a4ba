import { isIP } from 'node:net';

export interface Settings {
  port: number;
  host: string;
  /** Null keeps the embedded database in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  /** The address in mailed links, with no slash at its end. A request's Host never stands in for it. */
  publicUrl: string | null;
  /** How users reach whoever runs this server, and that operator's own terms. */
  operator: { contactEmail: string | null; termsUrl: string | null };
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string | false;
  /** How long a request may go unanswered, its upload aside. The app gives up after 12 seconds. */
  requestTimeoutMs: number;
}

/** A fault that the operator can mend, shown without a stack trace. */
export class OperatorError extends Error {}

function readUrl(env: NodeJS.ProcessEnv, name: string, schemes: string[]): string | null {
  const value = env[name]?.trim();
  if (!value) return null;
  if (schemes.some((scheme) => value.startsWith(scheme))) return value;
  // The value may hold a password, so it is not repeated.
  throw new OperatorError(`${name} must be a URL that starts with ${schemes.join(' or ')}`);
}

function readSmtpUrl(env: NodeJS.ProcessEnv): string | null {
  const url = readUrl(env, 'SMTP_URL', ['smtp://', 'smtps://']);
  if (url === null || (URL.canParse(url) && new URL(url).hostname)) return url;
  throw new OperatorError('SMTP_URL must look like smtps://user:password@host:465, with the password percent-encoded');
}

function readMailFrom(value = ''): string {
  if (value === '') return 'Jiu Jitsu Social <no-reply@localhost>';
  if (/^([^\s<>@]+@[^\s<>@]+|[^\p{Cc}<>]*<[^\s<>@]+@[^\s<>@]+>)$/u.test(value)) return value;
  throw new OperatorError(`MAIL_FROM must be an address, alone or as Name <address>, not "${value}"`);
}

function readPublicUrl(env: NodeJS.ProcessEnv): string | null {
  const text = readUrl(env, 'PUBLIC_URL', ['https://', 'http://']);
  if (text === null) return null;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url && url.href === `${url.origin}/`) return url.origin;
  throw new OperatorError('PUBLIC_URL must look like https://mats.example.com, with no path, query or password');
}

function readContactEmail(value = ''): string | null {
  if (value === '') return null;
  if (/^[\w.+-]+@[\w.-]+$/.test(value)) return value;
  throw new OperatorError(`CONTACT_EMAIL must be one address, such as help@example.com, not "${value}"`);
}

function isProxyAddress(text: string): boolean {
  if (['loopback', 'linklocal', 'uniquelocal'].includes(text)) return true;
  const [, address = '', bits = '1'] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

function readTrustProxy(value = ''): Settings['trustProxy'] {
  if (['', 'false', '0'].includes(value)) return false;
  // Trusting every hop would let a caller choose their own address.
  if (value === 'true') return 1;
  if (/^\d+$/.test(value)) return Number(value);
  if (value.split(',').every((each) => isProxyAddress(each.trim()))) return value;
  throw new OperatorError(
    `TRUST_PROXY must be a number of proxies, or their addresses with commas between, not "${value}"`,
  );
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const port = env.PORT?.trim() || '8000';
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new OperatorError(`PORT must be a number from 0 to 65535, not "${port}"`);
  }
  return {
    port: Number(port),
    host: env.HOST?.trim() || '127.0.0.1',
    dataDir: env.DATA_DIR || 'data',
    databaseUrl: readUrl(env, 'DATABASE_URL', ['postgres://', 'postgresql://']),
    smtpUrl: readSmtpUrl(env),
    mailFrom: readMailFrom(env.MAIL_FROM?.trim()),
    publicUrl: readPublicUrl(env),
    operator: {
      contactEmail: readContactEmail(env.CONTACT_EMAIL?.trim()),
      termsUrl: readUrl(env, 'TERMS_URL', ['https://', 'http://']),
    },
    trustProxy: readTrustProxy(env.TRUST_PROXY?.trim().toLowerCase()),
    requestTimeoutMs: 10_000,
  };
}
