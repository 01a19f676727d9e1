import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { POSITION_INTERVAL_SEC } from '@/audio/PlayerGroup';
import type { Recording } from '@/catalog/types';
import { useMixer } from '@/context/MixerContext';

/** Longer than the interval, so that a late position event does not stall the playhead. */
const EXTRAPOLATION_SEC = 2 * POSITION_INTERVAL_SEC;
// With reduced motion the animation would jump to its end, ahead of the sound.
const TIMING = {
  duration: EXTRAPOLATION_SEC * 1000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Returns the position in seconds, 0 while stopped. It moves on the UI thread and re-renders nothing. */
export function usePlayheadPosition(recording: Recording, playbackRate: number): SharedValue<number> {
  const { soloRecording, soloPositionSec } = useMixer();
  const positionSec = useSharedValue(0);

  useEffect(() => soloRecording.subscribe(() => positionSec.set(0)), [soloRecording, positionSec]);
  useEffect(
    () =>
      soloPositionSec.subscribe(() => {
        if (soloRecording.getState()?.id !== recording.id) return;
        const reportedSec = soloPositionSec.getState();
        positionSec.set(reportedSec);
        positionSec.set(withTiming(reportedSec + EXTRAPOLATION_SEC * playbackRate, TIMING));
      }),
    [soloRecording, soloPositionSec, recording.id, playbackRate, positionSec],
  );

  return positionSec;
}
