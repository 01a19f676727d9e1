import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { formatRoundFeedback } from '@/i18n/feedback';
import { findRoundConfusion } from '@/practice/confusionPairs';
import { listBirdIdsByOutcome } from '@/quiz/scoring';
import type { QuizRound } from '@/quiz/session';
import { isSelectionRejected } from '@/quiz/sessionReducer';
import type { DoubleTapGuard } from './useDoubleTapGuard';
import { useProgressDispatch } from './useProgress';
import { useStableCallback } from './useStableCallback';
import { useToast } from './useToast';

/** What the user can do in a multiple-choice round. */
export function useRoundActions(round: QuizRound, runGuarded: DoubleTapGuard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mixer = useMixer();
  const { getBirdName } = useCatalog();
  const { screenReader } = useServices();
  const { logError } = useStorage();
  const dispatch = useProgressDispatch();
  const showToast = useToast();

  const selection = { count: round.selectedBirdIds.length, total: round.targetBirdIds.length };
  const canCheck = selection.count === selection.total;
  const confusedBirdIds = findRoundConfusion(round);

  function checkRound(selectedBirdIds: string[]) {
    runGuarded(() => {
      const checkedRound = { ...round, selectedBirdIds };
      const isAllCorrect = listBirdIdsByOutcome(checkedRound, 'missed').length === 0;
      // Silenced first, so that the announcement can be heard.
      mixer.releaseMix();
      dispatch({ type: 'checkRound', answer: { selectedBirdIds } });
      screenReader.announce(formatRoundFeedback(checkedRound, getBirdName, t));
      const feedbackType = isAllCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
      notificationAsync(feedbackType).catch((error: unknown) => logError('Haptic feedback failed', error));
    });
  }

  const toggleAnswer = useStableCallback((birdId: string) => {
    if (isSelectionRejected(round, birdId)) showToast(t('play.selectionFull'));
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
    openComparison: confusedBirdIds
      ? () =>
          runGuarded(() => navigation.navigate('Compare', { birdIds: confusedBirdIds, isInSession: true }))
      : null,
  };
}
