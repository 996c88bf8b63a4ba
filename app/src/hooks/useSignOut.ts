import { useTranslation } from 'react-i18next';

import { confirm, confirmDiscard } from '@/components/ConfirmDialog';
import { hideToast } from '@/components/Toasts';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectUnsent } from '@/store/outbox/slice';
import { signOut } from '@/store/sessionActions';
import { forgetStartAddress } from '@/utils/startAddress';

import { hasUnsavedForm } from './useFormActivity';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const count = useStoreSelector((state) => selectUnsent(state).length);

  return async () => {
    const question = { title: t('nav.signOutTitle'), body: t('nav.signOutBody', { count }), action: t('nav.signOut') };
    const isConfirmed = count > 0 ? await confirm(question) : !hasUnsavedForm() || (await confirmDiscard());
    if (!isConfirmed) return;
    hideToast();
    forgetStartAddress();
    await dispatch(signOut());
  };
}
