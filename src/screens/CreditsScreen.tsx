import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { BirdCredits } from '@/components/settings/BirdCredits';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { spacing } from '@/theme';

const TOPICS = ['texts', 'fonts', 'media'] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  return (
    <Screen title={t('credits.title')} layout="custom">
      <List
        variant="cards"
        data={birds}
        keyExtractor={(bird) => bird.id}
        renderItem={({ item }) => <BirdCredits bird={item} />}
        ListHeaderComponent={
          // tabIndex lets a hardware keyboard reach and scroll content that has no control.
          <View tabIndex={0} style={styles.header}>
            {TOPICS.map((topic) => (
              <Section key={topic} title={t(`credits.${topic}.title`)}>
                <Text color="textSecondary">{t(`credits.${topic}.text`)}</Text>
              </Section>
            ))}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.screen, paddingBottom: spacing.sm } });
