import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Location from 'expo-location';
import { AccessibilityInfo, AppState, BackHandler, Linking, Modal, Platform } from 'react-native';

import { client } from '@/api/client';
import { logSession } from '@/api/training';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { LocationNotice } from '@/components/LocationNotice';
import { showToast } from '@/components/Toasts';
import { useLocate } from '@/hooks/useLocate';
import { restoreLanguage } from '@/i18n';
import { store } from '@/store';
import { submitWrite } from '@/store/outbox/submit';
import { beginSession } from '@/store/sessionActions';

import { createAccount, createAthlete, openApp, pick, uniqueWord } from './support/app';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const onIos = Platform.OS === 'ios' ? test : test.skip;
const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const MAT = { latitude: -23.5, longitude: -46.6 };

beforeAll(restoreLanguage);

test('a second tap on the same spot is ignored, and one on the next row is not', () => {
  const onPress = jest.fn();
  render(<Button label="Accept" onPress={onPress} />);
  const taps = [
    [100, 1000],
    [104, 1120],
    [97, 1400],
    [156, 1450],
    [156, 2000],
  ];
  const counts = taps.map(([pageY, timestamp]) => {
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 50, pageY, timestamp } });
    return onPress.mock.calls.length;
  });
  expect(counts).toEqual([1, 1, 1, 2, 3]);
});

test('a render while the date picker is open does not reopen it, and the choice goes to the newest handler', async () => {
  const [stale, fresh] = [jest.fn(), jest.fn()];
  const field = (onChange) => <DateTimeField mode="date" label="Date" value="2027-01-06" onChange={onChange} />;
  render(field(stale));
  await press('Date');
  screen.rerender(field(fresh));
  pick(new Date(2027, 2, 9));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(screen.queryAllByTestId('date-time-picker')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  expect([stale.mock.calls, fresh.mock.calls]).toEqual([[], [['2027-03-09']]]);
});

function Locator({ onFound }) {
  const { locate, cancel, problem } = useLocate(onFound, { withinM: 100 });
  return (
    <>
      <Button label="Locate" onPress={locate} />
      <Button label="Never mind" onPress={cancel} />
      <LocationNotice problem={problem} />
    </>
  );
}

test('an approximate permission or a rough fix is explained, and never used as a position', async () => {
  const onFound = jest.fn();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<Locator onFound={onFound} />);
  const accuracy = Platform.OS === 'ios' ? 'reduced' : 'coarse';
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, [Platform.OS]: { accuracy } });
  await press('Locate');
  await screen.findByText(/only your approximate location/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { ...MAT, accuracy: 1800 } });
  await press('Locate');
  await screen.findByText(/too rough/);
  expect(onFound).not.toHaveBeenCalled();
});

test('a position that comes after the person gave up, or left, is ignored', async () => {
  const onFound = jest.fn();
  render(<Locator onFound={onFound} />);
  async function locateWhile(meanwhile) {
    let giveFix;
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Location.getCurrentPositionAsync.mockImplementationOnce(() => new Promise((resolve) => (giveFix = resolve)));
    await press('Locate');
    await waitFor(() => expect(giveFix).toBeDefined());
    await meanwhile();
    await act(async () => giveFix({ coords: { ...MAT, accuracy: 10 } }));
    return onFound.mock.calls.length;
  }
  expect(await locateWhile(() => press('Never mind'))).toBe(0);
  expect(await locateWhile(() => {})).toBe(1);
  expect(await locateWhile(() => screen.unmount())).toBe(1);
});

test('back from the background, queued writes are sent and the socket brings news again', async () => {
  const [rita, rui] = [await createAthlete(), await createAthlete({ displayName: `Rui ${uniqueWord()}` })];
  const RealSocket = globalThis.WebSocket;
  const sockets = [];
  globalThis.WebSocket = class extends RealSocket {
    constructor(address) {
      super(address);
      sockets.push(this);
    }
  };
  AppState.addEventListener.mockClear();
  const becomes = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === 'change' && listener(state)));
  await openApp(rita);
  await waitFor(() => expect(sockets.at(-1)?.readyState).toBe(RealSocket.OPEN));

  // The system takes the network away from an app in the background.
  becomes('background');
  const noNetwork = client.interceptors.request.use((config) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
  });
  sockets.at(-1).terminate();
  const session = {
    id: uniqueWord() + uniqueWord(),
    date: '2024-03-04',
    durationMin: 60,
    type: 'class',
    notes: 'Kimura',
  };
  expect(await store.dispatch(submitWrite(logSession, session))).toEqual({ state: 'waiting' });
  const socketsBefore = sockets.length;

  client.interceptors.request.eject(noNetwork);
  becomes('active');
  await waitFor(async () => expect((await rita.api.get('/training-sessions')).data.items).toMatchObject([session]));
  await waitFor(() => expect(sockets.slice(socketsBefore).at(-1)?.readyState).toBe(RealSocket.OPEN));
  const [place, startAt] = [{ lat: -23.5, lng: -46.6, label: 'Mats' }, new Date(Date.now() + 86_400_000).toISOString()];
  await rui.api.post('/invites', {
    toId: rita.id,
    place,
    startAt,
    durationMin: 60,
    price: 0,
    currency: 'BRL',
    note: '',
  });
  expect(await screen.findByTestId('toast')).toHaveTextContent(new RegExp(rui.user.displayName));
  globalThis.WebSocket = RealSocket;
});

onAndroid('Back goes to the step before in onboarding, and leaves the app only from the first', async () => {
  const handlers = new Set();
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const account = await createAccount();
  await openApp();
  await store.dispatch(beginSession({ token: account.token, accountId: account.id, user: null }));
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Rita Prado');
  await press('Continue');
  await screen.findByLabelText('City');

  act(() => expect([...handlers].some((handler) => handler())).toBe(true));
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Rita Prado');
  expect([...handlers].some((handler) => handler())).toBe(false);
  listening.mockRestore();
});

onAndroid('Back over a sheet closes the sheet, and not the screen under it', async () => {
  await openApp(await createAthlete(), 'Settings');
  fireEvent.press(await screen.findByTestId('settings-language'));
  await screen.findByTestId('settings-language-de');
  // While a modal is open, Android hands Back to it alone.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('settings-language-de')).toBeNull();
  expect(screen.getByTestId('settings-language')).toBeOnTheScreen();
});

onIos('a question asked from the drawer waits until the drawer has faded', async () => {
  await openApp(await createAthlete(), 'EditProfile');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Rita Nova');
  await press('Menu');
  await press('Sign out');
  expect(screen.queryByTestId('confirm')).toBeNull();
  expect(await screen.findByTestId('confirm')).toBeOnTheScreen();
});

onIos('VoiceOver is told of a field’s error and of a toast', () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  render(<TextField label="Weight" value="20" onChange={() => {}} problem="Too low" />);
  showToast({ text: 'Saved' });
  expect(spoken.mock.calls.map(([text]) => text)).toEqual(['Weight: Too low', 'Saved']);
});
