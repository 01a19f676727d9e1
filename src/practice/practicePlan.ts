import { getMonth } from '@/catalog/months';
import type { BirdFacts } from '@/catalog/types';
import { getCalendarDay } from '@/quiz/calendarDay';
import { shuffleItems, type RandomSource } from '@/quiz/random';
import type { QuizRound } from '@/quiz/session';
import type { BirdStats } from '@/quiz/statistics';
import type { Schedule } from './schedule';

const MAX_REVIEW_COUNT = 16;
const MAX_NEW_BIRD_COUNT = 3;
/** A new bird's introduction and question take about as long as this many reviews. */
const REVIEWS_PER_NEW_BIRD = 2;
/** With at most this many reviews there is time to ask each new bird twice. */
const SHORT_PLAN_REVIEW_COUNT = 6;
const MAX_ROUNDS_PER_BIRD = 4;
/** Rounds between a miss and that bird's return. */
const REQUEUE_GAP = 2;
const SECONDS_PER_ROUND = 12;
const SECONDS_PER_INTRODUCTION = 15;

export type PracticePlan = { reviewBirdIds: string[]; newBirdIds: string[] };

/**
 * Plans about three minutes: the most overdue birds, then as many new birds as still fit.
 * A due bird that was never identified is introduced like a new one, ahead of the others.
 */
export function planDailyPractice(
  birds: readonly BirdFacts[],
  { schedule, stats }: { schedule: Schedule; stats: BirdStats },
  now: Date,
): PracticePlan {
  const today = getCalendarDay(now);
  const month = getMonth(now);
  const getDueDay = (bird: BirdFacts) => schedule[bird.id]?.dueDay ?? Infinity;
  const isUnidentified = (bird: BirdFacts) => stats[bird.id]?.correct === 0;

  const dueBirds = birds
    .filter((bird) => getDueDay(bird) <= today)
    .sort((first, second) => getDueDay(first) - getDueDay(second));
  const reviewBirds = dueBirds.filter((bird) => !isUnidentified(bird)).slice(0, MAX_REVIEW_COUNT);
  const newBirdCapacity = Math.floor((MAX_REVIEW_COUNT - reviewBirds.length) / REVIEWS_PER_NEW_BIRD);
  const unscheduledBirds = birds.filter((bird) => !schedule[bird.id]);
  const newBirds = [
    ...sortByPriority(dueBirds.filter(isUnidentified), month),
    ...sortByPriority(unscheduledBirds, month),
  ].slice(0, Math.min(MAX_NEW_BIRD_COUNT, newBirdCapacity));
  return { reviewBirdIds: reviewBirds.map((bird) => bird.id), newBirdIds: newBirds.map((bird) => bird.id) };
}

/** Sorts birds that sing in `month` first, then those present in it, each group by `learningOrder`. */
function sortByPriority(birds: BirdFacts[], month: number): BirdFacts[] {
  const getSeasonRank = (bird: BirdFacts) => {
    if (bird.singingMonths.includes(month)) return 0;
    return bird.presentMonths.includes(month) ? 1 : 2;
  };
  return [...birds].sort(
    (first, second) =>
      getSeasonRank(first) - getSeasonRank(second) || first.learningOrder - second.learningOrder,
  );
}

export function estimateMinutes(plan: PracticePlan): number {
  const { reviewBirdIds, newBirdIds } = plan;
  const roundCount = reviewBirdIds.length + newBirdIds.length * countNewBirdPasses(plan);
  const seconds = roundCount * SECONDS_PER_ROUND + newBirdIds.length * SECONDS_PER_INTRODUCTION;
  return Math.max(1, Math.round(seconds / 60));
}

export function createTargetQueue(plan: PracticePlan, random: RandomSource): string[] {
  const firstPass = [...shuffleItems(plan.reviewBirdIds, random), ...shuffleItems(plan.newBirdIds, random)];
  if (countNewBirdPasses(plan) === 1) return firstPass;
  const secondPass = shuffleItems(plan.newBirdIds, random);
  // Avoids the same bird twice in a row.
  if (secondPass[0] === firstPass.at(-1)) secondPass.reverse();
  return [...firstPass, ...secondPass];
}

function countNewBirdPasses(plan: PracticePlan): number {
  return plan.reviewBirdIds.length <= SHORT_PLAN_REVIEW_COUNT ? 2 : 1;
}

/** Queues a missed bird again. The limit per bird ends a session in which every answer is wrong. */
export function requeueBird(targetQueue: string[], birdId: string, rounds: readonly QuizRound[]): string[] {
  const sessionTargets = [...rounds.flatMap((round) => round.targetBirdIds), ...targetQueue];
  if (sessionTargets.filter((id) => id === birdId).length >= MAX_ROUNDS_PER_BIRD) return targetQueue;
  return [...targetQueue.slice(0, REQUEUE_GAP), birdId, ...targetQueue.slice(REQUEUE_GAP)];
}
