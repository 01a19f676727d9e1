import { measureBinLevels } from './binLevels';
import { calculateStft, type StftOptions } from './stft';

type FrequencyRange = Omit<StftOptions, 'framesPerSec'>;

const FULL_RANGE: FrequencyRange = { maxHz: 12_000, windowLength: 300, fftSize: 512 };
/** A narrower range magnifies the frequency axis, so it needs a longer window for equally thin lines. */
const NARROW_RANGES: FrequencyRange[] = [
  { maxHz: 2000, windowLength: 1100, fftSize: 2048 },
  { maxHz: 4000, windowLength: 600, fftSize: 1024 },
  { maxHz: 8000, windowLength: 360, fftSize: 512 },
];
const ANALYSIS_FRAMES_PER_SEC = 60;
/** Keeps the highest notes clear of the upper edge. */
const USABLE_RANGE_FRACTION = 0.9;
const MIN_POWER_FRACTION = 0.975;

/** Returns the narrowest range that contains nearly all of the power above the background noise. */
export function selectFrequencyRange(samples: Float32Array): FrequencyRange {
  const bins = measureBinLevels(
    calculateStft(samples, { ...FULL_RANGE, framesPerSec: ANALYSIS_FRAMES_PER_SEC }),
  );

  // Peaks, unlike means, give a short high note the same weight as a long low one.
  function sumPeaksBelow(limitHz: number): number {
    return bins.filter((bin) => bin.frequencyHz < limitHz).reduce((sum, bin) => sum + bin.signalPeak, 0);
  }
  const requiredPower = MIN_POWER_FRACTION * sumPeaksBelow(FULL_RANGE.maxHz);
  const containsSignal = ({ maxHz }: FrequencyRange) =>
    sumPeaksBelow(USABLE_RANGE_FRACTION * maxHz) > requiredPower;
  return NARROW_RANGES.find(containsSignal) ?? FULL_RANGE;
}
