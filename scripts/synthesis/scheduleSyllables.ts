import { interpolateContour } from './contour';
import { drawDeviation, type Random } from './signal';
import type { Group, Layer, RecordingConfig, Sequence, SynthesisConfig } from './synthesisConfig';
import type { Transform } from './synthesizeLayer';

type ScheduledSyllable = { layers: Layer[]; startMs: number; transform: Transform };
type Schedule = { syllables: ScheduledSyllable[]; durationMs: number };
type GroupTransform = Transform & { pauseScale: number };

const PAUSE_PATTERN = /^\d+(\.\d+)?$/;
const IDENTITY_TRANSFORM: GroupTransform = { semitones: 0, gainDb: 0, durationScale: 1, pauseScale: 1 };

/** Returns one transform for each repetition of `group`, combined with that of the enclosing groups. */
function getRepetitionTransforms(group: Group, parent: GroupTransform): GroupTransform[] {
  const { repeat = 1, semitones = 0, gainDb = 0, durationScale = 1, pauseScale = 1 } = group;
  return Array.from({ length: repeat }, (_, index) => {
    const progress = index / Math.max(1, repeat - 1);
    return {
      semitones: parent.semitones + interpolateContour(semitones)(progress),
      gainDb: parent.gainDb + interpolateContour(gainDb)(progress),
      durationScale: parent.durationScale * interpolateContour(durationScale)(progress),
      pauseScale: parent.pauseScale * interpolateContour(pauseScale)(progress),
    };
  });
}

/** Expands the phrases and groups of `recording` into syllables with start times and random variation. */
export function scheduleSyllables(
  config: SynthesisConfig,
  recording: RecordingConfig,
  random: Random,
): Schedule {
  const { variation } = recording;
  const syllables: ScheduledSyllable[] = [];
  let timeMs = 0;

  function appendSyllable(layers: Layer[], parent: GroupTransform): void {
    const transform = {
      semitones: parent.semitones + drawDeviation(random, variation.semitones),
      gainDb: parent.gainDb + drawDeviation(random, variation.gainDb),
      durationScale: parent.durationScale * (1 + drawDeviation(random, variation.timing)),
    };
    syllables.push({ layers, startMs: timeMs, transform });
    timeMs += transform.durationScale * Math.max(...layers.map((layer) => layer.delayMs + layer.durationMs));
  }

  function appendPause(pauseMs: number, { pauseScale }: GroupTransform): void {
    timeMs += pauseMs * pauseScale * (1 + drawDeviation(random, variation.timing));
  }

  function appendReference(name: string, transform: GroupTransform, phrasePath: string[]): void {
    const layers = config.syllables[name];
    const phrase = config.phrases[name];
    if (layers && phrase) throw new Error(`name=${name} is both a syllable and a phrase`);
    if (phrasePath.includes(name)) throw new Error(`phrase=${name} references itself`);
    if (layers) appendSyllable(layers, transform);
    else if (phrase) appendSequence(phrase, transform, [...phrasePath, name]);
    else throw new Error(`name=${name} is neither a syllable nor a phrase`);
  }

  function appendSequence(sequence: Sequence, transform: GroupTransform, phrasePath: string[]): void {
    for (const item of [sequence].flat()) {
      if (typeof item === 'string') {
        for (const token of item.split(' ')) {
          if (PAUSE_PATTERN.test(token)) appendPause(Number(token), transform);
          else appendReference(token, transform, phrasePath);
        }
      } else {
        for (const repetitionTransform of getRepetitionTransforms(item, transform)) {
          appendSequence(item.play, repetitionTransform, phrasePath);
        }
      }
    }
  }

  appendSequence(recording.play, IDENTITY_TRANSFORM, []);
  return { syllables, durationMs: timeMs };
}
