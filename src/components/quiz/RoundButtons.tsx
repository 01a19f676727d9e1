import { useTranslation } from '@/context/LanguageContext';
import type { useRoundActions } from '@/hooks/useRoundActions';
import type { QuizRound } from '@/quiz/session';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type Props = { round: QuizRound; isLastRound: boolean; actions: ReturnType<typeof useRoundActions> };

export function RoundButtons({ round, isLastRound, actions }: Props) {
  const { t } = useTranslation();
  if (!round.checked) {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('play.skip')} onPress={actions.skipRound} />
        <Button label={t('play.check')} isDisabled={!actions.canCheck} onPress={actions.checkSelection} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {actions.openComparison && (
        <Button variant="secondary" label={t('compare.title')} onPress={actions.openComparison} />
      )}
      <Button
        label={t(isLastRound ? 'play.showResult' : 'play.next')}
        onPress={isLastRound ? actions.openResult : actions.advanceRound}
      />
    </ButtonRow>
  );
}
