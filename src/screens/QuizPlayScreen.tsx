import { useLayoutEffect, useState } from 'react';
import { resolveBirdIds } from '@/catalog/availability';
import { Button } from '@/components/Button';
import { BirdIntroduction } from '@/components/quiz/BirdIntroduction';
import { RoundView } from '@/components/quiz/RoundView';
import { SessionScreen } from '@/components/quiz/SessionScreen';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useActiveRound, type ActiveRound } from '@/hooks/useActiveRound';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useProgressDispatch } from '@/hooks/useProgress';
import { useRoundAudio } from '@/hooks/useRoundAudio';
import type { ScreenProps } from '@/navigation/routes';
import { listPendingIntroductions } from '@/quiz/session';

/** Plays the multiple-choice modes: quiz, practice and pair drill. */
export function QuizPlayScreen({ route }: ScreenProps<'QuizPlay'>) {
  const activeRound = useActiveRound();
  return activeRound && <QuizPlay {...activeRound} isResumed={route.params.isResumed} />;
}

function QuizPlay({ session, round, isResumed }: ActiveRound & { isResumed: boolean }) {
  const { t } = useTranslation();
  const mixer = useMixer();
  const { birdsById } = useCatalog();
  const dispatch = useProgressDispatch();
  const runGuarded = useDoubleTapGuard();
  const [newBird, ...laterNewBirds] = resolveBirdIds(listPendingIntroductions(session, round), birdsById);
  const [resumedBirdId] = useState(isResumed ? newBird?.id : undefined);

  useRoundAudio({ isLooping: true, isResumed, onAutoplay: () => mixer.playMix() });
  useLayoutEffect(() => mixer.stopSolo(), [mixer, round.index, newBird]);

  if (newBird && session.mode === 'practice') {
    const total = session.newBirdIds.length;
    const completeIntroduction = () =>
      runGuarded(() => dispatch({ type: 'completeIntroduction', birdId: newBird.id }));
    return (
      <SessionScreen
        key={newBird.id}
        session={session}
        title={t('practice.introduction', { number: total - laterNewBirds.length, total })}
        layout="wide"
        onMagicTap={() => mixer.toggleSolo(newBird.recordings[0])}
        footer={
          <Button
            label={t(laterNewBirds.length > 0 ? 'practice.nextBird' : 'practice.askMe')}
            onPress={completeIntroduction}
          />
        }
      >
        <BirdIntroduction bird={newBird} shouldAutoplay={newBird.id !== resumedBirdId} />
      </SessionScreen>
    );
  }
  return (
    // After Check the mix is the next round's, and must stay silent.
    <SessionScreen
      session={session}
      layout="custom"
      onMagicTap={() => (round.checked ? mixer.stopSolo() : mixer.toggleMix())}
    >
      <RoundView session={session} round={round} runGuarded={runGuarded} />
    </SessionScreen>
  );
}
