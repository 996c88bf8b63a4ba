import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first().click();

test('Unsent changes counts the person’s own changes, says whom and what each is about, and leads there', async () => {
  const [rita, bia] = await Promise.all([server.athlete(), server.athlete({ displayName: 'Bia Lopes' })]);
  const { body: invite } = await bia.post('/invites', {
    toId: rita.id,
    place: { lat: -23.55, lng: -46.63, label: 'Ibirapuera' },
    startAt: new Date(server.clock.now().getTime() + 86_400_000).toISOString(),
    durationMin: 60,
    price: 0,
    currency: 'BRL',
    note: '',
  });
  const page = await browser.open(rita, '/profile');
  await page.getByTestId('main-navigation').getByText('Invites').click();
  await seeText(page, 'Bia Lopes');
  await page.context().setOffline(true);
  await press(page, /^Accept/);
  await page.getByTestId('main-navigation').getByText('Profile').click();
  await press(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Rita Vilela');
  await press(page, /^Save$/);

  await press(page, '2 changes are waiting to be sent.');
  const rows = page.getByTestId('unsent-write');
  await rows.first().waitFor();
  expect(await rows.allInnerTexts()).toEqual([
    expect.stringMatching(/^Bia Lopes.*Accept/s),
    expect.stringMatching(/^Profile change.*Display name.*Rita Vilela/s),
  ]);
  await checkScreen(page, 'unsent-changes');
  await rows.getByText('Bia Lopes').click();
  await page.waitForURL(`**/${invite.id}`);
  await seeText(page, 'Ibirapuera');
});
