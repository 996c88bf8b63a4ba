import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnedAcademiesQuery } from '@/api/academies';
import { asFailure, type Failure } from '@/api/failure';
import { confirm } from '@/components/ConfirmDialog';
import { deleteEverywhere } from '@/store/accountDeletion';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';

/** Asks, then deletes the account and clears the device. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const hasProfile = useStoreSelector(({ session }) => session.user !== null);
  const ownedAcademies = useOwnedAcademiesQuery(undefined, { skip: !hasProfile });
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function deleteIfConfirmed(body: string): Promise<Failure | null> {
    const isConfirmed = await confirm({ title: t('settings.deleteTitle'), body, action: t('settings.deleteAccount') });
    return isConfirmed ? dispatch(deleteEverywhere()) : null;
  }

  async function askAndDelete(): Promise<Failure | null> {
    if (!hasProfile) return deleteIfConfirmed(t('onboarding.deleteBody'));

    const { data, error } = await ownedAcademies.refetch();
    // A stored copy of the list could leave out an academy that would be lost.
    if (!dispatch((_dispatch, getState) => getState().connection.isOnline))
      return { status: 0, code: 'needs_connection' };
    if (error) return asFailure(error) ?? null;

    const names = data?.items.map(({ name }) => `\n• ${name}`).join('');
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
