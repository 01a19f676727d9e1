import { createTargetQueue, type PracticePlan } from '@/practice/practicePlan';
import { createId, sampleItems } from './random';
import { appendNextRound, type RoundContext } from './roundGeneration';
import type { BaseSession, QuizSession } from './session';
import type { QuizSettings } from './settings';

export type SessionRequest =
  | { mode: 'quiz'; poolBirdIds: string[]; settings: QuizSettings }
  | { mode: 'pairDrill'; poolBirdIds: string[] }
  | { mode: 'exam'; poolBirdIds: string[]; questionCount: number }
  | { mode: 'practice'; plan: PracticePlan };

/** Creates a session with its first round. */
export function createSession(request: SessionRequest, context: RoundContext, now: Date): QuizSession {
  const { random } = context;
  const base: Omit<BaseSession, 'poolBirdIds'> = {
    id: createId(now, random),
    startedAt: now.toISOString(),
    state: 'running',
    currentRound: 0,
    score: 0,
    rounds: [],
    excludedBirdIds: [],
    endedEarly: false,
  };

  switch (request.mode) {
    case 'quiz':
    case 'pairDrill':
      return appendNextRound({ ...base, ...request }, context);
    case 'exam':
      return appendNextRound(
        { ...base, ...request, targetQueue: sampleItems(request.poolBirdIds, request.questionCount, random) },
        context,
      );
    case 'practice': {
      const { reviewBirdIds, newBirdIds } = request.plan;
      const poolBirdIds = [...reviewBirdIds, ...newBirdIds];
      const targetQueue = createTargetQueue(request.plan, random);
      return appendNextRound(
        { ...base, mode: 'practice', poolBirdIds, targetQueue, newBirdIds, introducedBirdIds: [] },
        context,
      );
    }
  }
}

/** Returns the request for another session with the same birds and settings. */
export function createRepeatRequest(session: Exclude<QuizSession, { mode: 'practice' }>): SessionRequest {
  const { poolBirdIds } = session;
  if (session.mode === 'quiz') return { mode: 'quiz', poolBirdIds, settings: session.settings };
  if (session.mode === 'exam') return { mode: 'exam', poolBirdIds, questionCount: session.questionCount };
  return { mode: 'pairDrill', poolBirdIds };
}
