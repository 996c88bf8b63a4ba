import type { Language } from '@jiu-jitsu/domain/languages';

// A browser downloads only the language in use, and before sign-in only what that page says.
const signInTexts = require.context('../generated/signInLocales', false, /\.json$/, 'lazy');
const allTexts = require.context('../generated/locales', false, /\.json$/, 'lazy');

export async function loadTranslations(language: Language, needsAll: boolean): Promise<object> {
  return (await (needsAll ? allTexts : signInTexts)<Promise<{ default: object }>>(`./${language}.json`)).default;
}
