import { interpolateContour, type Contour } from './contour';
import { drawDeviation, SAMPLE_RATE_HZ, type Random } from './signal';
import type { Layer } from './synthesisConfig';

/** Advances by one sample on each call. `progress` runs from 0 to 1 over the layer. */
type Modulator = (progress: number) => number;

const PULSE_PEAK_PHASE = 0.15;

/** Deviation from -1 to 1 by phase from 0 to 1. */
const FM_SHAPES = {
  sine: (phase: number) => Math.sin(2 * Math.PI * phase),
  up: (phase: number) => 2 * phase - 1,
  down: (phase: number) => 1 - 2 * phase,
};

/** Gain from 0 to 1 by phase from 0 to 1. */
const AM_SHAPES = {
  sine: (phase: number) => Math.sin(Math.PI * phase) ** 2,
  pulse: (phase: number) => ((phase / PULSE_PEAK_PHASE) * Math.exp(1 - phase / PULSE_PEAK_PHASE)) ** 2,
};

function createPhaseAccumulator(rateHz: Contour): Modulator {
  const getRateHz = interpolateContour(rateHz);
  let phase = 0;
  return (progress) => {
    phase = (phase + getRateHz(progress) / SAMPLE_RATE_HZ) % 1;
    return phase;
  };
}

/** The modulator returns a frequency offset in Hz. */
export function createFrequencyModulator({ rateHz, depthHz, shape }: Layer['fm']): Modulator {
  const advancePhase = createPhaseAccumulator(rateHz);
  const getDepthHz = interpolateContour(depthHz);
  return (progress) => getDepthHz(progress) * FM_SHAPES[shape](advancePhase(progress));
}

/** The modulator returns a gain from 0 to 1. */
export function createAmplitudeModulator({ rateHz, depth, shape }: Layer['am']): Modulator {
  const advancePhase = createPhaseAccumulator(rateHz);
  const getDepth = interpolateContour(depth);
  return (progress) => 1 - getDepth(progress) * (1 - AM_SHAPES[shape](advancePhase(progress)));
}

/** The modulator returns a factor within 1 ± `depth` that eases to new random values at `rateHz`. */
export function createRandomModulator(rateHz: number, depth: Contour, random: Random): Modulator {
  const getDepth = interpolateContour(depth);
  let start = drawDeviation(random);
  let end = drawDeviation(random);
  let phase = 0;
  return (progress) => {
    phase += rateHz / SAMPLE_RATE_HZ;
    if (phase >= 1) {
      phase -= 1;
      start = end;
      end = drawDeviation(random);
    }
    return 1 + getDepth(progress) * (start + (end - start) * phase * phase * (3 - 2 * phase));
  };
}
