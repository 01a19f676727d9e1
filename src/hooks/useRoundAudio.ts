import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useMixer } from '@/context/AudioContext';
import { useCatalog } from '@/context/CatalogContext';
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
  const isLooping = session.mode !== 'exam';

  useEffect(() => {
    if (!uncheckedTracks) return;
    const excludeBird = (birdId: string) => dispatch({ type: 'excludeBird', birdId });
    const tracks = [];
    for (const { birdId, offsetSec } of uncheckedTracks) {
      const bird = birdsById.get(birdId);
      // A resumed round can name a bird whose files have since vanished.
      if (!bird) return excludeBird(birdId);
      tracks.push({ recording: findRoundRecording(uncheckedTracks, bird), offsetSec });
    }
    mixer.loadMix({ tracks, isLooping, onUnreadable: excludeBird });
    return () => mixer.releaseMix();
  }, [uncheckedTracks, isLooping, birdsById, mixer, dispatch]);

  const isAwaitingAnswer = !round.checked && listPendingIntroductions(session, round).length === 0;
  const autoplayTracks = isAwaitingAnswer && round.index !== resumedRoundIndex ? round.tracks : null;
  const startAutoplay = useStableCallback(onAutoplay);

  useEffect(() => {
    // The mix would mask the screen reader's speech.
    if (autoplayTracks && !screenReader.isEnabled.getState()) startAutoplay();
  }, [autoplayTracks, screenReader, startAutoplay]);
}
