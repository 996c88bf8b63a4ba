import { closestLanguage, type Language } from '@jiu-jitsu/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance, type ParseKeys } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

import { backoffMs, sleep } from '@/utils/timing';

import { loadTranslations } from './loadTranslations';
import type en from '@/generated/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

const STORAGE_KEY = 'language';

export const i18n = createInstance().use(initReactI18next);
// React renders text as text, so escaping here would show the escapes.
void i18n.init({ resources: {}, fallbackLng: false, load: 'currentOnly', interpolation: { escapeValue: false } });

let shown: Language = 'en';
i18n.on('languageChanged', (language) => (shown = closestLanguage(language)));

export const currentLanguage = (): Language => shown;

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}

let needsAllTexts = false;
let wanted: Language | undefined;

async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const isAll = needsAllTexts;
  const texts = await loadTranslations(language, isAll).catch((error: unknown) => {
    if (wanted === language) wanted = currentLanguage();
    throw error;
  });
  // Sign-in can end while its own texts are still on their way.
  if (isAll !== needsAllTexts && wanted === language) return showLanguage(language);
  if (isAll === needsAllTexts) i18n.addResourceBundle(language, 'translation', texts);
  if (wanted === language) await i18n.changeLanguage(language);
}

/** From now on a language comes with all its texts, and not only with those of the sign-in page. */
export async function loadAllTexts(): Promise<void> {
  needsAllTexts = true;
  if (wanted) await showLanguage(wanted);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Shows the language last chosen, or else the device's. If that does not download, English stands in for this visit. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const language = closestLanguage(chosen ?? Intl.DateTimeFormat().resolvedOptions().locale);
  for (let attempt = 0; ; attempt++) {
    try {
      return await showLanguage(language).catch(() => showLanguage('en'));
    } catch {
      // There are no words to show anything with, an error included.
      await sleep(backoffMs(attempt));
    }
  }
}
