import type { Language } from '@jiu-jitsu/domain/languages';

// A browser downloads only the language in use.
const DOWNLOADS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('@/generated/locales/en.json'),
  'pt-BR': () => import('@/generated/locales/pt-BR.json'),
  es: () => import('@/generated/locales/es.json'),
  fr: () => import('@/generated/locales/fr.json'),
  de: () => import('@/generated/locales/de.json'),
  it: () => import('@/generated/locales/it.json'),
  ru: () => import('@/generated/locales/ru.json'),
  ja: () => import('@/generated/locales/ja.json'),
  ko: () => import('@/generated/locales/ko.json'),
  'zh-Hans': () => import('@/generated/locales/zh-Hans.json'),
  ar: () => import('@/generated/locales/ar.json'),
};

export async function loadTranslations(language: Language): Promise<object> {
  return (await DOWNLOADS[language]()).default;
}
