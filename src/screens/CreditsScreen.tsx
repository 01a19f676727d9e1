import { StyleSheet, View } from 'react-native';
import { getLicenseUrl } from '@/catalog/licenseUrl';
import { ChipRow } from '@/components/ChipRow';
import { ExternalLink } from '@/components/ExternalLink';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { BirdCredits } from '@/components/settings/BirdCredits';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { spacing } from '@/theme';

const TOPICS = [
  { topic: 'texts', licenseUrl: getLicenseUrl('CC-BY-3.0') },
  { topic: 'fonts', licenseUrl: 'https://openfontlicense.org' },
  { topic: 'media', licenseUrl: null },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  return (
    <Screen title={t('credits.title')} layout="custom">
      <List
        variant="cards"
        data={birds}
        initialNumToRender={2}
        keyExtractor={(bird) => bird.id}
        renderItem={({ item }) => <BirdCredits bird={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {TOPICS.map(({ topic, licenseUrl }) => (
              <Section key={topic} title={t(`credits.${topic}.title`)}>
                <Text color="textSecondary">{t(`credits.${topic}.text`)}</Text>
                {licenseUrl && (
                  <ChipRow>
                    <ExternalLink label={t('credits.license')} url={licenseUrl} />
                  </ChipRow>
                )}
              </Section>
            ))}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.screen, paddingBottom: spacing.sm } });
