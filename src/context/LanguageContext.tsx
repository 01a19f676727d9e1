import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import type { Language } from '@/catalog/types';
import { useSetting } from '@/hooks/useSetting';
import { createI18n } from '@/i18n/createI18n';
import { resolveSystemLanguage } from '@/i18n/systemLanguage';
import { createRequiredContext } from './createRequiredContext';

const [LanguageContext, useTranslation] = createRequiredContext<{ language: Language; t: TFunction }>(
  'LanguageContext',
);
export { useTranslation };

export function useLanguage(): Language {
  return useTranslation().language;
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [setting] = useSetting('language');
  const locales = useLocales();
  const language =
    setting === 'system' ? resolveSystemLanguage(locales.map((locale) => locale.languageTag)) : setting;
  // One instance per language changes bird names and interface text in the same render.
  const translation = useMemo(() => ({ language, t: createI18n(language).t }), [language]);

  return <LanguageContext value={translation}>{children}</LanguageContext>;
}
