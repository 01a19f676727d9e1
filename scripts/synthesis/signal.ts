export const SAMPLE_RATE_HZ = 44_100;

/** Mono samples at SAMPLE_RATE_HZ. */
export type Signal = Float64Array;

/** Returns a uniform random number in [0, 1). */
export type Random = () => number;

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns a uniform random number in [-maximum, maximum). */
export function drawDeviation(random: Random, maximum = 1): number {
  return (2 * random() - 1) * maximum;
}

/** Calls `getSample` once for each sample, in order, with a progress from 0 to 1. */
export function createSignal(
  sampleCount: number,
  getSample: (progress: number, index: number) => number,
): Signal {
  return new Float64Array(sampleCount).map((_, index) => getSample(index / sampleCount, index));
}

export function calculateRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

export function calculatePeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

/** Adds `source` to `target` in place, starting at `startIndex`. */
export function addSignal(target: Signal, source: Signal, startIndex: number): void {
  source.forEach((sample, index) => {
    target[startIndex + index] = (target[startIndex + index] ?? 0) + sample;
  });
}
