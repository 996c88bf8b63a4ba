import { expect, test } from 'vitest';

import { meetupHelpers } from '../server/test/support/meetups';
import { chatBetween } from '../server/test/support/socket';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, DESKTOP, PHONE, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('article').getByText(text).waitFor();
}

test('a chat is live, outlasts a stalled socket, and closes at a block', async () => {
  const { rita, bia, threadId, messages } = await chatBetween(server, server.clock.now());
  const page = await browser.open(bia, '/notifications');
  await seeText(page, 'Rita Prado invited you to train.');
  await rita.post(messages, { body: 'Bring a gi' });
  const alert = page.getByTestId('toast').filter({ hasText: 'Rita Prado sent you a message.' });
  const { x, width } = await alert.boundingBox();
  expect(x + width).toBeLessThanOrEqual((await page.getByRole('button', { name: 'Menu' }).boundingBox()).x);
  await alert.click();
  await seeText(page, 'Bring a gi');
  expect(page.url()).toContain(threadId);
  await page.setViewportSize(DESKTOP);
  await page.getByRole('textbox', { name: 'Message' }).fill('Will do');
  await page.keyboard.press('Enter');
  await page.getByRole('article').getByText('Will do').waitFor();
  await page.setViewportSize(PHONE);

  await page.context().setOffline(true);
  await say(page, 'On my way');
  await say(page, 'Nearly there');
  await page.getByTestId('offline-banner').waitFor();
  await checkScreen(page, 'chat');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await rita.get(messages)).body.items.map(({ body }) => body))
    .toEqual(['Nearly there', 'On my way', 'Will do', 'Bring a gi']);
  await rita.post(messages, { body: 'See you' });
  await seeText(page, 'See you');
  await expect.poll(() => page.getByRole('article').count()).toBe(5);

  await rita.put(`/blocks/${bia.id}`);
  await seeText(page, 'Not available');
  expect(await page.getByRole('article').count()).toBe(0);
});

test('a draft stays with its thread, a thread has one screen, and a sent message scrolls into view', async () => {
  const { rita, bia, threadId, messages } = await chatBetween(server, server.clock.now());
  const teo = await server.athlete({ displayName: 'Teo' });
  const other = (await meetupHelpers(server).invite(teo, bia)).body.id;
  for (let line = 0; line < 9; line++) await rita.post(messages, { body: `Line ${line}${'\nOss'.repeat(5)}` });
  const page = await browser.open(bia, `/chat/${threadId}`);
  const box = page.getByRole('textbox', { name: 'Message' }).filter({ visible: true });
  const press = (name) => page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();
  await box.fill('\u200B');
  expect(await page.getByRole('button', { name: 'Send', exact: true }).isDisabled()).toBe(true);
  await box.fill('For Rita only');

  await press('View invite');
  await press('Chat');
  expect(await box.inputValue()).toBe('For Rita only');
  expect(await page.locator('textarea').count()).toBe(1);

  await teo.post(`/threads/${other}/messages`, { body: 'Hello from Teo' });
  await page.getByTestId('toast').filter({ hasText: 'Teo sent you a message.' }).click();
  await seeText(page, 'Hello from Teo');
  expect(await box.inputValue()).toBe('');

  await page.goto(`/chat/${threadId}`);
  await page.getByText('Line 0').scrollIntoViewIfNeeded();
  await press('Send');
  const sent = page.getByRole('article').getByText('For Rita only');
  await expect.poll(async () => (await sent.boundingBox()).y).toBeLessThan((await box.boundingBox()).y);
});
