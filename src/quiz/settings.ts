import { z } from 'zod/v3';
import { RECORDING_TYPES } from '@/catalog/mediaIndex';
import type { Bird, Recording } from '@/catalog/types';

export const SIMULTANEOUS_RANGE = { min: 1, max: 6 };
export const CHOICES_RANGE = { min: 4, max: 12 };
export const ROUNDS_RANGE = { min: 5, max: 50 };
/** `null` is unlimited. */
export const REPLAY_LIMITS = [0, 1, 2, 3, null];
export const RECORDING_FILTERS = ['all', ...RECORDING_TYPES] as const;

export const QUIZ_PRESETS = [
  { id: 'easy', simultaneous: 1, choices: 4 },
  { id: 'medium', simultaneous: 2, choices: 6 },
  { id: 'hard', simultaneous: 4, choices: 9 },
  { id: 'expert', simultaneous: 6, choices: 12 },
] as const;

export const quizSettingsSchema = z.strictObject({
  simultaneous: z.number().int().min(SIMULTANEOUS_RANGE.min).max(SIMULTANEOUS_RANGE.max),
  choices: z.number().int().min(CHOICES_RANGE.min).max(CHOICES_RANGE.max),
  rounds: z.number().int().min(ROUNDS_RANGE.min).max(ROUNDS_RANGE.max),
  pool: z.union([z.literal('all'), z.array(z.string())]),
  /** The last selection in the pool picker, kept while `pool` is 'all'. */
  customPool: z.array(z.string()),
  /** While this bird list exists, it replaces `pool`. */
  listId: z.string().nullable(),
  recordingFilter: z.enum(RECORDING_FILTERS),
  showImages: z.boolean(),
  replays: z.number().int().nonnegative().nullable(),
});

export type QuizSettings = z.infer<typeof quizSettingsSchema>;
export type RecordingFilter = QuizSettings['recordingFilter'];

export const DEFAULT_QUIZ_SETTINGS: QuizSettings = {
  simultaneous: 1,
  choices: 4,
  rounds: 10,
  pool: 'all',
  customPool: [],
  listId: null,
  recordingFilter: 'all',
  showImages: true,
  replays: null,
};

/** Applies `changes` and raises `choices` to `simultaneous` where it is lower. */
export function mergeQuizSettings(settings: QuizSettings, changes: Partial<QuizSettings>): QuizSettings {
  const merged = { ...settings, ...changes };
  return { ...merged, choices: Math.max(merged.choices, merged.simultaneous) };
}

export function filterRecordings(bird: Bird, filter: RecordingFilter): Recording[] {
  return bird.recordings.filter((recording) => filter === 'all' || recording.type === filter);
}

export function selectBirdsWithRecordings(birds: readonly Bird[], filter: RecordingFilter): Bird[] {
  return birds.filter((bird) => filterRecordings(bird, filter).length > 0);
}

/** Returns the playable birds of `pool`, in the order of `birds`. */
export function selectPoolBirds(birds: readonly Bird[], pool: QuizSettings['pool']): readonly Bird[] {
  if (pool === 'all') return birds;
  const poolBirdIds = new Set(pool);
  return birds.filter((bird) => poolBirdIds.has(bird.id));
}
