import type { Language } from '@jiu-jitsu/domain/languages';

import en from './locales/en.json';

export async function loadTranslations(_language: Language): Promise<object> {
  return en;
}
