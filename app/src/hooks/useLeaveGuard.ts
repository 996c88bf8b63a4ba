import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/components/ConfirmDialog';
import { goBack } from '@/navigation/navigationRef';

/** Asks before a form with unsaved input is left. The function that it gives leaves without asking. */
export function useLeaveGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    isSaved.current = true;
    navigate();
  };
}
