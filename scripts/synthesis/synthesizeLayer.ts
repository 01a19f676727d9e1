import { interpolateContour, interpolatePoints } from './contour';
import { filterSignal } from './filter';
import { createAmplitudeModulator, createFrequencyModulator, createRandomModulator } from './modulation';
import {
  calculateRms,
  convertDbToGain,
  convertMsToSamples,
  createSignal,
  drawDeviation,
  SAMPLE_RATE_HZ,
  scaleSignal,
  type Random,
  type Signal,
} from './signal';
import type { Layer } from './synthesisConfig';

/** How one occurrence of a syllable differs from its definition. */
export type Transform = { semitones: number; gainDb: number; durationScale: number };

/** Harmonics fade out below the Nyquist frequency, so that a sweep neither aliases nor clicks. */
const HARMONIC_LIMIT_HZ = 18_000;
const HARMONIC_FADE_HZ = 2000;
const FLAT_HARMONICS_DB = new Array<number>(200).fill(0);
const WHISTLE_HARMONICS_DB = [0, -36, -42];
/** Prevents a click where an envelope does not start or end at 0. */
const EDGE_FADE_SAMPLE_COUNT = convertMsToSamples(0.5);

function getHarmonicGains({ harmonicsDb, spectrumDb }: Layer): number[] {
  const defaultHarmonicsDb = spectrumDb ? FLAT_HARMONICS_DB : WHISTLE_HARMONICS_DB;
  return (harmonicsDb ?? defaultHarmonicsDb).map(convertDbToGain);
}

function sumHarmonics(harmonicGains: number[], frequencyHz: number, phase: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic <= harmonicGains.length; harmonic++) {
    const fadeGain = Math.min(1, (HARMONIC_LIMIT_HZ - harmonic * frequencyHz) / HARMONIC_FADE_HZ);
    if (fadeGain <= 0) break;
    sum += (harmonicGains[harmonic - 1] ?? 0) * fadeGain * Math.sin(harmonic * phase);
  }
  return sum;
}

function synthesizeTone(layer: Layer, frequenciesHz: Float64Array): Signal {
  const harmonicGains = getHarmonicGains(layer);
  const getSubharmonic = interpolateContour(layer.subharmonic);
  let phase = 0;
  return frequenciesHz.map((frequencyHz, index) => {
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const periodDoublingGain = 1 + getSubharmonic(index / frequenciesHz.length) * Math.cos(phase / 2);
    return periodDoublingGain * sumHarmonics(harmonicGains, frequencyHz, phase);
  });
}

/** Filters by `spectrumDb` and scales to an RMS of 1, so that timbre does not affect the level. */
function shapeSpectrum(signal: Signal, { spectrumDb }: Layer): Signal {
  let filtered = signal;
  if (spectrumDb) {
    const getLevelDb = interpolatePoints(spectrumDb);
    filtered = filterSignal(signal, (frequencyHz) => convertDbToGain(getLevelDb(frequencyHz)));
  }
  return scaleSignal(filtered, 1 / calculateRms(filtered));
}

function synthesizeSource(layer: Layer, sampleCount: number, semitones: number, random: Random): Signal {
  const whiteNoise = createSignal(sampleCount, () => drawDeviation(random));
  const noise = shapeSpectrum(whiteNoise, layer);
  if (layer.pitchHz === undefined) return noise;

  const pitchScale = 2 ** (semitones / 12);
  const getPitchHz = interpolateContour(layer.pitchHz);
  const advanceFm = createFrequencyModulator(layer.fm);
  const advanceJitter = createRandomModulator(layer.jitterRateHz, layer.jitter, random);
  const frequenciesHz = createSignal(
    sampleCount,
    (progress) => pitchScale * (getPitchHz(progress) + advanceFm(progress)) * advanceJitter(progress),
  );
  const tone = shapeSpectrum(synthesizeTone(layer, frequenciesHz), layer);

  const getNoiseShare = interpolateContour(layer.noise);
  return tone.map((sample, index) => {
    const noiseShare = getNoiseShare(index / sampleCount);
    return (1 - noiseShare) * sample + noiseShare * (noise[index] ?? 0);
  });
}

/** Renders one layer of a syllable: a filtered source of tone and noise, then its amplitude over time. */
export function synthesizeLayer(layer: Layer, transform: Transform, random: Random): Signal {
  const sampleCount = convertMsToSamples(layer.durationMs * transform.durationScale);
  const gain = convertDbToGain(layer.gainDb + transform.gainDb);
  const getEnvelope = interpolateContour(layer.envelope);
  const advanceAm = createAmplitudeModulator(layer.am);
  const advanceShimmer = createRandomModulator(layer.jitterRateHz, layer.shimmer, random);
  return synthesizeSource(layer, sampleCount, transform.semitones, random).map((sample, index) => {
    const progress = index / sampleCount;
    const edgeGain = Math.min(1, Math.min(index, sampleCount - 1 - index) / EDGE_FADE_SAMPLE_COUNT);
    return sample * gain * edgeGain * getEnvelope(progress) * advanceAm(progress) * advanceShimmer(progress);
  });
}
