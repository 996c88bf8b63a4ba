import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import fc from 'fast-check';

import { client } from '@/api/client';
import { cachedReply, cacheReply } from '@/api/readCache';
import { deleteSession, editSession, logSession } from '@/api/training';
import { createStore } from '@/store';
import { submitWrite } from '@/store/outbox/submit';
import { beginSession, restoreSession } from '@/store/sessionActions';
import { sleep } from '@/utils/timing';

import releasedQueue from './fixtures/queue-0.1.0.json';
import { createAthlete, uniqueWord } from './support/app';

jest.mock('@/utils/timing', () => ({ ...jest.requireActual('@/utils/timing'), backoffMs: () => 5 }));

const http = axios.getAdapter('http');
const forever = new Promise(() => {});
const entry = (id, notes, durationMin = 60) => ({ id, date: '2024-03-04', durationMin, type: 'class', notes });
const notesOnServer = async ({ api }) => (await api.get('/training-sessions')).data.items.map((s) => s.notes).sort();

/** The app's store behind a network whose next writes meet `faults`, one each. */
async function phoneOf(athlete, faults = []) {
  const phone = {
    store: createStore(),
    isCut: false,
    onNextRequest: null,
    write: (write, input) => phone.store.dispatch(submitWrite(write, input)),
    signIn: ({ token, id, user }) => phone.store.dispatch(beginSession({ token, accountId: id, user })),
    async restart() {
      // The closed app's probe never returns, so it stays offline and sends no more.
      await new Promise((resolve) => (phone.onNextRequest = resolve));
      phone.onNextRequest = null;
      phone.store = createStore();
      await phone.store.dispatch(restoreSession());
    },
    async drained() {
      phone.isCut = false;
      while (phone.store.getState().outbox.some(({ state }) => state !== 'refused')) await sleep(10);
      return phone.store.getState().outbox;
    },
  };
  client.defaults.adapter = async (config) => {
    if (phone.onNextRequest) return (phone.onNextRequest(), forever);
    const fault = phone.isCut ? 'before' : config.method !== 'get' && faults.shift();
    if (fault === 'before') throw new Error('No signal');
    if (fault === 'portal') return { status: 200, data: '<html>', headers: {}, config };
    const response = await http(config);
    if (fault === 'after') throw new Error('The reply was lost');
    return response;
  };
  await phone.signIn(athlete);
  return phone;
}

test('wherever the connection is cut, every write arrives once and in order', async () => {
  const rita = await createAthlete();
  const faults = fc.array(fc.constantFrom('before', 'after', 'portal', null), { minLength: 4, maxLength: 12 });
  const steps = fc.array(fc.constantFrom('log', 'edit', 'delete', 'cut', 'mend'), { minLength: 6, maxLength: 12 });
  const expected = new Map();
  await fc.assert(
    fc.asyncProperty(faults, steps, async (someFaults, someSteps) => {
      const phone = await phoneOf(rita, [...someFaults]);
      for (const step of someSteps) {
        const [id, notes] = [step === 'log' ? uniqueWord() : [...expected.keys()].at(-1), uniqueWord()];
        if (step === 'cut' || step === 'mend') phone.isCut = step === 'cut';
        else if (id) {
          const write = { log: logSession, edit: editSession, delete: deleteSession }[step];
          expect((await phone.write(write, entry(id, notes))).state).not.toBe('refused');
          if (step === 'delete') expected.delete(id);
          else expected.set(id, notes);
        }
      }
      expect(await phone.drained()).toEqual([]);
      expect(await notesOnServer(rita)).toEqual([...expected.values()].sort());
    }),
    { seed: 7, numRuns: 8, endOnFailure: true },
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
  await phone.write(deleteSession, { id: old });
  await phone.restart();
  expect(phone.store.getState().outbox).toHaveLength(3);
  expect(await phone.drained()).toEqual([]);
  expect(await notesOnServer(rita)).toEqual(['Edited']);
});

test('a queue stored by release 0.1.0 outlives a dead token, and is sent at the next sign-in', async () => {
  const rita = await createAthlete();
  for (const [key, write] of Object.entries(releasedQueue)) {
    await AsyncStorage.setItem(key.replace('ACCOUNT', rita.id), JSON.stringify({ ...write, accountId: rita.id }));
  }
  const phone = await phoneOf({ ...rita, token: 'expired' });
  while (phone.store.getState().session.accountId) await sleep(10);
  await phone.signIn(rita);
  expect(await phone.drained()).toEqual([]);
  expect(await notesOnServer(rita)).toEqual(['Guard retention']);
});

test('the cache drops its oldest replies at its cap', () => {
  for (let at = 0; at < 13; at++) cacheReply(`/${at}`, 'x'.repeat(99_000));
  expect([cachedReply('/0'), cachedReply<string>('/1')?.length]).toEqual([undefined, 99_000]);
});
