import { HeroCard } from '@/components/Card';
import { ChipRow } from '@/components/ChipRow';
import { ExternalLink } from '@/components/ExternalLink';
import { FeatureRow } from '@/components/FeatureRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTranslation } from '@/context/LanguageContext';

const TOPICS = [
  { key: 'device', icon: 'mobile-alt' },
  { key: 'wiki', icon: 'book-open' },
  { key: 'pack', icon: 'download' },
  { key: 'purchase', icon: 'shopping-bag' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <HeroCard>
        <Section title={t('privacy.headline')}>
          <Text>{t('privacy.summary')}</Text>
        </Section>
      </HeroCard>
      {TOPICS.map(({ key, icon }) => (
        <FeatureRow key={key} icon={icon} title={t(`privacy.${key}.title`)} text={t(`privacy.${key}.text`)} />
      ))}
      <ChipRow>
        <ExternalLink
          label={t('privacy.wikimediaPolicy')}
          url="https://foundation.wikimedia.org/wiki/Policy:Privacy_policy"
        />
      </ChipRow>
    </Screen>
  );
}
