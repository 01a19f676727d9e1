import seedrandom from 'seedrandom';
import type { z } from 'zod/v3';
import { calculatePeak, calculateRms, SAMPLE_RATE_HZ, type Signal } from './signal';
import { layerSchema } from './synthesisConfig';
import { synthesizeLayer, type Transform } from './synthesizeLayer';

const STEADY_TONE = { durationMs: 200, pitchHz: 1000, envelope: 1, jitter: 0, shimmer: 0 };

function renderLayer(
  fields: Partial<z.input<typeof layerSchema>>,
  transform: Partial<Transform> = {},
): Signal {
  const layer = layerSchema.parse({ ...STEADY_TONE, ...fields });
  return synthesizeLayer(
    layer,
    { semitones: 0, gainDb: 0, durationScale: 1, ...transform },
    seedrandom('test'),
  );
}

/** Returns the RMS of the partial at `frequencyHz`. */
function measurePartial(signal: Signal, frequencyHz: number): number {
  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const real = signal.reduce((sum, sample, index) => sum + sample * Math.cos(phaseStep * index), 0);
  const imaginary = signal.reduce((sum, sample, index) => sum + sample * Math.sin(phaseStep * index), 0);
  return (Math.SQRT2 * Math.hypot(real, imaginary)) / signal.length;
}

describe('synthesizeLayer', () => {
  it('renders a whistle at pitchHz', () => {
    expect(measurePartial(renderLayer({ pitchHz: 3000 }), 3000)).toBeCloseTo(1, 1);
  });

  it('doubles the frequency for 12 semitones', () => {
    expect(measurePartial(renderLayer({}, { semitones: 12 }), 2000)).toBeCloseTo(1, 1);
  });

  it('multiplies the duration by durationScale', () => {
    expect(renderLayer({ durationMs: 100 }, { durationScale: 2 })).toHaveLength(8820);
  });

  it('adds the gains of the layer and the transform', () => {
    expect(calculateRms(renderLayer({ gainDb: -14 }, { gainDb: -6 }))).toBeCloseTo(0.1);
  });

  it('is silent where the envelope is 0', () => {
    expect(calculatePeak(renderLayer({ envelope: [1, 0, 0] }).subarray(4410))).toBe(0);
  });

  it('sets the level of each harmonic from harmonicsDb', () => {
    expect(measurePartial(renderLayer({ harmonicsDb: [0, -20] }), 2000)).toBeCloseTo(0.1);
  });

  it('emphasizes the harmonic at a peak of spectrumDb', () => {
    const signal = renderLayer({ spectrumDb: { 2000: -40, 3000: 0, 4000: -40 } });

    expect(measurePartial(signal, 3000)).toBeCloseTo(1, 1);
  });

  it('omits a harmonic that would alias', () => {
    expect(measurePartial(renderLayer({ pitchHz: 12_000, harmonicsDb: [0, 0] }), 20_100)).toBeCloseTo(0);
  });

  it('adds a partial at half of pitchHz for subharmonic', () => {
    expect(measurePartial(renderLayer({ subharmonic: 1 }), 500)).toBeCloseTo(0.41, 1);
  });

  it('adds a sideband at the rate of fm', () => {
    expect(measurePartial(renderLayer({ fm: { rateHz: 100, depthHz: 100 } }), 1100)).toBeCloseTo(0.44, 1);
  });

  it('adds a sideband at the rate of am', () => {
    expect(measurePartial(renderLayer({ am: { rateHz: 100, depth: 1 } }), 1100)).toBeCloseTo(0.25);
  });

  it('spreads energy away from pitchHz for jitter', () => {
    expect(measurePartial(renderLayer({ jitter: 0.3 }), 1000)).toBeLessThan(0.5);
  });

  it('attenuates the tone by the share of noise', () => {
    expect(measurePartial(renderLayer({ noise: 0.75 }), 1000)).toBeCloseTo(0.25, 1);
  });

  it('renders noise at full level without pitchHz', () => {
    expect(calculateRms(renderLayer({ pitchHz: undefined }))).toBeCloseTo(1, 1);
  });
});
