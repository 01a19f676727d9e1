import { z } from 'zod/v3';
import type { Contour } from './contour';

function createPointsSchema(keyPattern: RegExp, keyDescription: string, valueSchema: z.ZodNumber) {
  return z
    .record(z.string().regex(keyPattern, `Expected ${keyDescription} as key`), valueSchema)
    .refine((points) => Object.keys(points).length >= 2, 'Expected at least 2 points');
}

function createContourSchema(minimum: number, maximum: number) {
  const valueSchema = z.number().min(minimum).max(maximum);
  return z.union([
    valueSchema,
    z.array(valueSchema).min(2),
    createPointsSchema(/^([1-9]?\d|100)$/, 'an integer from 0 to 100', valueSchema),
  ]);
}

/** Periodic frequency modulation: a vibrato at low rates, a buzz above about 50 Hz. */
const frequencyModulationSchema = z.strictObject({
  rateHz: createContourSchema(1, 2000),
  /** Peak deviation of the fundamental. */
  depthHz: createContourSchema(0, 5000),
  /** `up` and `down` are sawtooth sweeps. */
  shape: z.enum(['sine', 'up', 'down']).default('sine'),
});

/** Periodic amplitude modulation. At the rate of `fm`, it is quietest where a sawtooth sweep restarts. */
const amplitudeModulationSchema = z.strictObject({
  rateHz: createContourSchema(1, 2000),
  /** At 1, the amplitude reaches 0 in each cycle. */
  depth: createContourSchema(0, 1),
  /** `pulse` has a fast attack and an exponential decay, for rattles. */
  shape: z.enum(['sine', 'pulse']).default('sine'),
});

export const layerSchema = z.strictObject({
  durationMs: z.number().min(2).max(15_000),
  /** Offset from the start of the syllable. */
  delayMs: z.number().min(0).default(0),
  gainDb: z.number().default(0),
  /** Linear amplitude. */
  envelope: createContourSchema(0, 1).default({ 0: 0, 20: 1, 70: 0.9, 100: 0 }),
  /** Fundamental frequency. A layer without it is pure noise. */
  pitchHz: createContourSchema(20, 14_000).optional(),
  /** Level of each harmonic, fundamental first. Default: all at 0 dB with `spectrumDb`, else a whistle. */
  harmonicsDb: z.array(z.number()).min(1).optional(),
  /** Filter gain by frequency in Hz, constant beyond the outer points. Its peaks are the formants. */
  spectrumDb: createPointsSchema(/^(0|[1-9]\d*)$/, 'an integer frequency in Hz', z.number()).optional(),
  /** Share of noise in the mix with the tone. `spectrumDb` filters both. */
  noise: createContourSchema(0, 1).default(0),
  /** Random pitch deviation, as a fraction of `pitchHz`. */
  jitter: createContourSchema(0, 0.5).default(0.003),
  /** Random amplitude deviation, as a fraction of `envelope`. */
  shimmer: createContourSchema(0, 1).default(0.15),
  /** Rate of `jitter` and `shimmer`: unsteady below about 100 Hz, hoarse above. */
  jitterRateHz: z.number().min(1).max(5000).default(80),
  /** Amplitude of the partials halfway between the harmonics (period doubling). */
  subharmonic: createContourSchema(0, 1).default(0),
  fm: frequencyModulationSchema.default({ rateHz: 1, depthHz: 0 }),
  am: amplitudeModulationSchema.default({ rateHz: 1, depth: 0 }),
});

/** One layer, or several that are mixed: simultaneous tones, or the parts of a compound note. */
const syllableSchema = z.preprocess((layers) => [layers].flat(), z.array(layerSchema).min(1));

/** A nested sequence. Its contours run from the first repetition to the last. */
export type Group = {
  play: Sequence;
  repeat?: number;
  gainDb?: Contour;
  /** Transposes `pitchHz`; `spectrumDb` stays fixed. */
  semitones?: Contour;
  /** Multiplies syllable durations. */
  durationScale?: Contour;
  /** Multiplies pauses. */
  pauseScale?: Contour;
};

/** A string lists syllable names, phrase names and pauses in milliseconds: `"tea 90 cher 180"`. */
export type Sequence = string | (string | Group)[];

const groupSchema: z.ZodType<Group> = z.strictObject({
  play: z.lazy(() => sequenceSchema),
  repeat: z.number().int().min(1).optional(),
  gainDb: createContourSchema(-60, 20).optional(),
  semitones: createContourSchema(-24, 24).optional(),
  durationScale: createContourSchema(0.1, 10).optional(),
  pauseScale: createContourSchema(0, 50).optional(),
});

const sequenceSchema = z.union([z.string(), z.array(z.union([z.string(), groupSchema])).min(1)]);

/** Maximum random deviation of each syllable and pause, in both directions. */
const variationSchema = z.strictObject({
  semitones: z.number().min(0).default(0.15),
  gainDb: z.number().min(0).default(1.5),
  /** Fraction of the duration. */
  timing: z.number().min(0).max(0.5).default(0.04),
});

const recordingSchema = z.strictObject({
  /** Drumming and other territorial instrumental sounds count as `song`. */
  type: z.enum(['song', 'call']),
  variation: variationSchema.default({}),
  play: sequenceSchema,
});

export const synthesisConfigSchema = z.strictObject({
  syllables: z.record(syllableSchema),
  /** Named sequences, for reuse in recordings and in other phrases. */
  phrases: z.record(sequenceSchema).default({}),
  /** The most characteristic sound comes first. */
  recordings: z.array(recordingSchema).min(1),
});

export type SynthesisConfig = z.infer<typeof synthesisConfigSchema>;
export type RecordingConfig = z.infer<typeof recordingSchema>;
export type Layer = z.infer<typeof layerSchema>;
