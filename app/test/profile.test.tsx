import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAthlete, openApp } from './support/app';

test('an athlete edits their weight with a decimal comma', async () => {
  const rita = await createAthlete({ belt: 'blue', stripes: 2 });
  await openApp(rita, 'Me');
  expect(await screen.findByText('Blue belt, 2 stripes')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Edit profile' }));
  fireEvent.changeText(await screen.findByLabelText('Weight (kg)'), '72,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('72.5 kg')).toBeOnTheScreen();
  await waitFor(async () => expect((await rita.api.get('/me')).data.weightKg).toBe(72.5));
});
