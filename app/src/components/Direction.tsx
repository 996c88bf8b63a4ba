import { isRightToLeft } from '@jiu-jitsu/domain/languages';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLanguage } from '@/i18n';

const RightToLeftContext = createContext(false);

export const useIsRightToLeft = () => useContext(RightToLeftContext);

/** Lays its children out in the language's direction. A modal is a new root, and needs its own. */
export function Direction({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <RightToLeftContext value={direction === 'rtl'}>
      <View {...(Platform.OS === 'web' ? { dir: direction, style: { flex: 1 } } : { style: { flex: 1, direction } })}>
        {children}
      </View>
    </RightToLeftContext>
  );
}
