import { toggleBirdId } from '@/practice/birdLists';
import { requeueBird } from '@/practice/practicePlan';
import { appendNextRound, type RoundContext } from './roundGeneration';
import { calculateRoundScore, listBirdIdsByOutcome } from './scoring';
import { countRemainingReplays, getCurrentRound, type QuizRound, type QuizSession } from './session';

export type SessionAction =
  | { type: 'toggleAnswer'; birdId: string }
  | { type: 'countReplay' }
  | { type: 'completeIntroduction'; birdId: string }
  | { type: 'excludeBird'; birdId: string }
  | { type: 'advanceRound' }
  | { type: 'abandonSession' };

/** Returns `session` itself when the action does not apply in its state. */
export function reduceSession(
  session: QuizSession,
  action: SessionAction,
  context: RoundContext,
): QuizSession {
  const round = getCurrentRound(session);
  if (session.state !== 'running' || !round) return session;
  const checkedRounds = session.rounds.filter(({ checked }) => checked);

  switch (action.type) {
    case 'toggleAnswer':
      return round.checked ? session : replaceRound(session, toggleAnswer(round, action.birdId));
    case 'countReplay':
      if (round.checked || countRemainingReplays(session, round) <= 0) return session;
      return replaceRound(session, { ...round, replaysUsed: round.replaysUsed + 1 });
    case 'completeIntroduction':
      if (session.mode !== 'practice') return session;
      return { ...session, introducedBirdIds: [...session.introducedBirdIds, action.birdId] };
    case 'excludeBird': {
      const excludedBirdIds = [...session.excludedBirdIds, action.birdId];
      return appendNextRound({ ...session, excludedBirdIds, rounds: checkedRounds }, context);
    }
    case 'advanceRound':
      return round.checked ? { ...session, currentRound: session.currentRound + 1 } : session;
    case 'abandonSession':
      return { ...session, state: 'abandoned', rounds: checkedRounds };
  }
}

/** Stores and scores `checkedRound`, then draws the next round or finishes the session. */
export function completeRound(
  session: QuizSession,
  checkedRound: QuizRound,
  context: RoundContext,
): QuizSession {
  const scored = {
    ...replaceRound(session, checkedRound),
    score: session.score + calculateRoundScore(checkedRound),
  };
  const [missedBirdId] = listBirdIdsByOutcome(checkedRound, 'missed');
  if (scored.mode === 'practice' && missedBirdId) {
    scored.targetQueue = requeueBird(scored.targetQueue, missedBirdId, scored.rounds);
  }
  return appendNextRound(scored, context);
}

/** A full selection takes no further bird. In a round with one target, a new bird replaces the selection. */
export function isSelectionRejected({ targetBirdIds, selectedBirdIds }: QuizRound, birdId: string): boolean {
  const isFull = selectedBirdIds.length === targetBirdIds.length;
  return isFull && targetBirdIds.length > 1 && !selectedBirdIds.includes(birdId);
}

function toggleAnswer(round: QuizRound, birdId: string): QuizRound {
  if (isSelectionRejected(round, birdId)) return round;
  return {
    ...round,
    selectedBirdIds: toggleBirdId(round.selectedBirdIds, birdId).slice(-round.targetBirdIds.length),
  };
}

function replaceRound(session: QuizSession, round: QuizRound): QuizSession {
  return {
    ...session,
    rounds: session.rounds.map((existing) => (existing.index === round.index ? round : existing)),
  };
}
