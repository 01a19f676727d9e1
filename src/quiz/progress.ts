import { z } from 'zod/v3';
import { addRoundToConfusions, confusionsSchema, removeConfusionPair } from '@/practice/confusionPairs';
import { reviewCard, scheduleSchema, type Schedule } from '@/practice/schedule';
import { getCalendarDay } from './calendarDay';
import { createSession, type SessionRequest } from './createSession';
import { addRoundToHistory, historySchema } from './history';
import type { RoundContext } from './roundGeneration';
import { isSessionPassed } from './scoring';
import { getCurrentRound, sessionSchema, type QuizRound } from './session';
import { completeRound, reduceSession, type SessionAction } from './sessionReducer';
import { addRoundToStats, birdStatsSchema } from './statistics';

/** Everything that Check changes. It is one document, so that a round is stored whole or not at all. */
export const progressSchema = z.strictObject({
  /** The latest session, in any state. */
  session: sessionSchema.nullable(),
  stats: birdStatsSchema,
  history: historySchema,
  schedule: scheduleSchema,
  confusions: confusionsSchema,
});

export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = {
  session: null,
  stats: {},
  history: [],
  schedule: {},
  confusions: [],
};

/** `selectedBirdIds` is empty for "I don't know". */
type RoundAnswer = Pick<QuizRound, 'selectedBirdIds' | 'typedAnswer'>;

export type ProgressAction =
  | SessionAction
  | { type: 'startSession'; request: SessionRequest }
  | { type: 'checkRound'; answer: RoundAnswer }
  | { type: 'resetProgress' };

type ProgressEnvironment = Pick<RoundContext, 'birdsById' | 'random'> & { now: Date };

/** Returns `progress` itself when the action does not apply in its state. */
export function reduceProgress(
  progress: Progress,
  action: ProgressAction,
  environment: ProgressEnvironment,
): Progress {
  const context = { ...environment, stats: progress.stats, schedule: progress.schedule };
  switch (action.type) {
    case 'startSession':
      return { ...progress, session: createSession(action.request, context, environment.now) };
    case 'checkRound':
      return checkRound(progress, action.answer, environment);
    case 'resetProgress':
      return EMPTY_PROGRESS;
    default: {
      const session = progress.session && reduceSession(progress.session, action, context);
      return session === progress.session ? progress : { ...progress, session };
    }
  }
}

function checkRound(progress: Progress, answer: RoundAnswer, environment: ProgressEnvironment): Progress {
  if (progress.session?.state !== 'running') return progress;
  const currentRound = getCurrentRound(progress.session);
  if (!currentRound || currentRound.checked) return progress;

  const round = { ...currentRound, ...answer, checked: true };
  const today = getCalendarDay(environment.now);
  const isPairDrill = progress.session.mode === 'pairDrill';
  const stats = addRoundToStats(progress.stats, round, environment.now);
  const history = addRoundToHistory(progress.history, round, today);
  const schedule = isPairDrill ? progress.schedule : addRoundToSchedule(progress.schedule, round, today);
  const session = completeRound(progress.session, round, { ...environment, stats, schedule });

  let { confusions } = progress;
  if (!isPairDrill) confusions = addRoundToConfusions(confusions, round);
  else if (isSessionPassed(session)) confusions = removeConfusionPair(confusions, session.poolBirdIds);

  return { session, stats, history, schedule, confusions };
}

function addRoundToSchedule(schedule: Schedule, round: QuizRound, today: number): Schedule {
  const [birdId] = round.targetBirdIds;
  if (!birdId || round.targetBirdIds.length > 1) return schedule;
  return {
    ...schedule,
    [birdId]: reviewCard(schedule[birdId], round.selectedBirdIds.includes(birdId), today),
  };
}
