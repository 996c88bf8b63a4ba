import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PlaceField } from '@/components/form/PlaceField';
import { LocationSettings } from '@/screens/discovery/LocationSettings';

import { createAthlete, openApp, openPart, uniqueWord } from './support/app';

// Both presets share one server, so each has a stretch of ocean to itself.
const LNG = Platform.OS === 'ios' ? -20 : -120;
const at = (lat, profile = {}) => createAthlete({ location: { lat, lng: LNG }, ...profile });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the map is the device’s own on iOS and ours on Android without a key, and a pin opens the profile', async () => {
  const name = `Rui ${uniqueWord()}`;
  await at(-40.02, { displayName: name, belt: 'brown', weightKg: 91 });
  await openApp(await at(-40));
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  expect(await screen.findByTestId(Platform.OS === 'ios' ? 'device-map' : 'drawn-map')).toBeOnTheScreen();
  fireEvent.press(await screen.findByLabelText(`${name}, Brown belt`));
  expect(await screen.findByText(/91 kg/)).toBeOnTheScreen();
});

test('the deck skips by button, and a swipe to the right shows whether a challenge is allowed', async () => {
  await at(-50.01, { displayName: 'Bia Nearest' });
  const next = await at(-50.02, { displayName: 'Marta Next', belt: 'blue' });
  const rita = await at(-50);
  await openApp(rita, 'Deck');

  await press('Skip Bia Nearest for 7 days');
  await screen.findByRole('button', { name: 'Meet Marta Next' });
  await waitFor(async () => expect((await rita.api.get('/deck')).data.items[0].id).toBe(next.id));

  act(() => fireGestureHandler(getByGestureTestId('deck-swipe'), [{ translationX: 0 }, { translationX: 160 }]));
  expect(await screen.findByRole('button', { name: 'Invite to train' })).toBeOnTheScreen();
  // Once on the card, and once in the sheet.
  expect(screen.getAllByText('Open to challenge')).toHaveLength(2);
});

test('Undo puts a skipped athlete back on top of the deck', async () => {
  const bia = await at(-45.01, { displayName: 'Bia Skipped' });
  const rita = await at(-45);
  const topId = async () => (await rita.api.get('/deck')).data.items[0]?.id;
  await openApp(rita, 'Deck');

  await press('Skip Bia Skipped for 7 days');
  await waitFor(async () => expect(await topId()).not.toBe(bia.id));
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Meet Bia Skipped' })).toBeOnTheScreen();
  await waitFor(async () => expect(await topId()).toBe(bia.id));
});

test('settings change the visibility, and update and remove the position', async () => {
  const rita = await at(-60);
  const saved = (fields) => waitFor(async () => expect((await rita.api.get('/me')).data).toMatchObject(fields));
  await openPart(rita, <LocationSettings />);

  fireEvent.press(await screen.findByRole('radio', { name: 'Hidden' }));
  await saved({ locationVisibility: 'hidden' });
  await press('Use my current position');
  await screen.findByText(/Location is turned off for this app/);

  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: -23.5, longitude: -46.6 } });
  await press('Use my current position');
  await saved({ location: { lat: -23.5, lng: -46.6 } });
  await press('Remove my position');
  await saved({ location: null });
});

test('in the settings, a fix that comes after “Use my city instead” is not stored', async () => {
  const rita = await createAthlete();
  await openPart(rita, <LocationSettings />);
  let giveFix;
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  getCurrentPositionAsync.mockReturnValueOnce(new Promise((resolve) => (giveFix = resolve)));

  await press('Use my current position');
  await press('Use my city instead');
  await act(async () => giveFix({ coords: { latitude: -23.5, longitude: -46.6 } }));
  // Writes are sent in order, so a stored position would have arrived before this one.
  fireEvent.press(screen.getByRole('radio', { name: 'Hidden' }));
  await waitFor(async () => expect((await rita.api.get('/me')).data.locationVisibility).toBe('hidden'));
  expect((await rita.api.get('/me')).data.location).toBeNull();
});

test('a place is a followed academy, one’s own city, or a named point', async () => {
  const rita = await createAthlete();
  const location = { lat: -23.5, lng: -46.6 };
  const gym = (
    await rita.api.post('/academies', { name: 'Tatame', description: '', location, region: rita.user.region })
  ).data;
  await rita.api.put(`/academies/${gym.id}/follow`, {});
  const onChange = jest.fn();
  await openPart(rita, <PlaceField label="Place" value={null} onChange={onChange} />);
  async function choose(option) {
    fireEvent.press(screen.getByTestId('place-field'));
    fireEvent.press(await screen.findByText(option));
  }

  await choose('Tatame');
  expect(onChange).toHaveBeenLastCalledWith({ ...location, label: 'Tatame', academyId: gym.id });
  const centre = rita.user.regions[0].location;
  await choose('São Paulo');
  expect(onChange).toHaveBeenLastCalledWith({ ...centre, label: 'São Paulo' });
  await choose('Choose on the map');
  fireEvent.changeText(screen.getByLabelText('Name or address'), ' Praça  da Sé ');
  await press('Use this place');
  expect(onChange).toHaveBeenLastCalledWith({ ...centre, label: 'Praça da Sé' });
});
