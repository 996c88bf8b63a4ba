import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { MeContext } from '@/hooks/useMe';
import { navigationRef } from '@/navigation/navigationRef';
import { store } from '@/store';
import { beginSession, clearDevice } from '@/store/sessionActions';
import { sleep } from '@/utils/timing';

import { App } from '../../App';

configure({ asyncUtilTimeout: 30_000 });

// Replies come from a real server at times of their own, as they do on a phone, not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterAll(async () => {
  await store.dispatch(clearDevice());
  // Lets the store's last batched update fire before Jest takes the timers away.
  await sleep(150);
});

export const uniqueWord = () =>
  Array.from({ length: 8 }, () => 'bcdfghjklmnpqrstvz'[Math.floor(Math.random() * 18)]).join('');

export function lastCode(email) {
  const lines = readFileSync(process.env.SERVER_OUTPUT, 'utf8').split('\n');
  return lines.findLast((line) => line.includes(email))?.slice(-6);
}

/** A signed-in account on the real server. `api` is an axios client with its token. */
export async function createAccount() {
  const email = `${uniqueWord()}@example.com`;
  const api = axios.create({
    baseURL: `${process.env.EXPO_PUBLIC_API_URL}/api/v1`,
    headers: { 'x-forwarded-for': email },
  });
  await api.post('/auth/code', { email });
  const { token, accountId } = (await api.post('/auth/verify', { email, code: lastCode(email) })).data;
  api.defaults.headers.authorization = `Bearer ${token}`;
  return { id: accountId, token, api };
}

/** An account that has onboarded. */
export async function createAthlete(profile = {}) {
  const account = await createAccount();
  const defaults = {
    displayName: 'Rita Prado',
    belt: 'white',
    stripes: 0,
    weightKg: 70,
    birthDate: '1995-05-20',
    style: 'both',
    region: '3448439',
  };
  return { ...account, user: (await account.api.put('/me', { ...defaults, ...profile })).data };
}

/** Renders the whole app, signed in as `athlete` if given, and goes to a screen if given. */
export async function openApp(athlete?, ...destination) {
  await store.dispatch(clearDevice());
  if (athlete) await store.dispatch(beginSession({ token: athlete.token, accountId: athlete.id, user: athlete.user }));
  render(<App />);
  await screen.findByTestId(athlete ? 'main-navigation' : 'welcome-email');
  if (destination.length > 0) act(() => navigationRef.navigate(...destination));
}

/** Chooses `date` in the date or time picker that is open. */
export function pick(date) {
  if (Platform.OS === 'android') act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  else fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
}

/** One part by itself, for a signed-in athlete. */
export async function openPart(athlete, part) {
  await openApp(athlete);
  screen.unmount();
  render(
    <Provider store={store}>
      <MeContext value={athlete.user}>{part}</MeContext>
    </Provider>,
  );
}
