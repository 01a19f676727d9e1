// Hermes has no Intl.PluralRules; without it i18next silently gives French "0 oiseaux".
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/catalog/types';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The annotation makes a key that is missing from German or French a compile error. */
const TRANSLATIONS: Record<Language, typeof en> = { de, en, fr };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
