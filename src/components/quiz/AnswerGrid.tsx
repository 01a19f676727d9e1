import { StyleSheet, View } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { useCatalog } from '@/context/CatalogContext';
import { getAnswerOutcome } from '@/quiz/scoring';
import { findRoundRecording, type QuizRound } from '@/quiz/session';
import { AnswerCard, type AnswerState } from './AnswerCard';
import { GRID_GAP, type CardLayout } from './roundLayout';

/** Just below 100, so that rounding never wraps the last column. */
const ROW_PERCENTAGE = 99.99;

type Props = {
  round: QuizRound;
  columnCount: number;
  layout: CardLayout;
  onToggle: (birdId: string) => void;
  onCheck: () => void;
};

export function AnswerGrid({ round, columnCount, ...cardProps }: Props) {
  const { birdsById } = useCatalog();

  return (
    <View style={styles.grid}>
      {resolveBirdIds(round.choiceBirdIds, birdsById).map((bird, index) => (
        // Keyed by position, so that the next round updates the cards instead of mounting new ones.
        <View key={index} style={[styles.cell, { width: `${ROW_PERCENTAGE / columnCount}%` }]}>
          <AnswerCard
            bird={bird}
            recording={findRoundRecording(round.tracks, bird)}
            state={getAnswerState(round, bird.id)}

            {...cardProps}
          />
        </View>
      ))}
    </View>
  );
}

function getAnswerState(round: QuizRound, birdId: string): AnswerState {
  if (round.checked) return getAnswerOutcome(round, birdId) ?? 'neutral';
  return round.selectedBirdIds.includes(birdId) ? 'selected' : 'unselected';
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { padding: GRID_GAP / 2 },
});
