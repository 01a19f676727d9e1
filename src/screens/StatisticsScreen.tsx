import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DeleteButton } from '@/components/DeleteButton';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StatisticsSummary } from '@/components/statistics/StatisticsSummary';
import { StatRow } from '@/components/statistics/StatRow';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useLayout } from '@/hooks/useLayout';
import { useProgress, useProgressDispatch } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { sortBirdsByRate } from '@/quiz/statistics';
import { spacing } from '@/theme';

const SORT_ORDERS = ['rate', 'name'] as const;

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  const { today } = useToday();
  const { isWide, isLargeText } = useLayout();
  const stats = useProgress('stats');
  const dispatch = useProgressDispatch();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('rate');
  const sortedBirds = useMemo(
    () => (sortOrder === 'rate' ? sortBirdsByRate(birds, stats) : birds),
    [birds, stats, sortOrder],
  );
  const hasSummaryPane = isWide && !isLargeText;

  if (Object.keys(stats).length === 0) {
    return (
      <Screen title={t('statistics.title')}>
        <EmptyState
          message={t('statistics.empty')}
          action={{ label: t('statistics.startQuiz'), onPress: () => navigation.navigate('QuizSetup') }}
        />
      </Screen>
    );
  }

  const resetButton = (
    <DeleteButton
      label={t('statistics.reset')}
      title={t('statistics.resetTitle')}
      message={t('statistics.resetMessage')}
      confirmLabel={t('statistics.resetConfirm')}
      onConfirm={() => dispatch({ type: 'resetProgress' })}
    />
  );
  return (
    <Screen title={t('statistics.title')} layout="custom" headerAction={resetButton}>
      <View style={styles.panes}>
        {hasSummaryPane && (
          <ScrollView style={styles.pane}>
            <StatisticsSummary />
          </ScrollView>
        )}
        <View style={styles.pane}>
          <List
            data={sortedBirds}
            initialNumToRender={4}
            keyExtractor={(bird) => bird.id}
            renderItem={({ item }) => <StatRow bird={item} stat={stats[item.id]} today={today} />}
            ListHeaderComponent={
              <>
                {!hasSummaryPane && <StatisticsSummary />}
                <View style={styles.sortOrders}>
                  <ChipRow>
                    {SORT_ORDERS.map((order) => (
                      <Chip
                        key={order}
                        label={t(`statistics.sortBy.${order}`)}
                        isSelected={sortOrder === order}
                        onPress={() => setSortOrder(order)}
                      />
                    ))}
                  </ChipRow>
                </View>
              </>
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  sortOrders: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
