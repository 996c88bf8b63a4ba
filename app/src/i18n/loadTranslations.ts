// Phones have no Intl.PluralRules, and without it i18next picks wrong plurals in silence.
import 'intl-pluralrules';

import type { Language } from '@jiu-jitsu/domain/languages';

import ar from '@/generated/locales/ar.json';
import de from '@/generated/locales/de.json';
import en from '@/generated/locales/en.json';
import es from '@/generated/locales/es.json';
import fr from '@/generated/locales/fr.json';
import it from '@/generated/locales/it.json';
import ja from '@/generated/locales/ja.json';
import ko from '@/generated/locales/ko.json';
import ptBR from '@/generated/locales/pt-BR.json';
import ru from '@/generated/locales/ru.json';
import zhHans from '@/generated/locales/zh-Hans.json';

const TRANSLATIONS: Record<Language, object> = { en, 'pt-BR': ptBR, es, fr, de, it, ru, ja, ko, 'zh-Hans': zhHans, ar };

export async function loadTranslations(language: Language, _needsAll: boolean): Promise<object> {
  return TRANSLATIONS[language];
}
