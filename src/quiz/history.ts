import { z } from 'zod/v3';
import { calculatePercentage, listBirdIdsByOutcome } from './scoring';
import type { QuizRound } from './session';

const MAX_HISTORY_LENGTH = 120;
const DAYS_PER_WEEK = 7;

/** Played and identified targets per calendar day. */
export const historySchema = z.array(
  z.strictObject({ day: z.number().int(), played: z.number().int(), correct: z.number().int() }),
);

type History = z.infer<typeof historySchema>;

export function addRoundToHistory(history: History, round: QuizRound, today: number): History {
  const { played, correct } = history.find((entry) => entry.day === today) ?? { played: 0, correct: 0 };
  const todayEntry = {
    day: today,
    played: played + round.targetBirdIds.length,
    correct: correct + listBirdIdsByOutcome(round, 'correct').length,
  };
  return [...history.filter((entry) => entry.day !== today), todayEntry].slice(-MAX_HISTORY_LENGTH);
}

/** Returns the percentage identified in the seven days that end with `lastDay`, or `null` without a round. */
export function calculateWeekAccuracy(history: History, lastDay: number): number | null {
  const entries = history.filter(({ day }) => day <= lastDay && day > lastDay - DAYS_PER_WEEK);
  const played = entries.reduce((sum, entry) => sum + entry.played, 0);
  const correct = entries.reduce((sum, entry) => sum + entry.correct, 0);
  return calculatePercentage(correct, played);
}

/** Returns the oldest week first; the last one ends with `today`. */
export function listWeeklyAccuracy(history: History, today: number, weekCount: number) {
  return Array.from({ length: weekCount }, (_, index) => {
    const weeksAgo = weekCount - 1 - index;
    return { weeksAgo, percentage: calculateWeekAccuracy(history, today - weeksAgo * DAYS_PER_WEEK) };
  });
}
