import type { AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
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
  const [owned, setOwned] = useState<AcademySummary[]>([]);

  async function deleteNow(): Promise<Failure | null> {
    const refusal = await dispatch(deleteEverywhere());
    if (!refusal) forgetStartAddress();
    return refusal;
  }

  async function deleteIfConfirmed(body: string): Promise<Failure | null> {
    const isConfirmed = await confirm({ title: t('settings.deleteTitle'), body, action: t('settings.deleteAccount') });
    return isConfirmed ? deleteNow() : null;
  }

  async function ask(): Promise<Failure | null> {
    if (!hasProfile) return deleteIfConfirmed(t('onboarding.deleteBody'));

    // A stored copy of the list could leave out an academy that would be lost.
    const { data, error } = await send(dispatch, route('GET /me/academies'));
    if (error) return isUnreachable(error) ? NEEDS_CONNECTION : error;
    setOwned(data.items);
    return data.items.length === 0 ? deleteIfConfirmed(t('settings.deleteBody')) : null;
  }

  const attempt = (step: () => Promise<Failure | null>) => async () => {
    setOwned([]);
    setFailure(null);
    setIsBusy(true);
    setFailure(await step());
    setIsBusy(false);
  };

  /** An owner is asked by `OwnedAcademiesSheet`, which takes these. */
  const ownerQuestion = owned.length > 0 && {
    academies: owned,
    onDelete: attempt(deleteNow),
    onClose: () => setOwned([]),
  };
  return { start: attempt(ask), ownerQuestion, isBusy, failure };
}
