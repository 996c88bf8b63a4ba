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

function addClass(owner, id, title, minutesAgo) {
  const start = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  const [weekday, startTime] = [isoWeekday(start.slice(0, 10)), start.slice(11, 16)];
  return owner.api.post(`/academies/${id}/classes`, { title, weekday, startTime, durationMin: 60 });
}

test('a student without location permission is told to ask the admin, and checks in once it is given', async () => {
  const { id, owner, student } = await academyWithStudent();
  await addClass(owner, id, 'Fundamentals', 0);
  await openApp(student, 'Academy', { id });

  await press('Check in');
  expect(await screen.findByText(/ask the admin to check you in/)).toBeOnTheScreen();

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: GYM.lat, longitude: GYM.lng } });
  await press('Check in');
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('the admin marks a fee paid, undoes the mark from the toast and from the row, and ends the fee', async () => {
  const { id, owner, student } = await academyWithStudent();
  const url = `/academies/${id}/fees`;
  await owner.api.post(url, { memberIds: [student.id], amount: 49.9, currency: 'EUR', dueDay: 31 });
  const statuses = async () => (await owner.api.get(url)).data.items.map(({ status }) => status);
  await openApp(owner, 'Fees', { id });

  for (const undo of ['Undo', /^Mark unpaid: Rita Prado/]) {
    await press(/^Mark paid: Rita Prado/);
    await waitFor(async () => expect(await statuses()).toEqual(['paid']));
    await press(undo);
    await waitFor(async () => expect(await statuses()).toEqual(['due']));
  }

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

test('a class that has just ended offers Check in, and no longer Confirm', async () => {
  const { id, owner, student } = await academyWithStudent();
  await addClass(owner, id, 'Ended', 70);
  await addClass(owner, id, 'Running', 10);
  await openApp(student, 'Academy', { id });

  const row = async (name) => within((await screen.findAllByLabelText(name))[0]);
  expect((await row(/^Running, /)).getByRole('button', { name: 'Confirm attendance' })).toBeOnTheScreen();
  const ended = await row(/^Ended, /);
  expect(ended.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(ended.queryByRole('button', { name: 'Confirm attendance' })).not.toBeOnTheScreen();
});

test('a member added on the roster is stored and listed, and the filter and the search narrow the list', async () => {
  const { id, owner } = await academyWithStudent();
  const url = `/academies/${id}/members`;
  await owner.api.post(url, { name: 'Luna Reis', belt: 'grey' });
  await openApp(owner, 'Roster', { id });

  await press('Add a member');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Jörg Müller');
  await press('Save');
  await screen.findByText('3 members');
  await waitFor(async () => expect((await owner.api.get(url)).data.items).toHaveLength(3));

  fireEvent.press(screen.getByText('Children'));
  await screen.findByText('1 member');
  expect(screen.getByText('Luna Reis')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Find a member'), 'muller');
  await screen.findByText('No member matches');
  fireEvent.press(screen.getByText('Children'));
  expect(await screen.findByText('Jörg Müller')).toBeOnTheScreen();
});

test('a request to join suggests a record without choosing it, and staff link the two', async () => {
  const { id, owner, student } = await academyWithStudent();
  const url = `/academies/${id}/members`;
  const record = (await owner.api.post(url, { name: 'Rita C. Prado' })).data;
  await student.api.post(`/academies/${id}/join`, {});
  await openApp(owner, 'Roster', { id });

  fireEvent.press(await screen.findByText('Rita Prado'));
  expect(await screen.findByRole('button', { name: 'Admit' })).toBeDisabled();
  fireEvent.press(await screen.findByRole('radio', { name: /Rita C. Prado/, checked: false }));
  await press('Link to Rita C. Prado');
  await waitFor(async () => expect((await owner.api.get(`${url}/${record.id}`)).data.athleteId).toBe(student.id));
  await waitFor(() => expect(screen.queryByText('Requests to join')).not.toBeOnTheScreen());
});
