import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useMixer } from '@/context/AudioContext';
import { useCatalog } from '@/context/CatalogContext';
import { useServices } from '@/context/ServicesContext';
import { formatRoundFeedback } from '@/i18n/feedback';
import { listBirdIdsByOutcome } from '@/quiz/scoring';
import type { QuizRound } from '@/quiz/session';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useProgressDispatch } from './useProgress';
import { useStableCallback } from './useStableCallback';
import { useToast } from './useToast';

/** What the user can do in a multiple-choice round. */
export function useRoundActions(round: QuizRound) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mixer = useMixer();
  const { getBirdName } = useCatalog();
  const { screenReader } = useServices();
  const dispatch = useProgressDispatch();
  const showToast = useToast();
  const runGuarded = useDoubleTapGuard();

  const selection = { count: round.selectedBirdIds.length, total: round.targetBirdIds.length };
  const canCheck = selection.count === selection.total;
  const [missedBirdId] = listBirdIdsByOutcome(round, 'missed');
  const [wrongBirdId] = listBirdIdsByOutcome(round, 'wrong');

  function checkRound(selectedBirdIds: string[]) {
    runGuarded(() => {
      const checkedRound = { ...round, selectedBirdIds };
      const isAllCorrect = listBirdIdsByOutcome(checkedRound, 'missed').length === 0;
      // Silenced first, so that the announcement can be heard.
      mixer.releaseMix();
      dispatch({ type: 'checkRound', answer: { selectedBirdIds } });
      screenReader.announce(formatRoundFeedback(checkedRound, getBirdName, t));
      void notificationAsync(
        isAllCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    });
  }

  const toggleAnswer = useStableCallback((birdId: string) => {
    const isRejected = canCheck && selection.total > 1 && !round.selectedBirdIds.includes(birdId);
    if (isRejected) showToast(t('play.selectionFull'));
    else dispatch({ type: 'toggleAnswer', birdId });
  });
  const checkSelection = useStableCallback(() => {
    if (canCheck) checkRound(round.selectedBirdIds);
    else screenReader.announce(t('play.selected', selection));
  });

  return {
    canCheck,
    toggleAnswer,
    checkSelection,
    skipRound: () => checkRound([]),
    advanceRound: () => runGuarded(() => dispatch({ type: 'advanceRound' })),
    openResult: () => runGuarded(() => navigation.dispatch(StackActions.replace('QuizResult'))),
    openComparison:
      missedBirdId && wrongBirdId
        ? () =>
            runGuarded(() =>
              navigation.navigate('Compare', { birdIds: [missedBirdId, wrongBirdId], isInSession: true }),
            )
        : null,
  };
}
