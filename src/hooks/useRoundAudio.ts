import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useCatalog } from '@/context/CatalogContext';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { findRoundRecording, listPendingIntroductions, type QuizRound } from '@/quiz/session';
import { useProgressDispatch } from './useProgress';
import { useStableCallback } from './useStableCallback';

/** Lets the feedback appear before up to six players are created. */
const PRELOAD_DELAY_MS = 200;

type Tracks = QuizRound['tracks'];

type Options = {
  isLooping: boolean;
  /** The round that is current on mount then waits for Play. */
  isResumed: boolean;
  onAutoplay: () => void;
};

/**
 * Loads the next round while feedback shows, and starts each round in its turn.
 * It follows the progress store directly, so that the sound does not wait for a render.
 */
export function useRoundAudio({ isLooping, isResumed, onAutoplay }: Options): void {
  const mixer = useMixer();
  const { birdsById } = useCatalog();
  const { screenReader } = useServices();
  const { progress } = useStorage();
  const dispatch = useProgressDispatch();
  const [resumedRoundIndex] = useState(isResumed ? progress.getState().session?.currentRound : undefined);
  const startAutoplay = useStableCallback(onAutoplay);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const loadMix = useStableCallback((tracks: Tracks) => {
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
    mixer.loadMix({ tracks: mixTracks, isLooping, onUnreadable: excludeBird });
  });

  useEffect(() => {
    let loadedTracks: Tracks | undefined;
    let startedTracks: Tracks | undefined;
    let preloadTimer: ReturnType<typeof setTimeout> | undefined;

    function ensureLoaded(tracks: Tracks) {
      if (tracks === loadedTracks) return;
      loadedTracks = tracks;
      loadMix(tracks);
    }

    function followSession() {
      clearTimeout(preloadTimer);
      const { session } = progress.getState();
      const round = session?.rounds.find(({ checked }) => !checked);
      if (!session || !round || round.tracks === startedTracks) return;
      if (round.index > session.currentRound || listPendingIntroductions(session, round).length > 0) {
        preloadTimer = setTimeout(() => ensureLoaded(round.tracks), PRELOAD_DELAY_MS);
        return;
      }
      startedTracks = round.tracks;
      ensureLoaded(round.tracks);
      // The mix would mask a screen reader's speech.
      if (round.index !== resumedRoundIndex && !screenReader.isEnabled.getState()) startAutoplay();
    }

    const unsubscribe = progress.subscribe(followSession);
    followSession();
    return () => {
      unsubscribe();
      clearTimeout(preloadTimer);
      mixer.releaseMix();
    };
  }, [progress, mixer, screenReader, loadMix, startAutoplay, resumedRoundIndex]);
}
