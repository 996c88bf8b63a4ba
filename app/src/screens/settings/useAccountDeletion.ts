import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { send } from '@/api/client';
import { isUnreachable, NEEDS_CONNECTION, type Failure } from '@/api/failure';
import { route } from '@/api/route';
import { confirm } from '@/components/ConfirmDialog';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { forgetStartAddress } from '@/utils/startAddress';
import { deleteEverywhere } from '@/store/sessionActions';

/** Asks, then deletes the account and clears the device. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const hasProfile = useStoreSelector(({ session }) => session.user !== null);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function deleteIfConfirmed(body: string): Promise<Failure | null> {
    const isConfirmed = await confirm({ title: t('settings.deleteTitle'), body, action: t('settings.deleteAccount') });
    if (!isConfirmed) return null;
    const refusal = await dispatch(deleteEverywhere());
    if (!refusal) forgetStartAddress();
    return refusal;
  }

  async function askAndDelete(): Promise<Failure | null> {
    if (!hasProfile) return deleteIfConfirmed(t('onboarding.deleteBody'));

    // A stored copy of the list could leave out an academy that would be lost.
    const { data, error } = await send(dispatch, route('GET /me/academies'));
    if (error) return isUnreachable(error) ? NEEDS_CONNECTION : error;

    const names = data.items.map(({ name }) => `\n• ${name}`).join('');
    const losses = [t('settings.deleteBody'), names && t('settings.deleteAcademies', { names })];
    return deleteIfConfirmed(losses.filter(Boolean).join('\n\n'));
  }

  async function start(): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    setFailure(await askAndDelete());
    setIsBusy(false);
  }

  return { start, isBusy, failure };
}
