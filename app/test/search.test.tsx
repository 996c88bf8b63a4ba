import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { client } from '@/api/client';
import { AthletePicker } from '@/components/AthletePicker';
import { RegionField } from '@/components/form/RegionField';
import { useSettledText } from '@/hooks/useSettledText';

import { createAthlete, openApp, openPart, uniqueWord } from './support/app';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('text settles 300 ms after the last key, from two characters, and is never rewritten', () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useSettledText());
  const typeAndWait = (text, milliseconds) => {
    act(() => result.current.setText(text));
    act(() => jest.advanceTimersByTime(milliseconds));
  };

  typeAndWait('m ', 1000);
  expect(result.current).toMatchObject({ settled: '', isTooShort: true });
  typeAndWait('ma', 299);
  typeAndWait(' Mar  ', 299);
  expect(result.current.settled).toBe('');
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toMatchObject({ text: ' Mar  ', settled: 'Mar', isTooShort: false });

  act(() => void result.current.settle('marta'));
  expect(result.current.settled).toBe('marta');
  typeAndWait('a'.repeat(101), 300);
  expect(result.current).toMatchObject({ settled: '', problem: { code: 'too_long', limit: 100 } });
});

test('a burst of typing makes one request on either field, and blocking a result removes it', async () => {
  const surname = uniqueWord();
  const [bia, rui] = await Promise.all([createAthlete(), createAthlete({ displayName: `Rui ${surname}` })]);
  await openApp(bia, 'Search');
  const requests = jest.spyOn(client, 'request');
  const asked = (path) => requests.mock.calls.filter(([{ url }]) => url === path).map(([{ params }]) => params.q);
  const type = (testID, text) => {
    for (let end = 1; end <= text.length; end++) fireEvent.changeText(screen.getByTestId(testID), text.slice(0, end));
  };

  await screen.findByTestId('search-name');
  type('search-name', surname[0]);
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  type('search-name', surname);
  await screen.findByTestId('search-result');
  type('search-region', 'sao paulo');
  await screen.findAllByTestId('region-suggestion');
  expect([asked('/search'), asked('/regions')]).toEqual([[surname], ['sao paulo']]);

  fireEvent.press(screen.getByTestId('search-result'));
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }));
  fireEvent.press(await screen.findByTestId('confirm'));
  await screen.findByRole('button', { name: 'Unblock' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('No athletes found')).toBeOnTheScreen();
  await waitFor(async () => expect((await bia.api.get('/blocks')).data.items).toMatchObject([{ id: rui.id }]));
});

/** Fails the next request for `path` as a broken server would. */
function failNext(path) {
  const request = client.request.bind(client);
  const spy = jest.spyOn(client, 'request').mockImplementation(async (config) => {
    if (config.url !== path) return request(config);
    spy.mockRestore();
    return { status: 500, data: { error: { code: 'server_error' } }, headers: {} };
  });
}

test('the athlete picker loads, leaves out the excluded, and has its error and no-match states', async () => {
  const surname = uniqueWord();
  const [bia, rui, leo] = await Promise.all(
    ['Bia Lopes', `Rui ${surname}`, `Leo ${surname}`].map((displayName) => createAthlete({ displayName })),
  );
  const onPick = jest.fn();
  await openPart(bia, <AthletePicker title="Pick" excludedIds={[leo.id]} onPick={onPick} onClose={() => {}} />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await screen.findAllByTestId('picker-result');

  failNext('/search');
  fireEvent.changeText(screen.getByTestId('picker-name'), surname);
  await screen.findByText('This did not load');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  fireEvent.press(await screen.findByTestId('picker-result'));
  expect(onPick.mock.calls).toMatchObject([[{ id: rui.id }]]);

  fireEvent.changeText(screen.getByTestId('picker-name'), uniqueWord());
  expect(await screen.findByText('No athletes found')).toBeOnTheScreen();
});

test('the region field has its hint, error and no-match states, and Enter takes the first suggestion', async () => {
  const onChange = jest.fn();
  await openPart(await createAthlete(), <RegionField label="Region" value={null} onChange={onChange} />);
  const field = screen.getByLabelText('Region');
  fireEvent.changeText(field, 'm');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();

  failNext('/regions');
  fireEvent.changeText(field, 'München');
  await screen.findByText(/Something went wrong/);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findAllByTestId('region-suggestion');
  fireEvent(field, 'submitEditing');
  expect(onChange.mock.calls).toMatchObject([[{ id: '2867714' }]]);

  fireEvent.changeText(field, uniqueWord());
  expect(await screen.findByText(/No place has this name/)).toBeOnTheScreen();
});
