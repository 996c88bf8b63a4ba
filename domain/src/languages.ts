export const LANGUAGES = ['en', 'pt-BR', 'es', 'fr', 'de', 'it', 'ru', 'ja', 'ko', 'zh-Hans', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

const primarySubtag = (tag: string) =>
  tag
    .trim()
    .toLowerCase()
    .split(/[-_;,]/, 1)[0];
const BY_PRIMARY_SUBTAG = new Map(LANGUAGES.map((language) => [primarySubtag(language), language]));

/** The language to use for a locale tag, or for the first tag of an Accept-Language header. */
export function closestLanguage(tag: string | undefined): Language {
  return BY_PRIMARY_SUBTAG.get(primarySubtag(tag ?? '')) ?? 'en';
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
