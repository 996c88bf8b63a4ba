import { fireEvent, screen } from '@testing-library/react-native';

import { store } from '@/store';
import { beginSession } from '@/store/sessionActions';

import { createAccount, lastCode, openApp, pick, uniqueWord } from './support/app';

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new athlete signs in by code and onboards with location denied', async () => {
  const email = `${uniqueWord()}@example.com`;
  await openApp();
  await type('Email', email);
  await press('Send code');
  await type('Code', '1');
  await press('Sign in');
  expect(await screen.findByText(/not the code we sent/)).toBeOnTheScreen();
  await type('Code', lastCode(email));
  await press('Sign in');

  await type('Display name', 'Rita Prado');
  await press('Continue');
  await type('City', 'Munich');
  fireEvent.press((await screen.findAllByTestId('region-suggestion'))[0]);
  await press('Continue');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  await press('Birth date');
  pick(new Date(1995, 4, 20));
  await press('Continue');
  await type('Weight (kg)', '７２');
  await press('Continue');
  await press('Use my location');
  expect(await screen.findByTestId('location-problem')).toBeOnTheScreen();
  await press('Use my city instead');

  await press('Profile');
  expect(await screen.findByText(/^72 kg · /)).toBeOnTheScreen();
  expect(screen.getByText('Munich, Bavaria, Germany')).toBeOnTheScreen();
});

test('an account can be deleted before onboarding', async () => {
  const account = await createAccount();
  await openApp();
  await store.dispatch(beginSession({ token: account.token, accountId: account.id, user: null }));
  await press('Delete account');
  fireEvent.press(await screen.findByTestId('confirm'));
  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  expect((await account.api.get('/me', { validateStatus: null })).status).toBe(401);
});
