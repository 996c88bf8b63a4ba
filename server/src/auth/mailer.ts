import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { createTransport } from 'nodemailer';

import { ApiError } from '../http/errors';
import type { Settings } from '../settings';
import { CODE_MAIL } from './codeMail';

export interface Mailer {
  sendCode(email: string, code: string, language: Language): Promise<void>;
}

const TIMEOUT_MS = 8000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return { sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, language) {
      const { subject, text } = CODE_MAIL[language];
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: email },
          subject,
          text: text(code, LIMITS.codeMinutes),
        });
      } catch (error) {
        const {
          code: cause,
          command,
          responseCode = 0,
        } = error as { code?: string; command?: string; responseCode?: number };
        if (command === 'RCPT TO' && responseCode >= 500) {
          throw new ApiError(422, 'email_refused', 'The mail server does not accept this address.');
        }
        throw new ApiError(503, 'mail_unavailable', `The code could not be mailed (${cause}). Try again shortly.`);
      }
    },
  };
}
