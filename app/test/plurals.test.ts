import { chooseLanguage, i18n } from '@/i18n';
import ar from '@/generated/locales/ar.json';
import ru from '@/generated/locales/ru.json';

// The test setup removes Intl.PluralRules, as on phones.
test.each([
  ['ru', ru, { 1: 'one', 3: 'few', 14: 'many', 21: 'one', 22: 'few' }],
  ['ar', ar, { 0: 'zero', 1: 'one', 2: 'two', 7: 'few', 25: 'many', 100: 'other' }],
])('%s picks the right plural', async (language, texts, forms) => {
  await chooseLanguage(language);
  for (const [count, form] of Object.entries(forms)) {
    expect(i18n.t('profile.age', { count: Number(count) })).toBe(
      texts.profile[`age_${form}`].replace('{{count}}', count),
    );
  }
});
