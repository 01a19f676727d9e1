import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { useCatalog } from '@/context/CatalogContext';
import { useBirdList } from '@/hooks/useBirdLists';
import { useLayout } from '@/hooks/useLayout';
import { useProgress } from '@/hooks/useProgress';
import { useSetting } from '@/hooks/useSetting';
import { useStartSession } from '@/hooks/useStartSession';
import { useToday } from '@/hooks/useToday';
import { estimateMinutes, planDailyPractice, type PracticePlan } from '@/practice/practicePlan';
import { countMasteryLevels } from '@/practice/schedule';
import { spacing } from '@/theme';
import { ThumbnailStack } from '../bird/ThumbnailStack';
import { Button } from '../Button';
import { HeroCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListPicker } from '../lists/ListPicker';
import { ProgressRing } from '../ProgressRing';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';

export function PracticeCard() {
  const { t } = useTranslation();
  const { birdsById } = useCatalog();
  const { isLargeText } = useLayout();
  const { todayStart } = useToday();
  const [listId, setListId] = useSetting('practiceListId');
  const { list, birds } = useBirdList(listId);
  const schedule = useProgress('schedule');
  const startSession = useStartSession();

  const plan = useMemo(() => planDailyPractice(birds, schedule, todayStart), [birds, schedule, todayStart]);
  const counts = countMasteryLevels(birds, schedule);
  const masteredText = t('mastery.summary', { count: counts.mastered, total: birds.length });
  const plannedBirds = resolveBirdIds([...plan.newBirdIds, ...plan.reviewBirdIds], birdsById);
  const isNothingDue = plan.reviewBirdIds.length === 0 && counts.new < birds.length;

  return (
    <HeroCard>
      <Row>
        {!isLargeText && (
          <ProgressRing size={68} fraction={counts.mastered / Math.max(1, birds.length)} label={masteredText}>
            <Text variant="title">{counts.mastered}</Text>
          </ProgressRing>
        )}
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
          {!isLargeText && <ThumbnailStack birds={plannedBirds} />}
          <RowContent>
            <Button
              label={
                isNothingDue
                  ? t('practice.learnMore', { count: plan.newBirdIds.length })
                  : t('practice.start', { minutes: estimateMinutes(plan) })
              }
              onPress={() => startSession({ mode: 'practice', plan })}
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
