import { isoWeekday } from '@jiu-jitsu/domain/calendar';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { createAthlete, openApp } from './support/app';

const GYM = { lat: 64.14, lng: -21.9 };
// It keeps UTC all year, so a class that starts now is easy to write down.
const REYKJAVIK = '3413829';

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
}

async function academyWithStudent() {
  const [owner, student] = [await createAthlete({ displayName: 'Otávio Brandão' }), await createAthlete()];
  const { id } = (await owner.api.post('/academies', { name: 'Heron BJJ', location: GYM, region: REYKJAVIK })).data;
  await student.api.put(`/academies/${id}/follow`, {});
  return { id, owner, student };
}

test('a student without location permission is told to ask the admin, and checks in once it is given', async () => {
  const { id, owner, student } = await academyWithStudent();
  const now = new Date();
  await owner.api.post(`/academies/${id}/classes`, {
    title: 'Fundamentals',
    weekday: isoWeekday(now.toISOString().slice(0, 10)),
    startTime: now.toISOString().slice(11, 16),
    durationMin: 60,
  });
  await openApp(student, 'Academy', { id });

  await press('Check in');
  expect(await screen.findByText(/ask the admin to check you in/)).toBeOnTheScreen();

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: GYM.lat, longitude: GYM.lng } });
  await press('Check in');
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('the admin marks a fee paid, undoes the mark, and ends the fee', async () => {
  const { id, owner, student } = await academyWithStudent();
  const url = `/academies/${id}/fees`;
  await owner.api.post(url, { memberIds: [student.id], amount: 49.9, currency: 'EUR', dueDay: 31 });
  const statuses = async () => (await owner.api.get(url)).data.items.map(({ status }) => status);
  await openApp(owner, 'Fees', { id });

  await press(/^Mark paid: Rita Prado/);
  await waitFor(async () => expect(await statuses()).toEqual(['paid']));
  await press(/^Mark unpaid: Rita Prado/);
  await waitFor(async () => expect(await statuses()).toEqual(['due']));

  await press(/^Rita Prado/);
  await press('Change or end the fee');
  fireEvent.changeText(await screen.findByLabelText('Monthly amount'), '55');
  await press('Close');
  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  fireEvent.press(within(screen.getByLabelText('Discard what you entered?')).getByRole('button', { name: 'Back' }));
  expect(await screen.findByLabelText('Monthly amount')).toHaveDisplayValue('55');

  await press('End fee');
  fireEvent.press(await screen.findByTestId('confirm'));
  expect(await screen.findByRole('button', { name: 'Set a fee' })).toBeOnTheScreen();
  await waitFor(async () => expect(await statuses()).toEqual([]));
});
