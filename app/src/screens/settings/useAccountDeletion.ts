import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnedAcademiesQuery } from '@/api/academies';
import { asFailure, type Failure } from '@/api/failure';
import { deleteAccount } from '@/api/safety';
import { confirm } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toasts';
import type { Thunk } from '@/store';
import { useStoreDispatch } from '@/store/hooks';
import { discardWrites } from '@/store/outbox/flush';
import { submitWrite } from '@/store/outbox/submit';
import { clearDevice } from '@/store/sessionActions';

const deleteEverywhere = (): Thunk<Promise<Failure | null>> => async (dispatch, getState) => {
  // Read first: a request that meets the dead token signs out, and that leaves the stored queue behind.
  const { outbox } = getState();
  const outcome = await dispatch(submitWrite(deleteAccount, undefined));
  if (outcome.state === 'refused') return outcome.failure;
  await dispatch(clearDevice());
  await dispatch(discardWrites(outbox));
  return null;
};

/** Asks, then deletes the account and clears the device. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const ownedAcademies = useOwnedAcademiesQuery();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function askAndDelete(): Promise<Failure | null> {
    const { data, error } = await ownedAcademies.refetch();
    // A stored copy of the list could leave out an academy that would be lost.
    if (!dispatch((_dispatch, getState) => getState().connection.isOnline))
      return { status: 0, code: 'needs_connection' };
    if (error) return asFailure(error) ?? null;

    const names = data?.items.map(({ name }) => `\n• ${name}`).join('');
    const body = [t('settings.deleteBody'), names && t('settings.deleteAcademies', { names })]
      .filter(Boolean)
      .join('\n\n');
    if (!(await confirm({ title: t('settings.deleteTitle'), body, action: t('settings.deleteAccount') }))) return null;
    const refusal = await dispatch(deleteEverywhere());
    if (!refusal) showToast({ text: t('settings.deleted'), tone: 'success' });
    return refusal;
  }

  async function start(): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    setFailure(await askAndDelete());
    setIsBusy(false);
  }

  return { start, isBusy, failure };
}
