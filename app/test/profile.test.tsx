import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAthlete, openApp } from './support/app';

test('an athlete mends a refused weight with a decimal comma, and saves a new name, rank and city', async () => {
  const rita = await createAthlete({ belt: 'blue', stripes: 2, location: { lat: -23.5, lng: -46.6 } });
  await openApp(rita, 'Me');
  expect(await screen.findByText('Blue belt, 2 stripes')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Edit profile' }));
  fireEvent.changeText(await screen.findByLabelText('Weight (kg)'), '7');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('The lowest allowed is 30.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '72,5');
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Rita  Vilela ');
  fireEvent.press(screen.getByRole('radio', { name: '3' }));
  fireEvent.changeText(screen.getByLabelText('City'), 'Munich');
  fireEvent.press((await screen.findAllByTestId('region-suggestion'))[0]);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/^72\.5 kg · /)).toBeOnTheScreen();
  expect(screen.getByText('Munich, Bavaria, Germany')).toBeOnTheScreen();
  const saved = { displayName: 'Rita Vilela', weightKg: 72.5, stripes: 3, region: '2867714', location: null };
  await waitFor(async () => expect((await rita.api.get('/me')).data).toMatchObject(saved));
});
