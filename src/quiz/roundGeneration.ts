import { resolveBirdIds } from '@/catalog/availability';
import type { Bird } from '@/catalog/types';
import { selectDistractors } from '@/practice/distractors';
import type { Schedule } from '@/practice/schedule';
import { sampleItems, shuffleItems, type RandomSource } from './random';
import { getSessionRules, type QuizRound, type QuizSession } from './session';
import { filterRecordings, type QuizSettings, type RecordingFilter } from './settings';
import type { BirdStats } from './statistics';

const MAX_OFFSET_SEC = 2;
/** An offset leaves at least this much of a short recording before its first loop. */
const MIN_REMAINING_SEC = 2;

export type RoundContext = {
  birdsById: ReadonlyMap<string, Bird>;
  stats: BirdStats;
  schedule: Schedule;
  random: RandomSource;
};

type RoundBirds = { targets: Bird[]; choices: Bird[] };

/** Appends the next round, or finishes the session when it is complete or too few birds remain. */
export function appendNextRound(session: QuizSession, context: RoundContext): QuizSession {
  const { birdsById, schedule, random } = context;
  const resolveUsableBirds = (birdIds: string[]) =>
    resolveBirdIds(birdIds, birdsById).filter((bird) => !session.excludedBirdIds.includes(bird.id));

  if (session.rounds.length >= getSessionRules(session).rounds) return { ...session, state: 'finished' };
  const endedSession: QuizSession = { ...session, state: 'finished', endedEarly: true };

  if (session.mode === 'quiz') {
    const pool = resolveUsableBirds(session.poolBirdIds);
    if (pool.length < session.settings.choices) return endedSession;
    const previousTargetIds = session.rounds.at(-1)?.targetBirdIds ?? [];
    return appendRound(session, drawQuizBirds(pool, session.settings, previousTargetIds, random), context);
  }

  if (session.mode === 'pairDrill') {
    const pair = resolveUsableBirds(session.poolBirdIds);
    if (pair.length < 2) return endedSession;
    return appendRound(session, { targets: sampleItems(pair, 1, random), choices: pair }, context);
  }

  const [target, ...queuedBirds] = resolveUsableBirds(session.targetQueue);
  if (!target) return endedSession;
  const dequeuedSession = { ...session, targetQueue: queuedBirds.map((bird) => bird.id) };
  if (session.mode === 'exam')
    return appendRound(dequeuedSession, { targets: [target], choices: [] }, context);

  const birds = resolveUsableBirds([...birdsById.keys()]);
  const distractors = selectDistractors({ target, birds, schedule, newBirdIds: session.newBirdIds, random });
  const choices = shuffleItems([target, ...distractors], random);
  return appendRound(dequeuedSession, { targets: [target], choices }, context);
}

function drawQuizBirds(
  pool: Bird[],
  { simultaneous, choices }: QuizSettings,
  previousTargetIds: string[],
  random: RandomSource,
): RoundBirds {
  const isPreviousTarget = (bird: Bird) => previousTargetIds.includes(bird.id);
  const targets = sampleItems(pool, simultaneous, random);
  if (targets.every(isPreviousTarget)) {
    // Replacing one target needs no retry loop. Without a replacement, only this target set exists.
    const [replacement] = sampleItems(
      pool.filter((bird) => !isPreviousTarget(bird)),
      1,
      random,
    );
    if (replacement) targets[0] = replacement;
  }
  const nonTargets = pool.filter((bird) => !targets.includes(bird));
  const distractors = sampleItems(nonTargets, choices - simultaneous, random);
  return { targets, choices: shuffleItems([...targets, ...distractors], random) };
}

function appendRound(
  session: QuizSession,
  { targets, choices }: RoundBirds,
  context: RoundContext,
): QuizSession {
  const tracks = targets.map((bird) => {
    const recording = drawRecording(bird, getSessionRules(session).recordingFilter, context);
    // An exam does not loop, so an offset would cut off the start of the recording.
    const maxOffsetSec =
      session.mode === 'exam' ? 0 : Math.min(MAX_OFFSET_SEC, recording.durationSec - MIN_REMAINING_SEC);
    const offsetSec = Math.floor(context.random() * Math.max(0, maxOffsetSec) * 100) / 100;
    return { birdId: bird.id, recordingId: recording.id, offsetSec };
  });
  const round: QuizRound = {
    sessionId: session.id,
    index: session.rounds.length,
    targetBirdIds: targets.map((bird) => bird.id),
    choiceBirdIds: choices.map((bird) => bird.id),
    selectedBirdIds: [],
    tracks,
    replaysUsed: 0,
    checked: false,
  };
  return { ...session, rounds: [...session.rounds, round] };
}

function drawRecording(bird: Bird, filter: RecordingFilter, { stats, random }: RoundContext) {
  const recordings = shuffleItems(filterRecordings(bird, filter), random);
  const lastRecordingId = stats[bird.id]?.lastRecordingId;
  return recordings.find(({ id }) => id !== lastRecordingId) ?? recordings[0] ?? bird.recordings[0];
}
