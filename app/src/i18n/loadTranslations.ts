import type { Language } from '@jiu-jitsu/domain/languages';

import { en } from './locales/en';

export async function loadTranslations(_language: Language): Promise<object> {
  return en;
}
