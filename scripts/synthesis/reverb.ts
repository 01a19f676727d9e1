import seedrandom from 'seedrandom';
import { convolveSignal } from './filter';
import {
  addSignal,
  calculateRms,
  convertDbToGain,
  convertMsToSamples,
  createSignal,
  drawDeviation,
  scaleSignal,
  type Random,
  type Signal,
} from './signal';

/** `decayMs` is the time to fall by 60 dB; `levelDb` is the energy relative to the direct sound. */
type Reflections = { decayMs: number; levelDb: number };

const EARLY_REFLECTIONS: Reflections = { decayMs: 70, levelDb: -13 };
const LATE_REFLECTIONS: Reflections = { decayMs: 700, levelDb: -16 };

function createReflections({ decayMs, levelDb }: Reflections, random: Random): Signal {
  const noise = createSignal(convertMsToSamples(decayMs), (progress) =>
    drawDeviation(random, convertDbToGain(-60 * progress)),
  );
  return scaleSignal(noise, convertDbToGain(levelDb) / (calculateRms(noise) * Math.sqrt(noise.length)));
}

/** Adds light, diffuse outdoor reverb without changing the length of `signal`. */
export function applyReverb(signal: Signal): Signal {
  // A fixed seed gives all birds the same acoustics, so that the reverb identifies none.
  const random = seedrandom('reverb');
  const impulseResponse = createReflections(LATE_REFLECTIONS, random);
  addSignal(impulseResponse, createReflections(EARLY_REFLECTIONS, random), 0);
  impulseResponse[0] = 1;
  return convolveSignal(signal, impulseResponse);
}
