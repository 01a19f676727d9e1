import seedrandom from 'seedrandom';

import { convolveSignal } from './filter';
import {
  calculateRms,
  convertDbToGain,
  convertMsToSamples,
  createSignal,
  drawDeviation,
  scaleSignal,
  type Signal,
} from './signal';

/** Time in which the reflections decay by 60 dB. */
const DECAY_MS = 650;
/** Energy of the reflections relative to the direct sound. */
const REFLECTION_LEVEL_DB = -13;

function createImpulseResponse(): Signal {
  // A fixed seed gives all birds the same acoustics, so that the reverb identifies none.
  const random = seedrandom('reverb');
  const reflections = createSignal(convertMsToSamples(DECAY_MS), (progress) =>
    drawDeviation(random, convertDbToGain(-60 * progress)),
  );
  const reflectionGain = calculateRms(reflections) * Math.sqrt(reflections.length);
  const impulseResponse = scaleSignal(reflections, convertDbToGain(REFLECTION_LEVEL_DB) / reflectionGain);
  impulseResponse[0] = 1;
  return impulseResponse;
}

/** Adds light, diffuse outdoor reverb without changing the length of `signal`. */
export function applyReverb(signal: Signal): Signal {
  return convolveSignal(signal, createImpulseResponse());
}
