import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A mail server on loopback, without TLS, closed when the test ends. `mails` holds `{ to, raw }` for each mail. */
export async function startSmtpServer({ port = 0, ...options } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
    ...options,
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const close = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(close);
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mails, close };
}
