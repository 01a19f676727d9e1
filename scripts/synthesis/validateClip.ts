import { calculatePeak, convertDbToGain, SAMPLE_RATE_HZ, type Signal } from './signal';

const MINIMUM_DURATION_SEC = 8;
const MAXIMUM_DURATION_SEC = 15;
const MAXIMUM_ONSET_SEC = 0.3;
const MAXIMUM_SILENCE_SEC = 2.5;
/** Relative to the peak of the clip. */
const SILENCE_THRESHOLD_DB = -35;

function measureLongestSilenceSec(clip: Signal, threshold: number): number {
  let longestSampleCount = 0;
  let currentSampleCount = 0;
  for (const sample of clip) {
    currentSampleCount = Math.abs(sample) > threshold ? 0 : currentSampleCount + 1;
    longestSampleCount = Math.max(longestSampleCount, currentSampleCount);
  }
  return longestSampleCount / SAMPLE_RATE_HZ;
}

/** Throws if the duration, onset or longest silence of `clip` makes it unsuitable for a quiz round. */
export function validateClip(clip: Signal, clipName: string): void {
  const durationSec = clip.length / SAMPLE_RATE_HZ;
  if (durationSec < MINIMUM_DURATION_SEC || durationSec > MAXIMUM_DURATION_SEC) {
    const expectedRange = `${MINIMUM_DURATION_SEC} to ${MAXIMUM_DURATION_SEC}`;
    throw new Error(`${clipName} has durationSec=${durationSec.toFixed(2)}, expected ${expectedRange}`);
  }

  const threshold = calculatePeak(clip) * convertDbToGain(SILENCE_THRESHOLD_DB);
  const onsetSec = clip.findIndex((sample) => Math.abs(sample) > threshold) / SAMPLE_RATE_HZ;
  if (onsetSec > MAXIMUM_ONSET_SEC) {
    throw new Error(`${clipName} has onsetSec=${onsetSec.toFixed(2)}, expected at most ${MAXIMUM_ONSET_SEC}`);
  }

  const silenceSec = measureLongestSilenceSec(clip, threshold);
  if (silenceSec > MAXIMUM_SILENCE_SEC) {
    throw new Error(
      `${clipName} has silenceSec=${silenceSec.toFixed(2)}, expected at most ${MAXIMUM_SILENCE_SEC}`,
    );
  }
}
