import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { NOTIFICATION_KINDS, notificationValues } from '@jiu-jitsu/domain/notifications';
import PostalMime from 'postal-mime';
import { describe, expect, inject, test } from 'vitest';

import { createMailer } from '../src/mail/mailer';
import { mailUnread } from '../src/notifications/mailQueue';
import { pushService } from '../src/notifications/pushService';
import { openServices } from '../src/server';
import { readSettings } from '../src/settings';
import { textOf } from '../src/translations';
import { meetupHelpers } from './support/meetups';
import { startSmtpServer } from './support/smtpServer';
import { serverForTests } from './support/testServer';

const MINUTE = 60_000;
const PUBLIC_URL = 'https://mats.example';
const server = serverForTests({ env: { PUBLIC_URL } });
const { invite, inHours } = meetupHelpers(server);

const contextOf = (services = server.services) => ({ db: services.database.db, now: server.clock.now(), services });
const mailerFor = (smtp) => createMailer(readSettings({ SMTP_URL: smtp.url }));

/** Moves the clock on, and runs the mail's timed work against `smtp`. Gives what `reader` got meanwhile. */
async function mailAfter(minutes, smtp, reader) {
  server.clock.advance(minutes * MINUTE);
  await mailUnread(contextOf({ ...server.services, mailer: mailerFor(smtp) }));
  return taken(smtp, reader);
}

const taken = (smtp, { email }) =>
  Promise.all(smtp.mails.splice(0).flatMap(({ to, raw }) => (to.includes(email) ? [PostalMime.parse(raw)] : [])));

let days = 0;
const inviteLater = async (from, to) => (await invite(from, to, { startAt: inHours(24 * (100 + days++)) })).body;
const pair = (sender, reader) => Promise.all([server.athlete(sender), server.athlete(reader)]);
const headerOf = ({ headers }, name) => headers.find(({ key }) => key === name)?.value;

test('what stays unread for 2 minutes is mailed once, in the reader’s language and the place’s time', async () => {
  const smtp = await startSmtpServer();
  const [rui, bia] = await pair({ displayName: 'Rui <b>Lima</b>' }, { language: 'pt-BR' });
  const place = { lat: 38.72, lng: -9.14, label: 'Lisbon mats' };
  const { id } = (await invite(rui, bia, { place, startAt: '2027-03-02T19:00:00Z' })).body;

  expect(await mailAfter(1.9, smtp, bia)).toEqual([]);
  const [mail, ...others] = await mailAfter(0.1, smtp, bia);
  expect(others).toEqual([]);
  expect(mail.subject).toBe(
    textOf('pt-BR', 'notifications.kinds.invite_received').replace('{{name}}', 'Rui <b>Lima</b>'),
  );
  expect(mail.text).toContain(`19:00 (Europe/Lisbon)\n${PUBLIC_URL}/invites/${id}\n`);
  expect(mail.html).toContain('Rui &lt;b&gt;Lima&lt;/b&gt;');
  expect(mail.html).not.toContain('<b>');
  expect(await mailAfter(60, smtp, bia)).toEqual([]);
});

test('several become one mail, which holds no chat text and which a steady talker cannot put off', async () => {
  const smtp = await startSmtpServer();
  const [rui, bia] = await pair();
  const { id } = await inviteLater(rui, bia);
  await bia.post('/notifications/read', { upTo: Number.MAX_SAFE_INTEGER });
  await rui.post(`/threads/${id}/messages`, { body: 'A secret grip' });
  expect(await mailAfter(1.5, smtp, bia)).toEqual([]);
  await rui.post(`/threads/${id}/messages`, { body: 'Another secret grip' });
  const second = await inviteLater(rui, bia);

  const mails = await mailAfter(0.5, smtp, bia);
  expect(mails.map(({ subject }) => subject)).toEqual(['New notifications: 2']);
  expect(mails[0].text).toContain(`/chat/${id}`);
  expect(mails[0].text).toContain(`/invites/${second.id}`);
  expect(mails[0].text + mails[0].html).not.toMatch(new RegExp(`secret|/invites/${id}`));
});

test('nobody gets over 4 an hour or 20 a day, and what is held back comes later', async () => {
  const smtp = await startSmtpServer();
  const [rui, bia] = await pair();
  const sentAt = [];
  const start = server.clock.now().getTime();
  for (let turn = 0; turn < 40; turn++) {
    await pushService(contextOf()).notify(bia.id, { kind: 'message', subjectId: `chat-${turn}`, actorId: rui.id });
    const mails = await mailAfter(10, smtp, bia);
    sentAt.push(...mails.map(() => (server.clock.now() - start) / MINUTE));
  }
  expect(sentAt).toEqual([0, 1, 2, 3, 4].flatMap((hour) => [10, 20, 30, 40].map((minute) => hour * 60 + minute)));
  const [heldBack] = await mailAfter(24 * 60 - 390, smtp, bia);
  expect(heldBack.subject).toBe('New notifications: 12');
});

test.each([
  ['it was read', ({ bia }) => bia.post('/notifications/read', { upTo: Number.MAX_SAFE_INTEGER })],
  ['its switch went off', ({ bia }) => bia.patch('/notifications/switches', { invites: false })],
  ['mail went off', ({ bia }) => bia.patch('/notifications/switches', { mail: false })],
  ['the reader blocked the sender', ({ rui, bia }) => bia.put(`/blocks/${rui.id}`)],
  ['the sender blocked the reader', ({ rui, bia }) => rui.put(`/blocks/${bia.id}`)],
  ['the reader’s account was deleted', ({ bia }) => bia.delete('/me')],
  [
    'the reader was suspended',
    ({ bia }) => server.db.updateTable('athletes').set({ suspended: true }).where('id', '=', bia.id).execute(),
  ],
])('nothing is mailed, or left waiting, once %s', async (_when, change) => {
  const smtp = await startSmtpServer();
  const [rui, bia] = await pair();
  await inviteLater(rui, bia);
  await change({ rui, bia });
  expect(await mailAfter(2, smtp, bia)).toEqual([]);
  expect(await waitingFor(bia)).toEqual([]);
});

const waitingFor = ({ id }) =>
  server.db
    .selectFrom('notifications')
    .select('kind')
    .where('athleteId', '=', id)
    .where('mailAt', 'is not', null)
    .execute();

test('without PUBLIC_URL nothing is queued, so nothing is mailed once it is set', async () => {
  const [rui, bia] = await pair();
  const unset = contextOf({ ...server.services, publicUrl: null });
  await pushService(unset).notify(bia.id, { kind: 'message', subjectId: 'chat', actorId: rui.id });
  expect(await mailAfter(2, await startSmtpServer(), bia)).toEqual([]);
});

test('one click turns mail off, and opening the link does not', async () => {
  const smtp = await startSmtpServer();
  const [rui, bia] = await pair();
  const isOn = async () => (await bia.get('/notifications/switches')).body.mail;
  await inviteLater(rui, bia);
  const [mail] = await mailAfter(2, smtp, bia);
  expect(headerOf(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  const url = headerOf(mail, 'list-unsubscribe').slice(1, -1).replace(PUBLIC_URL, server.url);

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await fetch(`${url}x`, { method: 'POST' })).status).toBe(404);
  expect(await isOn()).toBe(true);

  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [new URLSearchParams('List-Unsubscribe=One-Click'), multipart]) {
    await bia.patch('/notifications/switches', { mail: true });
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
    expect(await isOn()).toBe(false);
  }
});

test('a dead mail server loses nothing and uses up no limit, and an unknown address is not tried again', async () => {
  const dead = await startSmtpServer();
  await dead.close();
  const [rui, bia] = await pair();
  await inviteLater(rui, bia);
  for (let turn = 0; turn < 5; turn++) await expect(mailAfter(2, dead, bia)).rejects.toThrow('SMTP_URL');
  const smtp = await startSmtpServer();
  expect(await mailAfter(1, smtp, bia)).toHaveLength(1);
  expect(await mailAfter(5, smtp, bia)).toEqual([]);

  const unknown = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
  await inviteLater(rui, bia);
  await mailAfter(2, await startSmtpServer({ onRcptTo: (_address, _session, done) => done(unknown) }), bia);
  expect(await waitingFor(bia)).toEqual([]);
});

describe.runIf(inject('clusterUrl'))('on PostgreSQL', () => {
  test('two servers started after the writes send each mail once', async ({ onTestFinished }) => {
    const smtp = await startSmtpServer();
    const rui = await server.athlete();
    const readers = await Promise.all(Array.from({ length: 12 }, () => server.athlete()));
    for (const reader of readers) await inviteLater(rui, reader);

    const settings = readSettings({ DATABASE_URL: server.databaseUrl, SMTP_URL: smtp.url, PUBLIC_URL });
    const both = [await openServices(settings), await openServices(settings)];
    onTestFinished(() => Promise.all(both.map(({ database }) => database.close())));
    server.clock.advance(2 * MINUTE);
    while ((await Promise.all(readers.map(waitingFor))).flat().length > 0) {
      await Promise.all(both.map((services) => mailUnread(contextOf(services))));
    }
    const counts = readers.map(({ email }) => smtp.mails.filter(({ to }) => to.includes(email)).length);
    expect(counts).toEqual(readers.map(() => 1));
  });
});

test('every kind has a text in every language, which names only what a notification can hold', () => {
  const known = Object.keys(notificationValues({ actor: null, details: {} }, 'en'));
  const texts = LANGUAGES.flatMap((language) =>
    NOTIFICATION_KINDS.map((kind) => textOf(language, `notifications.kinds.${kind}`)),
  );
  const named = texts.flatMap((text) => [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name));
  expect(named.filter((name) => !known.includes(name))).toEqual([]);
});
