import { scheduleSyllables } from './scheduleSyllables';
import { synthesisConfigSchema, type Sequence } from './synthesisConfig';

/** A `randomValue` of 0.5 gives no variation. */
function scheduleSequence(play: Sequence, phrases: Record<string, Sequence> = {}, randomValue = 0.5) {
  const config = synthesisConfigSchema.parse({
    syllables: {
      note: { durationMs: 100 },
      compound: [{ durationMs: 100 }, { delayMs: 120, durationMs: 30 }],
    },
    phrases,
    recordings: [{ type: 'song', variation: { semitones: 2, gainDb: 3, timing: 0.25 }, play }],
  });
  return config.recordings.flatMap(
    (recording) => scheduleSyllables(config, recording, () => randomValue).syllables,
  );
}

function getStartTimesMs(play: Sequence, phrases?: Record<string, Sequence>): number[] {
  return scheduleSequence(play, phrases).map((syllable) => syllable.startMs);
}

describe('scheduleSyllables', () => {
  it('counts a pause from the end of the previous syllable', () => {
    expect(getStartTimesMs('note 50 note')).toEqual([0, 150]);
  });

  it('ends a syllable with its last layer', () => {
    expect(getStartTimesMs('compound note')).toEqual([0, 150]);
  });

  it('expands a phrase by name', () => {
    expect(getStartTimesMs('pair 500 pair', { pair: 'note 20 note' })).toEqual([0, 120, 720, 840]);
  });

  it('runs the contour of a group from its first repetition to its last', () => {
    expect(getStartTimesMs([{ play: 'note 100', repeat: 3, pauseScale: [1, 0] }, 'note'])).toEqual([
      0, 200, 350, 450,
    ]);
  });

  it('combines the transforms of nested groups', () => {
    const transform = { semitones: 1, gainDb: -3, durationScale: 3 };

    const [syllable] = scheduleSequence([{ ...transform, play: [{ ...transform, play: 'note' }] }]);

    expect(syllable?.transform).toEqual({ semitones: 2, gainDb: -6, durationScale: 9 });
  });

  it('applies the full negative variation for a random value of 0', () => {
    const [syllable] = scheduleSequence('note', {}, 0);

    expect(syllable?.transform).toEqual({ semitones: -2, gainDb: -3, durationScale: 0.75 });
  });

  it('rejects an unknown name', () => {
    expect(() => scheduleSequence('trill')).toThrow('name=trill is neither a syllable nor a phrase');
  });

  it('rejects an ambiguous name', () => {
    expect(() => scheduleSequence('note', { note: 'compound' })).toThrow('name=note is both');
  });

  it('rejects a cyclic phrase', () => {
    expect(() => scheduleSequence('trill', { trill: 'note trill' })).toThrow(
      'phrase=trill references itself',
    );
  });
});
