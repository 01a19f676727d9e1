import type { BirdList } from '@/practice/birdLists';
import { EMPTY_PROGRESS, progressSchema, type Progress } from '@/quiz/progress';
import { getCurrentRound, type QuizRound } from '@/quiz/session';
import { DEFAULT_QUIZ_SETTINGS, type QuizSettings } from '@/quiz/settings';
import { DEFAULT_APP_SETTINGS, type AppSettings } from '@/storage/appSettings';
import { DOCUMENTS } from '@/storage/appStorage';

/** What is stored before the app starts. An empty object is a fresh install. */
export type StoredState = {
  settings?: Partial<AppSettings>;
  quiz?: Partial<QuizSettings>;
  progress?: Partial<Progress>;
  lists?: BirdList[];
};

/** Returns key-value entries. */
export function serializeDocuments({ settings, quiz, progress, lists }: StoredState): [string, string][] {
  const entries: [string, object][] = [];
  if (settings || quiz) {
    const quizSettings = { ...DEFAULT_QUIZ_SETTINGS, ...quiz };
    entries.push([
      DOCUMENTS.settings.key,
      { ...DEFAULT_APP_SETTINGS, headphoneNoticeShown: true, quiz: quizSettings, ...settings },
    ]);
  }
  if (progress) entries.push([DOCUMENTS.progress.key, { ...EMPTY_PROGRESS, ...progress }]);
  if (lists) entries.push([DOCUMENTS.lists.key, lists]);
  return entries.map(([key, value]) => [key, JSON.stringify(value)]);
}

export function parseStoredProgress(json: string | null | undefined): Progress {
  return progressSchema.parse(JSON.parse(json ?? 'null'));
}

export function requireCurrentRound({ session }: Progress): QuizRound {
  const round = session && getCurrentRound(session);
  if (!round) throw new Error(`No round at currentRound=${session?.currentRound}`);
  return round;
}
