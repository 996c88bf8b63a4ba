import { once } from 'node:events';
import { createServer } from 'node:net';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { readSignInLink } from '@jiu-jitsu/domain/signIn';
import pLimit from 'p-limit';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createMailer, requiresTls } from '../src/mail/mailer';
import { readSettings } from '../src/settings';
import { startSmtpServer } from './support/smtpServer';
import { serverForTests } from './support/testServer';

const server = serverForTests({ env: { PUBLIC_URL: 'https://mats.example.com/' } });
const ask = (email, headers?) => server.api.post('/auth/code', { email }, headers);
const answer = (email, code = server.lastCode(email), headers?) =>
  server.api.post('/auth/verify', { email, code }, headers);
const from = (address) => ({ 'x-forwarded-for': address });
const lastLink = (email) => /^https:\S+/m.exec(server.mails.findLast(({ to }) => to === email).text)[0];
const lastToken = (email) => readSignInLink(new URL(lastLink(email)).hash).token;
const errorOf = async (reply) => (await reply).body.error?.code;

/** Sends `count` requests, eight at once: more would time out waiting for a connection on a slow machine. */
const inBatches = (count, request) => pLimit(8).map(Array.from({ length: count }).keys(), request);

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

test('five wrong tries end a code, and twenty throttle that network address for a day', async () => {
  const email = 'guess@example.com';
  for (let round = 0; round < 4; round++) {
    await ask(email);
    const tries = await Promise.all(Array.from({ length: 7 }, () => errorOf(answer(email, 'wrong'))));
    expect(tries.filter((code) => code === 'code_wrong')).toHaveLength(5);
    expect((await answer(email)).status).toBe(429);
  }
  await ask(email);
  expect(await errorOf(answer(email))).toBe('too_many_wrong_codes');
  expect((await answer(email, undefined, from('elsewhere'))).status).toBe(200);

  server.clock.advance(DAY_MS + HOUR_MS);
  await ask(email);
  expect((await answer(email)).status).toBe(200);
});

test("no stranger's requests or tries end the owner's code", async () => {
  const email = 'owner@example.com';
  await ask(email, from('home'));
  const code = server.lastCode(email);
  for (let round = 0; round < 6; round++) {
    await ask(email, from('stranger'));
    for (let tries = 0; tries < 5; tries++) await answer(email, 'wrong', from('stranger'));
  }
  expect((await answer(email, code, from('on-the-bus'))).status).toBe(200);
});

test('strangers on many networks can lock the code, but a live link can always be had', async () => {
  const email = 'besieged@example.com';
  for (let stranger = 0; stranger < 20; stranger++) {
    expect((await ask(email, from(`stranger${stranger}`))).status).toBe(204);
    for (let tries = 0; tries < 5; tries++) {
      expect(await errorOf(answer(email, 'wrong', from(`stranger${stranger}`)))).toBe('code_wrong');
    }
  }
  expect(await errorOf(answer(email, undefined, from('home')))).toBe('too_many_wrong_codes');

  server.clock.advance(4 * MINUTE_MS);
  const refused = await server.app.inject({ method: 'POST', url: '/api/v1/auth/code', body: { email } });
  expect([refused.json().error.code, refused.headers['retry-after']]).toEqual(['code_just_sent', '60']);
  expect((await answer(email, lastToken(email), from('stranger0'))).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect([(await ask(email, from('home'))).status, (await ask(email, from('work'))).status]).toEqual([204, 429]);
});

test('the addresses of one IPv6 network count as one', async () => {
  const replies = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((host) => ask('six@example.com', from(`2001:db8::${host}`))),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('the link works once, for ten minutes and for its own email', async () => {
  const email = 'link+mats@example.com';
  await server.api.post('/auth/code', { email, next: '/inbox?tab=upcoming' }, { host: 'elsewhere.example' });
  const link = new URL(lastLink(email));
  expect(link.origin + link.pathname + link.search).toBe('https://mats.example.com/sign-in');
  const { token, ...rest } = readSignInLink(link.hash);
  expect(rest).toEqual({ email, next: '/inbox?tab=upcoming' });

  expect(await errorOf(answer('other@example.com', token))).toBe('code_expired');
  expect((await answer(email, ` ${token.toUpperCase()}\n`)).status).toBe(200);
  expect([await errorOf(answer(email, token)), await errorOf(answer(email))]).toEqual(['code_expired', 'code_expired']);

  await ask(email);
  server.clock.advance(10 * MINUTE_MS);
  expect(await errorOf(answer(email, lastToken(email)))).toBe('code_expired');
  expect(await errorOf(server.api.post('/auth/code', { email, next: '//elsewhere.example' }))).toBe('invalid_input');
});

test('an hour allows 5 codes for one email and 300 for one address', async () => {
  const sameEmail = await Promise.all(Array.from({ length: 6 }, () => ask('eager@example.com')));
  expect(sameEmail.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);

  const gym = { 'x-forwarded-for': 'the-gym' };
  const sameGym = await inBatches(301, (index) => ask(`member${index}@example.com`, gym));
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

test('a token that a deletion ended says so, and no other does', async () => {
  const [deleted, leaving] = [await server.athlete(), await server.athlete()];
  await Promise.all([deleted.delete('/me'), leaving.post('/auth/sign-out')]);
  const causeFor = async (athlete) => (await athlete.get('/me')).body.error.values?.cause;
  expect([await causeFor(deleted), await causeFor(leaving)]).toEqual(['deleted', undefined]);
});

test('an athlete gets 1,200 requests a minute, at no cost to others', async () => {
  const [busy, calm] = [await server.athlete(), await server.athlete()];
  const request = () =>
    server.app.inject({ url: '/api/v1/regions/BR', headers: { authorization: `Bearer ${busy.token}` } });
  // Onboarding was the first.
  const replies = await inBatches(1200, request);
  const refused = replies.filter(({ statusCode }) => statusCode === 429);
  expect(refused.map(({ headers }) => headers['retry-after'])).toEqual(['60']);
  expect((await calm.get('/me')).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await busy.get('/me')).status).toBe(200);
});

describe('by SMTP', () => {
  const MAIL = { to: 'lena@example.com', subject: 'Oss', text: 'Oss' };
  const mailerAt = (url, timeoutMs?) => createMailer(readSettings({ SMTP_URL: url }), timeoutMs);

  function mailThrough(url) {
    const before = { ...server.services };
    Object.assign(server.services, { mailer: mailerAt(url), publicUrl: null });
    onTestFinished(() => void Object.assign(server.services, before));
  }

  test('the mail is in the chosen language, and without PUBLIC_URL its token stands alone', async () => {
    const smtp = await startSmtpServer();
    mailThrough(smtp.url);
    await server.api.post('/auth/code', { email: 'Lena@Example.com', language: 'de' });
    const [{ to, raw }] = smtp.mails;
    expect(to).toEqual(['lena@example.com']);
    expect(raw).toMatch(/Anmeldecode lautet \d{6}/);
    expect(raw).not.toContain('http');
    expect((await answer('lena@example.com', /^[0-9a-f]{32}\r$/m.exec(raw)[0])).status).toBe(200);
  });

  test.each([
    [550, '5.1.1 <lena@example.com>: User unknown', 'address', 'email_refused'],
    [554, '5.7.1 <lena@example.com>: Relay access denied', 'configuration', 'mail_unavailable'],
    [553, '5.1.8 Sender address rejected', 'configuration', 'mail_unavailable'],
    [451, '4.7.1 Greylisted', 'temporary', 'mail_unavailable'],
  ])('%i %s is a fault of the kind "%s"', async (responseCode, reply, kind, code) => {
    const refusal = Object.assign(new Error(reply), { responseCode });
    const smtp = await startSmtpServer({ onRcptTo: (_address, _session, done) => done(refusal) });
    const error = await mailerAt(smtp.url)
      .send(MAIL)
      .catch((thrown) => thrown);
    expect(error).toMatchObject({ kind, message: expect.stringContaining(reply.slice(-10)) });
    expect(error.message).not.toContain(MAIL.to);
    mailThrough(smtp.url);
    expect(await errorOf(ask(MAIL.to))).toBe(code);
  });

  test('mail to another machine needs TLS, unless the operator opts out', async () => {
    const urls = ['mail.example.com', '127.example.com', 'localhost:25', '[::1]', 'mail.example.com?requireTLS=false'];
    expect(urls.map((url) => requiresTls(`smtp://${url}`))).toEqual([true, true, false, false, false]);

    const smtp = await startSmtpServer();
    await expect(mailerAt(`${smtp.url}?requireTLS=true`).send(MAIL)).rejects.toMatchObject({
      kind: 'configuration',
      message: expect.stringContaining('requireTLS=false'),
    });
    expect(smtp.mails).toEqual([]);
  });

  test('a mail server that drips its reply is given up on', async () => {
    const dripping = createServer((socket) => {
      const drip = setInterval(() => socket.write('220-wait\r\n'), 20);
      socket.on('error', () => {}).on('close', () => clearInterval(drip));
    });
    await once(dripping.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void dripping.close());
    const mailer = mailerAt(`smtp://127.0.0.1:${dripping.address().port}`, 200);
    await expect(mailer.send(MAIL)).rejects.toMatchObject({ kind: 'temporary' });
  });
});
