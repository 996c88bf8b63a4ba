import type { Language } from '@jiu-jitsu/domain/languages';
import type { SignedIn } from '@jiu-jitsu/domain/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { changeProfile } from '@/api/athletes';
import { endToken } from '@/api/auth';
import { baseApi } from '@/api/baseApi';
import { currentToken, setToken } from '@/api/client';
import type { Failure } from '@/api/failure';
import { forgetReplies, loadReadCache } from '@/api/readCache';
import { deleteAccount } from '@/api/safety';
import { hideToast, showToast } from '@/components/Toasts';
import { PROFILE_SHAPE } from '@/generated/routes';
import { chooseLanguage, currentLanguage, i18n } from '@/i18n';
import { forgetDrafts } from '@/utils/drafts';
import { logError } from '@/utils/logError';
import { secureStorage } from '@/utils/secureStorage';

import type { Thunk } from '.';
import { flushOutbox } from './outbox/flush';
import { outboxLoaded } from './outbox/slice';
import { loadWrites, removeWrites, storeMakingRoom } from './outbox/storage';
import { submitWrite } from './outbox/submit';
import { sessionChanged, type Session } from './session';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'token';
const UNENDED_TOKEN_KEY = 'token-to-end';

/** If this fails the app goes on working, but the person has to sign in again at its next start, and is told so. */
export async function storeSession(session: Session): Promise<void> {
  try {
    await (session.accountId ? storeMakingRoom(SESSION_KEY, session) : AsyncStorage.removeItem(SESSION_KEY));
  } catch (error) {
    reportUnsavedSession(error);
  }
}

function reportUnsavedSession(error: unknown): void {
  logError('The session could not be stored', error);
  showToast({ text: i18n.t('outbox.sessionNotStored'), tone: 'warning' });
}

export const hasStoredSession = async () => (await AsyncStorage.getItem(SESSION_KEY)) !== null;

/** The language that Welcome opened in. Any other was picked there. */
let languageAtWelcome: Language | undefined;

const resume =
  (token: string, session: Session & { accountId: string }): Thunk =>
  async (dispatch) => {
    const writes = await loadWrites(session.accountId);
    setToken(token);
    dispatch(outboxLoaded(writes));
    dispatch(sessionChanged(session));
    void dispatch(flushOutbox());
  };

export const restoreSession = (): Thunk => async (dispatch) => {
  languageAtWelcome = currentLanguage();
  const [token, stored] = await Promise.all([
    secureStorage.get(TOKEN_KEY),
    AsyncStorage.getItem(SESSION_KEY),
    // Without its offline copies the app still works.
    loadReadCache().catch((error) => logError('The offline copies could not be read', error)),
  ]);
  const session = stored ? (JSON.parse(stored) as Session) : null;
  if (token && session?.accountId) await dispatch(resume(token, { ...session, accountId: session.accountId }));
  void dispatch(finishSignOut());
};

export const beginSession =
  ({ token, accountId, user }: SignedIn): Thunk =>
  async (dispatch) => {
    await forgetReplies();
    await secureStorage.set(TOKEN_KEY, token).catch(reportUnsavedSession);

    // The account's language is applied, unless another was just picked, which then becomes the account's.
    const language = currentLanguage();
    const differs = user !== null && user.language !== language;
    const wasPicked = language !== (languageAtWelcome ?? language);
    if (differs && !wasPicked) {
      await chooseLanguage(user.language).catch((error) => logError('The language could not be applied', error));
    }
    await dispatch(resume(token, { accountId, user, profileShape: PROFILE_SHAPE }));
    if (differs && wasPicked) void dispatch(submitWrite(changeProfile, { changes: { language } }));
  };

/** Forgets the token and all that was read with it. The stored queue stays, for the account's next sign-in. */
const leaveSession = (): Thunk => async (dispatch) => {
  setToken(null);
  hideToast();
  languageAtWelcome = currentLanguage();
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

const leaveDeletedAccount = (): Thunk => async (dispatch) => {
  await dispatch(clearDevice());
  showToast({ text: i18n.t('settings.deleted'), tone: 'success' });
};

/** For a token that no longer works. The queue waits for the next sign-in, unless the account went with the token. */
export const endLostSession =
  ({ values }: Failure): Thunk =>
  async (dispatch, getState) => {
    if (!getState().session.accountId) return;
    if (values?.cause === 'deleted') return dispatch(leaveDeletedAccount());
    await dispatch(leaveSession());
    showToast({ text: i18n.t('errors.signed_out') });
  };

/** Deletes the account and clears the device, or gives the reason. If the reply is lost, the next request tells. */
export const deleteEverywhere = (): Thunk<Promise<Failure | null>> => async (dispatch) => {
  const outcome = await dispatch(submitWrite(deleteAccount, undefined));
  if (outcome.state === 'refused') return outcome.failure;
  await dispatch(leaveDeletedAccount());
  return null;
};

export const signOut = (): Thunk => async (dispatch) => {
  const token = currentToken();
  // The copies go first, so that a full device has room to note the token.
  await forgetReplies();
  if (token) await secureStorage.set(UNENDED_TOKEN_KEY, token).catch(() => dispatch(endToken(token)));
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
