import type { Language } from '@jiu-jitsu/domain/languages';

import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import ptBR from './locales/pt-BR.json';
import ru from './locales/ru.json';
import zhHans from './locales/zh-Hans.json';

const TRANSLATIONS: Record<Language, object> = { en, 'pt-BR': ptBR, es, fr, de, it, ru, ja, ko, 'zh-Hans': zhHans, ar };

export async function loadTranslations(language: Language): Promise<object> {
  return TRANSLATIONS[language];
}
