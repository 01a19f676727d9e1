import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useConfusionPairs } from '@/hooks/useConfusionPairs';
import { useProgress } from '@/hooks/useProgress';
import { countMasteryLevels } from '@/practice/schedule';
import { spacing } from '@/theme';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { LinkRow } from '../LinkRow';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';
import { AccuracyChart } from './AccuracyChart';
import { MasteryRing } from './MasteryRing';

export const StatisticsSummary = memo(function StatisticsSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birds } = useCatalog();
  const counts = countMasteryLevels(birds, useProgress('schedule'));
  const pairCount = useConfusionPairs().length;
  const masteredText = t('mastery.summary', { count: counts.mastered, total: birds.length });

  return (
    <View style={styles.summary}>
      <Card>
        <Row>
          <MasteryRing masteredCount={counts.mastered} birdCount={birds.length} />
          <RowContent accessible>
            <Text variant="title">{masteredText}</Text>
            <Text>{`${t('mastery.learningCount', { count: counts.learning })} · ${t('practice.newCount', { count: counts.new })}`}</Text>
            <Text variant="caption" color="textSecondary">
              {t('mastery.explanation')}
            </Text>
          </RowContent>
        </Row>
      </Card>
      <AccuracyChart />
      <LinkRow
        title={t('confusions.title')}
        subtitle={t('confusions.pairCount', { count: pairCount })}
        decoration={<IconBadge icon="random" size={44} />}
        onPress={() => navigation.navigate('ConfusionPairs')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.screen, paddingBottom: spacing.xs },
});
