import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '@/catalog/types';
import { useSetting } from '@/hooks/useSetting';
import { createI18n } from '@/i18n/createI18n';
import { resolveSystemLanguage } from '@/i18n/systemLanguage';
import { createRequiredContext } from './createRequiredContext';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageContext');
export { useLanguage };

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [setting] = useSetting('language');
  const locales = useLocales();
  const language =
    setting === 'system' ? resolveSystemLanguage(locales.map((locale) => locale.languageTag)) : setting;
  // One instance per language changes bird names and interface text in the same render.
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
