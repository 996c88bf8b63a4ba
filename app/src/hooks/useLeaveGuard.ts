import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/components/ConfirmDialog';
import { goBack } from '@/navigation/navigationRef';

import { useFormActivity, useReportActivity } from './useFormActivity';

/**
 * Asks before a form is left with unsaved input or a photo on its way. One that is being saved is left freely.
 * The function that it gives leaves without asking, and does nothing if the person has left already.
 */
export function useLeaveGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const isUploading = useFormActivity('uploading');
  const isSaving = useFormActivity('saving');
  const wouldLoseInput = (isDirty || isUploading) && !isSaving;
  useReportActivity('unsaved', wouldLoseInput);

  usePreventRemove(wouldLoseInput, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    isSaved.current = true;
    if (navigation.isFocused()) return navigate();
    // Another screen has been opened over the form, which closes when the person comes back to it.
    const stop = navigation.addListener('focus', () => {
      stop();
      navigate();
    });
  };
}
