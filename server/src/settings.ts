export interface Settings {
  port: number;
  host: string;
  /** Null keeps the embedded database in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string | false;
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

function readTrustProxy(value = ''): Settings['trustProxy'] {
  if (['', 'false', '0'].includes(value)) return false;
  // Trusting every hop would let a caller choose their own address.
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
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
    smtpUrl: readUrl(env, 'SMTP_URL', ['smtp://', 'smtps://']),
    mailFrom: env.MAIL_FROM?.trim() || 'Jiu Jitsu Social <no-reply@localhost>',
    trustProxy: readTrustProxy(env.TRUST_PROXY?.trim().toLowerCase()),
  };
}
