import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useBirdList } from '@/hooks/useBirdLists';
import { useLayout } from '@/hooks/useLayout';
import { useProgress } from '@/hooks/useProgress';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { estimateMinutes, planDailyPractice, type PracticePlan } from '@/practice/practicePlan';
import { countMasteryLevels } from '@/practice/schedule';
import { spacing } from '@/theme';
import { ThumbnailRow } from '../bird/ThumbnailRow';
import { HeroCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListPicker } from '../lists/ListPicker';
import { StartSessionButton } from '../quiz/StartSessionButton';
import { Row, RowContent } from '../Row';
import { MasteryRing } from '../statistics/MasteryRing';
import { Text } from '../Text';

export function PracticeCard() {
  const { t } = useTranslation();
  const { birdsById } = useCatalog();
  const { isLargeText, isNarrow } = useLayout();
  const { todayStart } = useToday();
  const [listId, setListId] = useSetting('practiceListId');
  const { list, birds } = useBirdList(listId);
  const stats = useProgress('stats');
  const schedule = useProgress('schedule');

  const plan = useMemo(
    () => planDailyPractice(birds, { schedule, stats }, todayStart),
    [birds, schedule, stats, todayStart],
  );
  const counts = countMasteryLevels(birds, schedule);
  const masteredText = t('mastery.summary', { count: counts.mastered, total: birds.length });
  const plannedBirds = resolveBirdIds([...plan.newBirdIds, ...plan.reviewBirdIds], birdsById);
  const isNothingDue = !plannedBirds.some((bird) => bird.id in schedule) && counts.new < birds.length;

  return (
    <HeroCard>
      <Row>
        <MasteryRing masteredCount={counts.mastered} birdCount={birds.length} />
        <RowContent>
          <Text role="heading" variant="title">
            {t('practice.title')}
          </Text>
          <Text color="textSecondary">{list ? `${list.name} · ${masteredText}` : masteredText}</Text>
          <Text color="textSecondary">{isNothingDue ? t('practice.nothingDue') : describePlan(plan, t)}</Text>
        </RowContent>
        <View style={styles.listButton}>
          <ListPicker
            listId={list?.id ?? null}
            onChange={setListId}
            renderTrigger={(openPicker) => (
              <IconButton
                label={t('practice.chooseList')}
                icon="sliders-h"
                color="textSecondary"
                onPress={openPicker}
              />
            )}
          />
        </View>
      </Row>
      {plannedBirds.length > 0 && (
        <Row>
          {!isLargeText && !isNarrow && <ThumbnailRow birds={plannedBirds} />}
          <RowContent>
            <StartSessionButton
              label={
                isNothingDue
                  ? t('practice.learnMore', { count: plan.newBirdIds.length })
                  : t('practice.start', { minutes: estimateMinutes(plan) })
              }
              request={{ mode: 'practice', plan }}
            />
          </RowContent>
        </Row>
      )}
    </HeroCard>
  );
}

function describePlan({ reviewBirdIds, newBirdIds }: PracticePlan, t: TFunction): string {
  const parts = [];
  if (reviewBirdIds.length > 0) parts.push(t('practice.reviewCount', { count: reviewBirdIds.length }));
  if (newBirdIds.length > 0) parts.push(t('practice.newCount', { count: newBirdIds.length }));
  return parts.length > 0 ? parts.join(', ') : t('lists.nonePlayable');
}

const styles = StyleSheet.create({
  listButton: { alignSelf: 'flex-start', margin: -spacing.md },
});
