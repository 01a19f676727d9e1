import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import type { DoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLayout } from '@/hooks/useLayout';
import { useRoundActions } from '@/hooks/useRoundActions';
import { countRemainingReplays, getSessionRules, type QuizRound, type QuizSession } from '@/quiz/session';
import { spacing } from '@/theme';
import { AnswerGrid } from './AnswerGrid';
import { FeedbackPanel } from './FeedbackPanel';
import { PlaybackPanel } from './PlaybackPanel';
import { ReplayButton } from './ReplayButton';
import { RoundButtons } from './RoundButtons';
import { calculateRoundLayout } from './roundLayout';

type Props = { session: QuizSession; round: QuizRound; runGuarded: DoubleTapGuard };

export function RoundView({ session, round, runGuarded }: Props) {
  const { t } = useTranslation();
  const mixer = useMixer();
  const actions = useRoundActions(round, runGuarded);
  const { simultaneous, replays, showImages } = getSessionRules(session);
  const layout = useRoundLayout(simultaneous, round.choiceBirdIds.length, showImages);

  // With large text the answers scroll, and the panel above them would change out of view.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [round.index, round.checked]);

  const panel = round.checked ? (
    <FeedbackPanel round={round} size={layout.panelSize} style={styles.panel} />
  ) : (
    <PlaybackPanel
      title={t('play.singing', { count: simultaneous })}
      subtitle={t('play.selected', { count: round.selectedBirdIds.length, total: simultaneous })}
      onTogglePlayback={() => mixer.toggleMix()}
      size={layout.panelSize}
      trailingAction={
        replays !== 0 && <ReplayButton remainingCount={countRemainingReplays(session, round)} />
      }
      style={styles.panel}
    />
  );
  const grid = (
    <AnswerGrid
      round={round}
      columnCount={layout.columnCount}
      layout={layout.card}
      onToggle={actions.toggleAnswer}
      onCheck={actions.checkSelection}
    />
  );
  const hasSidePanel = layout.sidePanelWidth !== null;

  return (
    <View style={styles.container}>
      <View style={hasSidePanel ? { width: layout.sidePanelWidth } : styles.fill}>
        <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {panel}
          {!hasSidePanel && grid}
        </ScrollView>
        <View style={styles.buttons}>
          <RoundButtons round={round} isLastRound={session.state === 'finished'} actions={actions} />
        </View>
      </View>
      {hasSidePanel && (
        <ScrollView alwaysBounceVertical={false} style={styles.fill} contentContainerStyle={styles.content}>
          {grid}
        </ScrollView>
      )}
    </View>
  );
}

function useRoundLayout(targetCount: number, choiceCount: number, showImages: boolean) {
  const { fontScale, isWide, ...windowSize } = useLayout();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  return useMemo(
    () => calculateRoundLayout({ width, height, fontScale, isWide, targetCount, choiceCount, showImages }),
    [width, height, fontScale, isWide, targetCount, choiceCount, showImages],
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  panel: { flexGrow: 1 },
  buttons: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
