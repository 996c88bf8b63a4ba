import type { Language } from '@jiu-jitsu/domain/languages';

// A browser downloads only the language in use.
const DOWNLOADS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./locales/en.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  it: () => import('./locales/it.json'),
  ru: () => import('./locales/ru.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  ar: () => import('./locales/ar.json'),
};

export async function loadTranslations(language: Language): Promise<object> {
  return (await DOWNLOADS[language]()).default;
}
