import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ConfirmDialog';
import { goBack } from '@/navigation/navigationRef';

/** Asks before a form with unsaved input is left. The function that it gives leaves without asking. */
export function useLeaveGuard(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = { title: t('common.discardTitle'), body: t('common.discardBody'), action: t('common.discard') };
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    isSaved.current = true;
    navigate();
  };
}
