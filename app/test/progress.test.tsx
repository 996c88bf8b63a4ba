import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ScoreSlider } from '@/screens/progress/skills/ScoreSlider';

import { createAthlete, openApp } from './support/app';

test('an athlete logs a session, and it starts their streak', async () => {
  const rita = await createAthlete();
  await openApp(rita, 'TrainingLog');
  expect(await screen.findByLabelText('Current streak: 0 weeks')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Log a session' }));
  fireEvent.changeText(await screen.findByLabelText('Duration (minutes)'), '９０');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Current streak: 1 week')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await rita.api.get('/training-sessions')).data.items).toMatchObject([{ durationMin: 90 }]),
  );
});

test('a screen reader moves a slider, which stops at its end', () => {
  const onChange = jest.fn();
  render(<ScoreSlider label="Guard" value={10} onChange={onChange} />);
  for (const actionName of ['decrement', 'increment']) {
    fireEvent(screen.getByLabelText('Guard'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(onChange.mock.calls).toEqual([[9], [10]]);
});
