import { fsrs, Rating, S_MIN } from 'ts-fsrs';
import { z } from 'zod/v3';
import type { BirdFacts } from '@/catalog/types';

export const MASTERY_DAY_COUNT = 3;

/** Days are local calendar days; see `getCalendarDay`. */
const reviewCardSchema = z.strictObject({
  stability: z.number().min(S_MIN),
  difficulty: z.number().min(1),
  reviewDay: z.number().int(),
  dueDay: z.number().int(),
  /** Different days with a correct answer since the last miss. */
  streak: z.number().int().nonnegative(),
});

/** Keyed by bird id. A new bird has no entry. */
export const scheduleSchema = z.record(reviewCardSchema);

export type ReviewCard = z.infer<typeof reviewCardSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
type MasteryLevel = 'new' | 'learning' | 'mastered';

// The default retention of 0.9 leaves 46 days after a bird's third correct answer, which is most of a spring.
const scheduler = fsrs({ request_retention: 0.93, maximum_interval: 180 });

export function reviewCard(card: ReviewCard | undefined, isCorrect: boolean, today: number): ReviewCard {
  // Travelling west or resetting the clock can make `today` earlier than the last review.
  const elapsedDays = card ? Math.max(0, today - card.reviewDay) : 0;
  const grade = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(card ?? null, elapsedDays, grade);
  const previousStreak = card?.streak ?? 0;
  const streakIfCorrect = elapsedDays > 0 ? previousStreak + 1 : Math.max(previousStreak, 1);
  return {
    stability,
    difficulty,
    // A day that comes twice through a time zone change must not count twice.
    reviewDay: card?.reviewDay === today + 1 ? card.reviewDay : today,
    dueDay: today + (isCorrect ? scheduler.next_interval(stability, elapsedDays) : 1),
    streak: isCorrect ? streakIfCorrect : 0,
  };
}

export function getMasteryLevel(card: ReviewCard | undefined): MasteryLevel {
  if (!card) return 'new';
  return card.streak >= MASTERY_DAY_COUNT ? 'mastered' : 'learning';
}

export function countMasteryLevels(
  birds: readonly BirdFacts[],
  schedule: Schedule,
): Record<MasteryLevel, number> {
  const counts = { new: 0, learning: 0, mastered: 0 };
  for (const bird of birds) counts[getMasteryLevel(schedule[bird.id])] += 1;
  return counts;
}
