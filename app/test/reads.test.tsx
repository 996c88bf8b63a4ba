import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { athleteRead, ownProfileRead } from '@/api/athletes';
import { baseApi, invalidate } from '@/api/baseApi';
import { reachabilityChanged } from '@/api/connection';
import { blockPerson, unblockPerson } from '@/api/safety';
import { searchRead } from '@/api/search';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { chooseLanguage, currentLanguage } from '@/i18n';
import { store } from '@/store';
import { useStoreSelector } from '@/store/hooks';
import { submitWrite } from '@/store/outbox/submit';
import { beginSession } from '@/store/sessionActions';

import { createAthlete, openApp, openPart, uniqueWord } from './support/app';

const readsFinished = () => Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));

/** An ordinary action makes the store tell its subscribers of the batched ones, and `act` waits for their renders. */
const drawEverything = () => act(async () => void store.dispatch(reachabilityChanged(true)));

function Athlete({ id, onDraw = undefined }) {
  const { currentData, error } = useRead(athleteRead, id);
  useRead(ownProfileRead);
  useStoreSelector(({ session }) => session.user);
  onDraw?.(currentData?.displayName);
  return <Text>{`Profile: ${currentData?.displayName ?? error?.code}`}</Text>;
}

function Found({ q }) {
  return <Text>{`Found: ${usePagedRead(searchRead, { q }).currentData?.pages[0].items.length}`}</Text>;
}

test('a read starts from the device’s copy, and a refetch redraws only if something changed', async () => {
  const [rita, bia] = await Promise.all([createAthlete(), createAthlete({ displayName: 'Bia Lopes' })]);
  await openPart(rita, <Athlete id={bia.id} />);
  await screen.findByText('Profile: Bia Lopes');
  screen.unmount();
  store.dispatch(baseApi.util.resetApiState());

  const onDraw = jest.fn();
  render(
    <Provider store={store}>
      <Athlete id={bia.id} onDraw={onDraw} />
    </Provider>,
  );
  expect(onDraw).toHaveBeenNthCalledWith(1, 'Bia Lopes');
  await readsFinished();
  await bia.api.patch('/me', { displayName: 'Bia Reis' });
  store.dispatch(invalidate(['All']));
  await readsFinished();
  await screen.findByText('Profile: Bia Reis');

  await drawEverything();
  onDraw.mockClear();
  store.dispatch(invalidate(['All']));
  const refetches = readsFinished();
  await drawEverything();
  expect(await refetches).toHaveLength(2);
  await drawEverything();
  expect(onDraw).not.toHaveBeenCalled();
});

test('a queued block takes its person out of what was read, and an unblock brings them back', async () => {
  const q = uniqueWord();
  const [rita, bia] = await Promise.all([createAthlete(), createAthlete({ displayName: `Bia ${q}` })]);
  await openPart(rita, [<Athlete key="profile" id={bia.id} />, <Found key="search" q={q} />]);
  await Promise.all([screen.findByText('Found: 1'), screen.findByText(`Profile: Bia ${q}`)]);

  const person = { id: bia.id, displayName: 'Bia', createdAt: new Date().toISOString() };
  store.dispatch(reachabilityChanged(false));
  expect(await store.dispatch(submitWrite(blockPerson, person))).toEqual({ state: 'waiting' });
  await Promise.all([screen.findByText('Found: 0'), screen.findByText('Profile: not_found')]);

  store.dispatch(reachabilityChanged(true));
  await store.dispatch(submitWrite(unblockPerson, person));
  await Promise.all([screen.findByText('Found: 1'), screen.findByText(`Profile: Bia ${q}`)]);
});

test('signing in applies the account’s language, unless another was picked first, which is then saved', async () => {
  const [rita, bia] = await Promise.all([createAthlete({ language: 'de' }), createAthlete({ language: 'fr' })]);
  await openApp(rita);
  expect(currentLanguage()).toBe('de');

  await openApp();
  await chooseLanguage('en');
  await store.dispatch(beginSession({ token: bia.token, accountId: bia.id, user: bia.user }));
  await waitFor(async () => expect((await bia.api.get('/me')).data.language).toBe('en'));
  expect(currentLanguage()).toBe('en');
});

test('a profile that was blocked over 20 blocks ago offers Unblock', async () => {
  const [rita, bia] = await Promise.all([createAthlete(), createAthlete()]);
  await rita.api.put(`/blocks/${bia.id}`, {});
  await Promise.all(Array.from({ length: 45 }, () => rita.api.put(`/blocks/${uniqueWord()}`, {})));
  await openApp(rita, 'Athlete', { id: bia.id });
  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeTruthy();
});
