import { z } from 'zod/v3';
import type { Bird, Recording } from '@/catalog/types';
import { quizSettingsSchema, type QuizSettings } from './settings';

const PAIR_DRILL_ROUND_COUNT = 10;
const EXAM_PLAY_LIMIT = 2;

const birdIdsSchema = z.array(z.string());
const countSchema = z.number().int().nonnegative();

const roundSchema = z.strictObject({
  sessionId: z.string(),
  index: countSchema,
  targetBirdIds: birdIdsSchema,
  choiceBirdIds: birdIdsSchema,
  selectedBirdIds: birdIdsSchema,
  /** One per target: the recording in the mix and its start position. */
  tracks: z.array(z.strictObject({ birdId: z.string(), recordingId: z.string(), offsetSec: z.number() })),
  /** In an exam, the first play counts too. */
  replaysUsed: countSchema,
  typedAnswer: z.string().optional(),
  checked: z.boolean(),
});

const baseSessionSchema = z.strictObject({
  id: z.string(),
  startedAt: z.string().datetime(),
  state: z.enum(['running', 'finished', 'abandoned']),
  /** Index into `rounds`. */
  currentRound: countSchema,
  score: countSchema,
  /** The checked rounds and, while running, one unchecked round. Check draws it, so that its audio can preload. */
  rounds: z.array(roundSchema),
  poolBirdIds: birdIdsSchema,
  /** Birds whose recording was unreadable. */
  excludedBirdIds: birdIdsSchema,
  /** Too few birds were left to draw the next round. */
  endedEarly: z.boolean(),
});

export const sessionSchema = z
  .discriminatedUnion('mode', [
    baseSessionSchema.extend({ mode: z.literal('quiz'), settings: quizSettingsSchema }),
    baseSessionSchema.extend({ mode: z.literal('pairDrill') }),
    baseSessionSchema.extend({
      mode: z.literal('exam'),
      questionCount: countSchema,
      targetQueue: birdIdsSchema,
    }),
    baseSessionSchema.extend({
      mode: z.literal('practice'),
      targetQueue: birdIdsSchema,
      newBirdIds: birdIdsSchema,
      introducedBirdIds: birdIdsSchema,
    }),
  ])
  .refine((session) => session.state !== 'running' || session.currentRound < session.rounds.length, {
    message: 'currentRound of a running session must be an index into rounds',
  });

export type QuizRound = z.infer<typeof roundSchema>;
export type QuizSession = z.infer<typeof sessionSchema>;
export type BaseSession = z.infer<typeof baseSessionSchema>;

type SessionRules = Pick<
  QuizSettings,
  'simultaneous' | 'rounds' | 'replays' | 'showImages' | 'recordingFilter'
>;

const SINGLE_BIRD_RULES = {
  simultaneous: 1,
  replays: null,
  showImages: true,
  recordingFilter: 'all',
} as const;

export function getSessionRules(session: QuizSession): SessionRules {
  if (session.mode === 'quiz') return session.settings;
  if (session.mode === 'pairDrill') return { ...SINGLE_BIRD_RULES, rounds: PAIR_DRILL_ROUND_COUNT };
  return {
    ...SINGLE_BIRD_RULES,
    rounds: session.rounds.length + session.targetQueue.length,
    replays: session.mode === 'exam' ? EXAM_PLAY_LIMIT : null,
  };
}

export function getCurrentRound(session: QuizSession): QuizRound | undefined {
  return session.rounds[session.currentRound];
}

/** `number` starts at 1. */
export function getRoundPosition(session: QuizSession): { number: number; total: number } {
  return { number: session.currentRound + 1, total: getSessionRules(session).rounds };
}

/** Returns `Infinity` for unlimited replays. */
export function countRemainingReplays(session: QuizSession, round: QuizRound): number {
  return (getSessionRules(session).replays ?? Infinity) - round.replaysUsed;
}

/**
 * Returns the birds to introduce before `round` is played. All new birds are introduced together,
 * because a question directly after a single introduction would answer itself.
 */
export function listPendingIntroductions(session: QuizSession, round: QuizRound): string[] {
  if (session.mode !== 'practice') return [];
  if (!round.targetBirdIds.some((birdId) => session.newBirdIds.includes(birdId))) return [];
  const skippedBirdIds = [...session.introducedBirdIds, ...session.excludedBirdIds];
  return session.newBirdIds.filter((birdId) => !skippedBirdIds.includes(birdId));
}

/** Returns the recording that `tracks` plays for `bird`, or the bird's first recording. */
export function findRoundRecording(tracks: QuizRound['tracks'], bird: Bird): Recording {
  const recordingId = tracks.find((track) => track.birdId === bird.id)?.recordingId;
  return bird.recordings.find(({ id }) => id === recordingId) ?? bird.recordings[0];
}
