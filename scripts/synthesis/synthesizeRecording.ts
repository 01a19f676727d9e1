import seedrandom from 'seedrandom';
import { applyReverb } from './reverb';
import { scheduleSyllables } from './scheduleSyllables';
import { addSignal, calculatePeak, convertMsToSamples, scaleSignal, type Signal } from './signal';
import type { RecordingConfig, SynthesisConfig } from './synthesisConfig';
import { synthesizeLayer } from './synthesizeLayer';

const LEAD_IN_MS = 100;
const REVERB_TAIL_MS = 400;
const PEAK_AMPLITUDE = 0.9;

/** Renders one recording of `config` with reverb. Equal seeds give equal samples. */
export function synthesizeRecording(
  config: SynthesisConfig,
  recording: RecordingConfig,
  seed: string,
): Signal {
  const random = seedrandom(seed);
  const { syllables, durationMs } = scheduleSyllables(config, recording, random);
  const drySignal = new Float64Array(convertMsToSamples(LEAD_IN_MS + durationMs + REVERB_TAIL_MS));
  for (const { layers, startMs, transform } of syllables) {
    for (const layer of layers) {
      const startIndex = convertMsToSamples(LEAD_IN_MS + startMs + layer.delayMs * transform.durationScale);
      addSignal(drySignal, synthesizeLayer(layer, transform, random), startIndex);
    }
  }
  const wetSignal = applyReverb(drySignal);
  return scaleSignal(wetSignal, PEAK_AMPLITUDE / calculatePeak(wetSignal));
}
