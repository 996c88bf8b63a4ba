import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createMailer } from '../src/auth/mailer';
import { readSettings } from '../src/settings';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const ask = (email, headers?) => server.api.post('/auth/code', { email }, headers);
const answer = (email, code = server.lastCode(email)) => server.api.post('/auth/verify', { email, code });
const errorOf = async (reply) => (await reply).body.error?.code;

test('two spellings of an email are one account, and a pasted code with a space works', async () => {
  expect(await ask(' Rita@Example.COM ')).toEqual({ status: 204, body: undefined });
  const first = await answer(' Rita@Example.COM ', server.lastCode('rita@example.com').replace(/.../, '$& '));
  expect(first.body.user).toBeNull();
  expect((await server.signIn('rita@example.com')).id).toBe(first.body.accountId);
});

test('a code works once, for ten minutes, until the next is sent', async () => {
  const email = 'once@example.com';
  await ask(email);
  const replies = await Promise.all([answer(email), answer(email)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);

  await ask(email);
  const replaced = server.lastCode(email);
  await ask(email);
  expect(await errorOf(answer(email, replaced))).toBe('code_wrong');
  server.clock.advance(10 * MINUTE_MS);
  expect(await errorOf(answer(email))).toBe('code_expired');
});

test('five wrong tries end a code, and twenty throttle the email for a day', async () => {
  const email = 'guess@example.com';
  for (let round = 0; round < 4; round++) {
    await ask(email);
    const tries = await Promise.all(Array.from({ length: 7 }, () => errorOf(answer(email, 'wrong'))));
    expect(tries.filter((code) => code === 'code_wrong')).toHaveLength(5);
    expect((await answer(email)).status).toBe(429);
  }
  await ask(email);
  expect(await errorOf(answer(email))).toBe('too_many_wrong_codes');

  server.clock.advance(DAY_MS + HOUR_MS);
  await ask(email);
  expect((await answer(email)).status).toBe(200);
});

test('an hour allows 5 codes for one email and 300 for one address', async () => {
  const sameEmail = await Promise.all(Array.from({ length: 6 }, () => ask('eager@example.com')));
  expect(sameEmail.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);

  const gym = { 'x-forwarded-for': 'the-gym' };
  const sameGym = await Promise.all(Array.from({ length: 301 }, (_, index) => ask(`member${index}@example.com`, gym)));
  expect(sameGym.filter(({ status }) => status === 204)).toHaveLength(300);

  server.clock.advance(HOUR_MS);
  expect((await ask('eager@example.com', gym)).status).toBe(204);
});

test('a token is stored hashed, and ends at sign-out or after 30 days unused', async () => {
  const [active, idle, leaving] = [await server.athlete(), await server.athlete(), await server.athlete()];
  expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(active.token);
  expect((await leaving.post('/auth/sign-out')).status).toBe(204);
  expect((await leaving.get('/me')).status).toBe(401);

  server.clock.advance(29 * DAY_MS);
  await active.get('/me');
  server.clock.advance(DAY_MS);
  expect([(await active.get('/me')).status, (await idle.get('/me')).status]).toEqual([200, 401]);
});

test('an athlete gets 1,200 requests a minute, at no cost to others', async () => {
  const [busy, calm] = [await server.athlete(), await server.athlete()];
  const request = () =>
    server.app.inject({ url: '/api/v1/regions/BR', headers: { authorization: `Bearer ${busy.token}` } });
  // Onboarding was the first.
  const replies = await Promise.all(Array.from({ length: 1200 }, request));
  expect(replies.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
  expect((await calm.get('/me')).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await busy.get('/me')).status).toBe(200);
});

test('the code goes out by SMTP, in the chosen language', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { mailer } = server.services;
  server.services.mailer = createMailer(readSettings({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` }));
  onTestFinished(() => {
    server.services.mailer = mailer;
    smtp.close();
  });

  await server.api.post('/auth/code', { email: 'Lena@Example.com', language: 'de' });
  expect(mails.map(({ to }) => to)).toEqual([['lena@example.com']]);
  const [, code] = /Anmeldecode lautet (\d{6})/.exec(mails[0].text);
  expect((await answer('lena@example.com', code)).status).toBe(200);
});
