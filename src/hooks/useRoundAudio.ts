import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useCatalog } from '@/context/CatalogContext';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import {
  findRoundRecording,
  listPendingIntroductions,
  type QuizRound,
  type QuizSession,
} from '@/quiz/session';
import { useProgressDispatch } from './useProgress';
import { useStableCallback } from './useStableCallback';

type Options = {
  session: QuizSession;
  round: QuizRound;
  /** The round that is current on mount then waits for Play. */
  isResumed: boolean;
  onAutoplay: () => void;
};

/** Keeps the session's unchecked round loaded, also during the previous round's feedback, and starts it in its turn. */
export function useRoundAudio({ session, round, isResumed, onAutoplay }: Options): void {
  const mixer = useMixer();
  const { birdsById } = useCatalog();
  const { screenReader } = useServices();
  const dispatch = useProgressDispatch();
  const [resumedRoundIndex] = useState(isResumed ? round.index : null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const uncheckedTracks = session.rounds.find(({ checked }) => !checked)?.tracks;

  const loadTracks = useStableCallback((tracks: QuizRound['tracks']) => {
    const excludeBird = (birdId: string) => dispatch({ type: 'excludeBird', birdId });
    const mixTracks = [];
    for (const { birdId, offsetSec } of tracks) {
      const bird = birdsById.get(birdId);
      if (!bird) {
        // A resumed round can name a bird whose files have since vanished.
        excludeBird(birdId);
        return;
      }
      mixTracks.push({ recording: findRoundRecording(tracks, bird), offsetSec });
    }
    mixer.loadMix({ tracks: mixTracks, isLooping: session.mode !== 'exam', onUnreadable: excludeBird });
  });

  useEffect(() => {
    if (uncheckedTracks) loadTracks(uncheckedTracks);
    return () => mixer.releaseMix();
  }, [uncheckedTracks, loadTracks, mixer]);

  const isAwaitingAnswer = !round.checked && listPendingIntroductions(session, round).length === 0;
  const autoplayTracks = isAwaitingAnswer && round.index !== resumedRoundIndex ? round.tracks : null;
  const startAutoplay = useStableCallback(onAutoplay);

  useEffect(() => {
    // The mix would mask the screen reader's speech.
    if (autoplayTracks && !screenReader.isEnabled.getState()) startAutoplay();
  }, [autoplayTracks, screenReader, startAutoplay]);
}
