import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { baseApi } from '@/api/baseApi';
import { probe } from '@/api/client';
import { FONT_FILES } from '@/constants/fontFiles';
import { restoreLanguage } from '@/i18n';
import { useStoreDispatch } from '@/store/hooks';
import { restoreSession } from '@/store/sessionActions';
import { loadDrafts } from '@/utils/drafts';

/** Restores what the device remembers and follows its state. True once there is something to show. */
export function useStartup(): boolean {
  const dispatch = useStoreDispatch();
  const [isRestored, setIsRestored] = useState(false);
  const [hasFonts, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), loadDrafts()])
      .then(() => dispatch(restoreSession()))
      .finally(() => setIsRestored(true));

    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(baseApi.internalActions.onFocus());
    });
    const check = () => void probe(dispatch);
    const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
    for (const name of browserEvents) window.addEventListener(name, check);
    return () => {
      foreground.remove();
      for (const name of browserEvents) window.removeEventListener(name, check);
    };
  }, [dispatch]);

  // A browser swaps fonts in as they arrive; on phones they load at once from the bundle.
  return isRestored && (Platform.OS === 'web' || hasFonts || fontError !== null);
}
