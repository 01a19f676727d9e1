import Constants from 'expo-constants';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Columns } from '@/components/Columns';
import { IconBadge } from '@/components/IconBadge';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { EditionCard } from '@/components/settings/EditionCard';
import { VolumeControl } from '@/components/settings/VolumeControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useTranslation } from '@/context/LanguageContext';
import { useSetting } from '@/hooks/useSetting';
import type { ScreenProps } from '@/navigation/routes';
import { LANGUAGE_SETTINGS } from '@/storage/appSettings';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English', fr: 'Français' };
const ABOUT_PAGES = [
  { routeName: 'Credits', titleKey: 'credits.title', icon: 'award' },
  { routeName: 'Privacy', titleKey: 'privacy.title', icon: 'shield-alt' },
  { routeName: 'ErrorLog', titleKey: 'errorLog.title', icon: 'clipboard-list' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [galleryAutoplay, setGalleryAutoplay] = useSetting('galleryAutoplay');

  return (
    <Screen title={t('settings.title')} layout="wide">
      <Columns
        first={
          <>
            <EditionCard />
            <Section title={t('settings.language')}>
              <ChipRow>
                {LANGUAGE_SETTINGS.map((option) => (
                  <Chip
                    key={option}
                    label={option === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[option]}
                    isSelected={language === option}
                    onPress={() => setLanguage(option)}
                  />
                ))}
              </ChipRow>
            </Section>
          </>
        }
        second={
          <>
            <Section title={t('settings.sound')}>
              <SwitchRow
                label={t('settings.autoplay')}
                value={galleryAutoplay}
                onChange={setGalleryAutoplay}
              />
              <VolumeControl />
            </Section>
            <Section title={t('settings.about')}>
              {ABOUT_PAGES.map(({ routeName, titleKey, icon }) => (
                <LinkRow
                  key={routeName}
                  title={t(titleKey)}
                  decoration={<IconBadge icon={icon} size={40} />}
                  onPress={() => navigation.navigate(routeName)}
                />
              ))}
            </Section>
            <Text variant="caption" color="textSecondary" isCentered>
              {t('settings.version', { version: Constants.expoConfig?.version })}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
