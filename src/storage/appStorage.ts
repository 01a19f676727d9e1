import { z } from 'zod/v3';
import { birdListSchema, type BirdList } from '@/practice/birdLists';
import { EMPTY_PROGRESS, progressSchema, type Progress } from '@/quiz/progress';
import { appSettingsSchema, DEFAULT_APP_SETTINGS, type AppSettings } from './appSettings';
import { addLogEntry, errorLogSchema, type ErrorLog, type LogError } from './errorLog';
import { StoredDocument, type KeyValueStore } from './StoredDocument';

export const DOCUMENTS = {
  settings: { key: 'pirol.settings.v1', schema: appSettingsSchema, defaultValue: DEFAULT_APP_SETTINGS },
  progress: { key: 'pirol.progress.v1', schema: progressSchema, defaultValue: EMPTY_PROGRESS },
  lists: { key: 'pirol.lists.v1', schema: z.array(birdListSchema), defaultValue: [] },
  errorLog: { key: 'pirol.errorLog.v1', schema: errorLogSchema, defaultValue: [] },
};

export type AppStorage = {
  settings: StoredDocument<AppSettings>;
  progress: StoredDocument<Progress>;
  lists: StoredDocument<BirdList[]>;
  errorLog: StoredDocument<ErrorLog>;
  logError: LogError;
  /** Settings, progress or lists were corrupt at this start and were reset after a backup. */
  hadCorruptData: boolean;
};

export async function loadAppStorage(keyValueStore: KeyValueStore, getNow: () => Date): Promise<AppStorage> {
  // The log's own errors use setState, which does not write: a failing write would log itself forever.
  const errorLog: StoredDocument<ErrorLog> = new StoredDocument(
    DOCUMENTS.errorLog,
    keyValueStore,
    (message, cause) => errorLog.setState(addLogEntry(errorLog.getState(), message, cause, getNow())),
  );
  await errorLog.load(getNow());
  const logError: LogError = (message, cause) =>
    errorLog.update((log) => addLogEntry(log, message, cause, getNow()));

  const settings = new StoredDocument(DOCUMENTS.settings, keyValueStore, logError);
  const progress = new StoredDocument(DOCUMENTS.progress, keyValueStore, logError);
  const lists = new StoredDocument(DOCUMENTS.lists, keyValueStore, logError);
  const results = await Promise.all([settings, progress, lists].map((document) => document.load(getNow())));
  return { settings, progress, lists, errorLog, logError, hadCorruptData: results.includes('corrupt') };
}
