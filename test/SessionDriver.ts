import seedrandom from 'seedrandom';
import type { Bird } from '@/catalog/types';
import type { SessionRequest } from '@/quiz/createSession';
import { EMPTY_PROGRESS, reduceProgress, type Progress, type ProgressAction } from '@/quiz/progress';
import type { RandomSource } from '@/quiz/random';
import type { QuizRound, QuizSession } from '@/quiz/session';
import { DEFAULT_QUIZ_SETTINGS, type QuizSettings } from '@/quiz/settings';
import { requireCurrentRound } from './storedState';

/** Plays sessions through the app's reducer, without rendering. */
export class SessionDriver {
  progress: Progress = EMPTY_PROGRESS;
  now = new Date(2027, 3, 10, 12);
  private readonly birdsById: Map<string, Bird>;
  private readonly random: RandomSource;

  constructor(birds: readonly Bird[], seed = 1) {
    this.birdsById = new Map(birds.map((bird) => [bird.id, bird]));
    this.random = seedrandom(String(seed));
  }

  get session(): QuizSession {
    if (!this.progress.session) throw new Error('No session has been started');
    return this.progress.session;
  }

  get round(): QuizRound {
    return requireCurrentRound(this.progress);
  }

  dispatchAction(action: ProgressAction): void {
    this.progress = reduceProgress(this.progress, action, {
      birdsById: this.birdsById,
      random: this.random,
      now: this.now,
    });
  }

  startSession(request: SessionRequest): this {
    this.dispatchAction({ type: 'startSession', request });
    return this;
  }

  startQuiz(settings: Partial<QuizSettings> = {}): this {
    return this.startSession({
      mode: 'quiz',
      poolBirdIds: [...this.birdsById.keys()],
      settings: { ...DEFAULT_QUIZ_SETTINGS, ...settings },
    });
  }

  /** Checks the round and moves on to the next. */
  answerRound(selectedBirdIds = this.round.targetBirdIds): void {
    this.dispatchAction({ type: 'checkRound', answer: { selectedBirdIds } });
    this.dispatchAction({ type: 'advanceRound' });
  }

  finishSession(selectBirdIds = (round: QuizRound) => round.targetBirdIds): this {
    while (this.session.state === 'running') this.answerRound(selectBirdIds(this.round));
    return this;
  }
}
