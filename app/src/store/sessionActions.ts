import type { SignedIn } from '@jiu-jitsu/domain/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { endToken } from '@/api/auth';
import { baseApi } from '@/api/baseApi';
import { currentToken, send, setToken } from '@/api/client';
import { isTemporary } from '@/api/failure';
import { forgetReplies, loadReadCache } from '@/api/readCache';
import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { forgetDrafts } from '@/utils/drafts';
import { secureStorage } from '@/utils/secureStorage';

import type { Thunk } from '.';
import { flushOutbox } from './outbox/flush';
import { outboxLoaded } from './outbox/slice';
import { loadWrites, removeWrites } from './outbox/storage';
import { deletionDoubted, sessionChanged, type Session } from './session';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'token';
const UNENDED_TOKEN_KEY = 'token-to-end';

export function storeSession(session: Session): Promise<void> {
  return session.accountId
    ? AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : AsyncStorage.removeItem(SESSION_KEY);
}

export const hasStoredSession = async () => (await AsyncStorage.getItem(SESSION_KEY)) !== null;

const resume =
  (token: string, session: Session & { accountId: string }): Thunk =>
  async (dispatch) => {
    const writes = await loadWrites(session.accountId);
    setToken(token);
    dispatch(outboxLoaded(writes));
    dispatch(sessionChanged(session));
    void dispatch(flushOutbox());
    void dispatch(checkDeletion());
  };

export const restoreSession = (): Thunk => async (dispatch) => {
  const [token, stored] = await Promise.all([
    secureStorage.get(TOKEN_KEY),
    AsyncStorage.getItem(SESSION_KEY),
    // Without its offline copies the app still works.
    loadReadCache().catch(() => {}),
  ]);
  const session = stored ? (JSON.parse(stored) as Session) : null;
  if (token && session?.accountId) await dispatch(resume(token, { ...session, accountId: session.accountId }));
  void dispatch(finishSignOut());
};

export const beginSession =
  ({ token, accountId, user }: SignedIn): Thunk =>
  async (dispatch) => {
    await Promise.all([secureStorage.set(TOKEN_KEY, token), forgetReplies()]);
    await dispatch(resume(token, { accountId, user }));
  };

/** Forgets the token and all that was read with it. The stored queue stays, for the account's next sign-in. */
const leaveSession = (): Thunk => async (dispatch) => {
  setToken(null);
  dispatch(sessionChanged({ accountId: null, user: null }));
  dispatch(outboxLoaded([]));
  dispatch(baseApi.util.resetApiState());
  await Promise.all([secureStorage.remove(TOKEN_KEY), forgetReplies()]);
};

/** Leaves nothing of the account on the device. */
export const clearDevice = (): Thunk => async (dispatch, getState) => {
  const { accountId } = getState().session;
  await Promise.all([dispatch(leaveSession()), forgetDrafts()]);
  if (accountId) await removeWrites(await loadWrites(accountId));
};

export const leaveDeletedAccount = (): Thunk => async (dispatch) => {
  await dispatch(clearDevice());
  showToast({ text: i18n.t('settings.deleted'), tone: 'success' });
};

/** For a token that no longer works. The queue waits for the next sign-in, unless the account went with the token. */
export const endLostSession = (): Thunk => async (dispatch, getState) => {
  const { accountId, mayBeDeleted } = getState().session;
  if (!accountId) return;
  if (mayBeDeleted) return dispatch(leaveDeletedAccount());
  await dispatch(leaveSession());
  showToast({ text: i18n.t('errors.signed_out') });
};

/** Finds out what became of a deletion whose reply was lost. If it went through, this request meets the dead token. */
export const checkDeletion = (): Thunk => async (dispatch, getState) => {
  if (!getState().session.mayBeDeleted) return;
  const { error } = await send(dispatch, { url: '/me' });
  if (!error || !isTemporary(error)) dispatch(deletionDoubted(false));
};

export const signOut = (): Thunk => async (dispatch) => {
  const token = currentToken();
  if (token) await secureStorage.set(UNENDED_TOKEN_KEY, token);
  await dispatch(clearDevice());
  await dispatch(finishSignOut());
};

/** Ends the token on the server. After a sign-out made offline, that waits for a connection. */
export const finishSignOut = (): Thunk => async (dispatch) => {
  const token = await secureStorage.get(UNENDED_TOKEN_KEY);
  if (!token) return;
  const { error } = await dispatch(endToken(token));
  if (!error || error.status === 401) await secureStorage.remove(UNENDED_TOKEN_KEY);
};
