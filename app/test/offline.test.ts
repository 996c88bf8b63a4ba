import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import fc from 'fast-check';

import { sendMessage } from '@/api/chat';
import { client } from '@/api/client';
import { editOf } from '@/api/defineWrite';
import { markRead } from '@/api/notifications';
import { cachedReply, cacheReply } from '@/api/readCache';
import { deleteSession, editSession, logSession } from '@/api/training';
import { showToast } from '@/components/Toasts';
import { createStore } from '@/store';
import { abandonWrite } from '@/store/outbox/flush';
import { selectUnsent } from '@/store/outbox/slice';
import { submitWrite } from '@/store/outbox/submit';
import { beginSession, deleteEverywhere, restoreSession } from '@/store/sessionActions';
import { logError } from '@/utils/logError';
import { sleep } from '@/utils/timing';

import firstQueue from './fixtures/queue-0.1.0.json';
import secondQueue from './fixtures/queue-0.2.0.json';
import { createAthlete, uniqueWord } from './support/app';

jest.mock('@/utils/timing', () => {
  const actual = jest.requireActual('@/utils/timing');
  return { backoffMs: () => 5, sleep: jest.fn((milliseconds) => actual.sleep(Math.min(milliseconds, 10))) };
});
jest.mock('@/utils/logError');
jest.mock('@/components/Toasts');

// A closed app does nothing more: its requests, and whatever waits for them, never go on.
const mockOpenApp = { stores: [] };
jest.mock('@/api/client', () => {
  const actual = jest.requireActual('@/api/client');
  const isOpen = (dispatch) =>
    mockOpenApp.stores.some((store) => store.getState() === dispatch((_dispatch, getState) => getState()));
  async function send(dispatch, ...request) {
    const whileOpen = (action) => isOpen(dispatch) && dispatch(action);
    const answer = isOpen(dispatch) && (await actual.send(whileOpen, ...request));
    return isOpen(dispatch) ? answer : new Promise(() => {});
  }
  return { ...actual, send, probe: (dispatch) => send(dispatch, { method: 'GET', url: '/health' }) };
});

const http = axios.getAdapter('http');
const noReply = (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
const entry = (id, notes, durationMin = 60) => ({ id, date: '2024-03-04', durationMin, type: 'class', notes });
const notesOnServer = async ({ api }) => (await api.get('/training-sessions')).data.items.map((s) => s.notes).sort();

const storedKeys = async ({ id }) => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));
async function until(isDone) {
  while (!(await isDone())) await sleep(10);
}

/** The app's store behind a network whose next writes meet `faults`, one each. */
async function phoneOf(athlete, faults = []) {
  const phone = {
    isCut: false,
    /** The notes of the write that the server always fails on. */
    poison: null,
    write: (write, input) => phone.store.dispatch(submitWrite(write, input)),
    signIn: ({ token, id, user }) => phone.store.dispatch(beginSession({ token, accountId: id, user })),
    outbox: () => phone.store.getState().outbox,
    async restart() {
      open();
      await phone.store.dispatch(restoreSession());
    },
    async openTab() {
      const tab = createStore();
      mockOpenApp.stores.push(tab);
      await tab.dispatch(restoreSession());
      return tab;
    },
    async drained() {
      phone.isCut = false;
      await until(() => phone.outbox().every(({ state }) => state === 'refused'));
      return phone.outbox();
    },
  };

  async function carry(config) {
    const fault = phone.isCut ? 'before' : config.method !== 'get' && faults.shift();
    if (fault === 'before') throw noReply(config);
    if (fault === 'bug') throw new TypeError('A fault in the app');
    if (fault === 'busy')
      return { status: 429, data: { error: { code: 'too_many_requests' } }, headers: { 'retry-after': '7' }, config };
    if (fault === 'portal') return { status: 200, data: '<html>', headers: {}, config };
    if (fault === 'error' || (phone.poison && config.data?.includes(phone.poison)))
      return { status: 500, data: { error: { code: 'server_error' } }, headers: {}, config };
    const response = await http(config);
    if (fault === 'after') throw noReply(config);
    return response;
  }

  function open() {
    phone.store = createStore();
    mockOpenApp.stores = [phone.store];
  }

  client.defaults.adapter = carry;
  open();
  await phone.signIn(athlete);
  return phone;
}

test('wherever the connection is cut or the app is closed, every write arrives once and in order', async () => {
  const [rita, bia] = await Promise.all([createAthlete(), createAthlete()]);
  const terms = {
    place: { lat: 0, lng: 0, label: 'Mats' },
    price: 0,
    currency: 'BRL',
  };
  const faults = fc.array(fc.constantFrom('before', 'after', 'portal', 'error', null), { minLength: 4, maxLength: 12 });
  const steps = fc.array(fc.constantFrom('log', 'edit', 'delete', 'say', 'say', 'cut', 'mend', 'restart'), {
    minLength: 8,
    maxLength: 16,
  });
  const sessions = new Map();
  let year = 2900;
  await fc.assert(
    fc.asyncProperty(faults, steps, async (someFaults, someSteps) => {
      const threadId = (
        await rita.api.post('/invites', {
          ...terms,
          startAt: `${year++}-01-01T10:00:00Z`,
          toId: bia.id,
          durationMin: 60,
          note: '',
        })
      ).data.id;
      const phone = await phoneOf(rita, [...someFaults]);
      const said = [];
      const write = async (...what) => expect((await phone.write(...what)).state).not.toBe('refused');
      for (const step of someSteps) {
        const [id, text] = [step === 'log' ? uniqueWord() : [...sessions.keys()].at(-1), uniqueWord()];
        if (step === 'cut' || step === 'mend') phone.isCut = step === 'cut';
        else if (step === 'restart') await phone.restart();
        else if (step === 'say') {
          await write(sendMessage, { threadId, id: text, body: text });
          said.unshift(text);
        } else if (id) {
          await write({ log: logSession, edit: editSession, delete: deleteSession }[step], entry(id, text));
          if (step === 'delete') sessions.delete(id);
          else sessions.set(id, text);
        }
      }
      expect(await phone.drained()).toEqual([]);
      expect(await notesOnServer(rita)).toEqual([...sessions.values()].sort());
      expect((await bia.api.get(`/threads/${threadId}/messages`)).data.items.map(({ body }) => body)).toEqual(said);
    }),
    { seed: 7, numRuns: 12, endOnFailure: true },
  );
});

test('a write that the server keeps failing on says why, and those behind it go once it is discarded', async () => {
  const rita = await createAthlete();
  const phone = await phoneOf(rita);
  const id = uniqueWord();
  phone.poison = 'Stuck';
  await phone.write(logSession, entry(uniqueWord(), 'Stuck'));
  await phone.write(logSession, entry(id, 'First'));
  await phone.write(editSession, entry(id, 'Second'));
  expect(phone.outbox().map(({ state, failure }) => [state, failure?.code])).toEqual([
    ['waiting', 'server_error'],
    ['waiting', undefined],
    ['waiting', undefined],
  ]);
  expect(await notesOnServer(rita)).toEqual([]);

  await phone.store.dispatch(abandonWrite(phone.outbox()[0]));
  expect(await phone.drained()).toEqual([]);
  expect(await notesOnServer(rita)).toEqual(['Second']);
});

test.each([
  ['went through', 'after'],
  ['never arrived', 'before'],
])('a deletion with no reply that %s is called done, and clears unsent writes, only if it was', async (_, fault) => {
  const rita = await createAthlete();
  const phone = await phoneOf(rita, [null, fault]);
  phone.isCut = true;
  await phone.write(logSession, entry(uniqueWord(), 'Private', 0));
  await phone.drained();
  expect(await phone.store.dispatch(deleteEverywhere())).toMatchObject({ code: 'needs_connection' });
  await phone.restart();
  showToast.mockClear();
  if (fault === 'before') await rita.api.post('/auth/sign-out', {});
  await phone.write(logSession, entry(uniqueWord(), 'Later'));
  await until(() => !phone.store.getState().session.accountId);
  await waitFor(async () => expect(await storedKeys(rita)).toHaveLength(fault === 'after' ? 0 : 2));
  await waitFor(() =>
    expect(showToast.mock.calls.map(([{ tone }]) => tone)).toEqual([fault === 'after' ? 'success' : undefined]),
  );
});

test('a refused write says why, keeps its text and holds up nothing', async () => {
  const rita = await createAthlete();
  const phone = await phoneOf(rita);
  phone.isCut = true;
  await phone.write(logSession, entry(uniqueWord(), 'A', 0));
  await phone.write(logSession, entry(uniqueWord(), 'B'));
  expect(await phone.drained()).toMatchObject([{ typedText: 'A', failure: { fields: { durationMin: {} } } }]);
  expect(await notesOnServer(rita)).toEqual(['B']);
});

test('a log, an edit and a deletion outlast a lost reply and a restart', async () => {
  const rita = await createAthlete();
  const [old, id] = [uniqueWord(), uniqueWord()];
  await rita.api.post('/training-sessions', entry(old, 'Old'));
  const phone = await phoneOf(rita, ['after']);
  await phone.write(logSession, entry(id, 'New'));
  phone.isCut = true;
  await phone.write(editSession, entry(id, 'Edited'));
  await phone.write(deleteSession, entry(old, 'Old'));
  await phone.restart();
  expect(phone.outbox()).toHaveLength(3);
  expect(await phone.drained()).toEqual([]);
  expect(await notesOnServer(rita)).toEqual(['Edited']);
});

test.each([
  ['0.1.0', firstQueue],
  ['0.2.0', secondQueue],
])('a queue stored by release %s outlives a dead token, and is sent at the next sign-in', async (_release, queue) => {
  const rita = await createAthlete();
  for (const [key, write] of Object.entries(JSON.parse(JSON.stringify(queue).replaceAll('ACCOUNT', rita.id)))) {
    await AsyncStorage.setItem(key, JSON.stringify(write));
  }
  const phone = await phoneOf({ ...rita, token: 'expired' });
  await until(() => !phone.store.getState().session.accountId);
  await phone.signIn(rita);
  expect(await phone.drained()).toEqual([]);
  expect(await notesOnServer(rita)).toEqual(['Guard retention']);
});

test('an edit sends only what was changed, so another device’s change stays', async () => {
  const rita = await createAthlete();
  const opened = entry(uniqueWord(), 'First');
  await rita.api.post('/training-sessions', opened);
  await rita.api.patch(`/training-sessions/${opened.id}`, { notes: 'From the other device' });
  const phone = await phoneOf(rita);
  expect(await phone.write(editSession, editOf(opened, { ...opened, durationMin: 90 }))).toMatchObject({
    reply: { durationMin: 90, notes: 'From the other device' },
  });
});

test('a refusal that comes after its form has closed waits under Unsent changes, and read marks never do', async () => {
  const phone = await phoneOf(await createAthlete());
  await phone.write(logSession, entry(uniqueWord(), 'Form open', 0));
  await phone.store.dispatch(submitWrite(logSession, entry(uniqueWord(), 'Form closed', 0), () => false));
  phone.isCut = true;
  await phone.write(markRead, { upTo: 1 });
  expect(phone.outbox()).toHaveLength(2);
  expect(selectUnsent(phone.store.getState())).toMatchObject([{ state: 'refused', typedText: 'Form closed' }]);
});

test('a fault in the app is logged and refuses the write, and is not taken for a lost connection', async () => {
  const phone = await phoneOf(await createAthlete(), ['bug']);
  expect(await phone.write(logSession, entry(uniqueWord(), 'A'))).toMatchObject({ failure: { code: 'app_error' } });
  expect(phone.store.getState().connection.isOnline).toBe(true);
  expect(logError).toHaveBeenLastCalledWith(expect.any(String), expect.any(TypeError));
});

test('a write waits as long as the server’s Retry-After says', async () => {
  const rita = await createAthlete();
  const phone = await phoneOf(rita, ['busy']);
  await phone.write(logSession, entry(uniqueWord(), 'A'));
  expect(await phone.drained()).toEqual([]);
  expect(sleep).toHaveBeenCalledWith(7000);
  expect(await notesOnServer(rita)).toEqual(['A']);
});

describe('on a full device', () => {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  const fillUp = (isFull) =>
    AsyncStorage.setItem.mockImplementation((...what) =>
      isFull() ? Promise.reject(new Error('The disk is full')) : setItem(...what),
    );
  afterEach(() => AsyncStorage.setItem.mockImplementation(setItem));

  test('offline copies make room for a write, and with no room at all it is refused and not sent', async () => {
    const rita = await createAthlete();
    const phone = await phoneOf(rita);
    cacheReply('/large', 'x');
    fillUp(() => cachedReply('/large') !== undefined);
    expect(await phone.write(logSession, entry(uniqueWord(), 'Fits'))).toMatchObject({ state: 'saved' });

    fillUp(() => true);
    const outcome = await phone.write(logSession, entry(uniqueWord(), 'No room'));
    expect(outcome).toMatchObject({ failure: { code: 'device_storage_full' } });
    expect(await phone.drained()).toEqual([]);
    expect(await notesOnServer(rita)).toEqual(['Fits']);
  });

  test('signing in still works, and says that it will not last', async () => {
    const rita = await createAthlete();
    fillUp(() => true);
    showToast.mockClear();
    const phone = await phoneOf(rita);
    expect(phone.store.getState().session.accountId).toBe(rita.id);
    await waitFor(() => expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ tone: 'warning' })));
    expect(logError).toHaveBeenLastCalledWith('The session could not be stored', expect.any(Error));
  });
});

test('two tabs share one queue: each write arrives once and in order, and one discarded in either never does', async () => {
  const rita = await createAthlete();
  const phone = await phoneOf(rita);
  const id = uniqueWord();
  phone.isCut = true;
  await phone.write(logSession, entry(uniqueWord(), 'Discarded'));
  const tab = await phone.openTab();
  await until(() => !tab.getState().connection.isOnline);
  await phone.write(logSession, entry(id, 'From the first tab'));
  await tab.dispatch(submitWrite(editSession, entry(id, 'From the second tab')));
  await phone.store.dispatch(abandonWrite(phone.outbox()[0]));

  expect(await phone.drained()).toEqual([]);
  await until(() => tab.getState().outbox.length === 0);
  expect(await notesOnServer(rita)).toEqual(['From the second tab']);
  await waitFor(async () => expect(await storedKeys(rita)).toEqual([]));
});

test('the cache drops its oldest replies at its cap', () => {
  for (let at = 0; at < 13; at++) cacheReply(`/${at}`, 'x'.repeat(99_000));
  expect([cachedReply('/0'), cachedReply<string>('/1')?.length]).toEqual([undefined, 99_000]);
});
