import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createAthlete, openApp } from './support/app';

test('the editor explains a belt reason in words, and offers an invite instead', async () => {
  const [rita, rui] = await Promise.all([createAthlete(), createAthlete({ displayName: 'Rui', belt: 'black' })]);
  await openApp(rita, 'ChallengeEditor', { id: rui.id });

  expect(await screen.findByTestId('challenge-reason')).toHaveTextContent(
    'As a white belt you can challenge white, blue and purple belts. Rui is a black belt.',
  );
  expect(screen.getByTestId('challenge-send')).toBeDisabled();
  expect(screen.getByTestId('rung-white')).toHaveTextContent(/In range.*You/);
  expect(screen.getByTestId('rung-black')).toHaveTextContent(/Out of range.*Rui/);
  expect(within(screen.getByTestId('unlocking-belt')).getByText('Blue belt')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Invite to train' }));
  expect(await screen.findByTestId('invite-send')).toBeEnabled();
});

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function challenged() {
  const [rita, rui] = await Promise.all([createAthlete(), createAthlete({ displayName: 'Rui' })]);
  const { data } = await rui.api.post('/challenges', {
    opponentId: rita.id,
    rules: { timeLimitMin: 6, attire: 'no_gi', format: 'submission_only' },
    place: { lat: -23.55, lng: -46.63, label: 'Ibirapuera mats' },
    startAt: new Date(Date.now() + 86_400_000).toISOString(),
    price: 0,
    currency: 'BRL',
  });
  const reaches = (status) =>
    waitFor(async () => expect((await rui.api.get(`/challenges/${data.id}`)).data.status).toBe(status));
  return { rita, rui, reaches, messages: `/threads/${data.id}/messages` };
}

test('a challenge is accepted from the inbox, cancelled, and then found under Past', async () => {
  const { rita, reaches } = await challenged();
  await openApp(rita, 'Inbox');

  expect(await screen.findByText('6 min · No-gi · Submission only')).toBeOnTheScreen();
  await press('Accept');
  await reaches('accepted');
  await press('Upcoming', 'tab');
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();

  await press('More actions: Rui');
  await press('Cancel challenge');
  fireEvent.press(await screen.findByTestId('confirm'));
  await reaches('cancelled');
  await press('Past', 'tab');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a notification opens its challenge, which is declined, and whose chat is live', async () => {
  const { rita, rui, reaches, messages } = await challenged();
  await openApp(rita, 'Notifications');
  fireEvent.press(await screen.findByLabelText('New'));

  await press('Decline');
  fireEvent.press(await screen.findByTestId('confirm'));
  await reaches('declined');

  await press('Chat');
  fireEvent.changeText(await screen.findByLabelText('Message'), ' Next week? ');
  await press('Send');
  await waitFor(async () => expect((await rui.api.get(messages)).data.items).toMatchObject([{ body: 'Next week?' }]));
  await rui.api.post(messages, { body: 'Any day' });
  expect(await screen.findByLabelText(/^Rui, .*: Any day$/)).toBeOnTheScreen();
});
