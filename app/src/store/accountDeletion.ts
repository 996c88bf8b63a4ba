import { isUnreachable, type Failure } from '@/api/failure';
import { deleteAccount } from '@/api/safety';

import type { Thunk } from '.';
import { submitWrite } from './outbox/submit';
import { deletionDoubted } from './session';
import { leaveDeletedAccount, storeSession } from './sessionActions';

/** Deletes the account and clears the device. Gives the reason if it was not deleted, or may not have been. */
export const deleteEverywhere = (): Thunk<Promise<Failure | null>> => async (dispatch, getState) => {
  dispatch(deletionDoubted(true));
  await storeSession(getState().session);
  const outcome = await dispatch(submitWrite(deleteAccount, undefined));
  if (outcome.state !== 'refused') {
    await dispatch(leaveDeletedAccount());
    return null;
  }
  if (!isUnreachable(outcome.failure)) dispatch(deletionDoubted(false));
  return outcome.failure;
};
