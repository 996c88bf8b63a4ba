import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail, or throws a `MailError`, within `SEND_TIMEOUT_MS`. */
  send(mail: Mail): Promise<void>;
}

/** Who can mend a failure: the address's owner, time, or the operator. */
export type MailFailure = 'address' | 'temporary' | 'configuration';

/** Its message is safe to log: it does not hold the recipient. */
export class MailError extends Error {
  constructor(
    readonly kind: MailFailure,
    message: string,
  ) {
    super(message);
  }
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export const SEND_TIMEOUT_MS = 8000;

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
// RFC 3463's addressing statuses, without 5.1.7 and 5.1.8, which are about the sender.
const BAD_RECIPIENT = /^5\d\d[ -]#?5\.1\.(?![78]\b)\d+/;

/** Mail to another machine must be encrypted, unless the URL says `requireTLS=false`. */
export function requiresTls(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  const asked = searchParams.get('requireTLS');
  return asked === null ? !LOOPBACK_HOST.test(hostname) : asked !== 'false';
}

function failureOf({ code, command, response = '', responseCode = 0 }: SmtpError): MailFailure {
  if (command === 'RCPT TO' && BAD_RECIPIENT.test(response)) return 'address';
  if (responseCode >= 400 && responseCode < 500) return 'temporary';
  return responseCode >= 500 || code === 'ETLS' || code === 'EAUTH' ? 'configuration' : 'temporary';
}

/** Null without `SMTP_URL`. Each mail has a connection of its own, so a sign-in code never waits behind other mail. */
export function createMailer({ smtpUrl, mailFrom }: Settings, timeoutMs = SEND_TIMEOUT_MS): Mailer | null {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  url.searchParams.delete('pool');
  const transport = createTransport({ url: url.href, requireTLS: requiresTls(smtpUrl) });

  return {
    async send({ to, ...content }) {
      // The transport's own timeouts start again with each byte, so a server that drips its reply never meets them.
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        await transport.sendMail({ ...content, from: mailFrom, to: { name: '', address: to }, signal });
      } catch (thrown) {
        const error = thrown as SmtpError;
        const cause = signal.aborted
          ? `No answer within ${timeoutMs} ms`
          : error.message.replace(/\S+@\S+/g, '<address>');
        const hint = error.code === 'ETLS' ? ' To send without TLS, add ?requireTLS=false to SMTP_URL.' : '';
        throw new MailError(failureOf(error), `The mail server in SMTP_URL did not take a mail: ${cause}.${hint}`);
      }
    },
  };
}
