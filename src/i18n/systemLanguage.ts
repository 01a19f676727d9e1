import { LANGUAGES, type Language } from '@/catalog/types';

/** Returns the first supported language among the user's preferred BCP 47 tags, or English. */
export function resolveSystemLanguage(languageTags: readonly string[]): Language {
  const [language = 'en'] = languageTags.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.split('-')[0]),
  );
  return language;
}
