import fs from 'node:fs';
import path from 'node:path';
import { downloadFile } from './downloadFile';
import { type Pin, readPinnedSources } from './pinnedSources';
import { type ProgressListener, settleWithProgress } from './progress';
import { writeSourceLists } from './sourceEntries';

const DOWNLOAD_CONCURRENCY = 4;
const STALL_TIMEOUT_MS = 30_000;

type DownloadOptions = { contentDirectory: string; cacheDirectory: string; onProgress?: ProgressListener };

/** Makes `cacheDirectory` a source directory that lists every pinned file whose download was verified. */
export async function downloadSources({
  contentDirectory,
  cacheDirectory,
  onProgress,
}: DownloadOptions): Promise<{ fileCount: number; errors: string[] }> {
  const { recordings, images } = readPinnedSources(contentDirectory);
  // Several excerpts can share one file, which must have a single writer.
  const pinBySha256 = new Map([...recordings, ...images].map((pin) => [pin.sha256, pin]));

  fs.mkdirSync(cacheDirectory, { recursive: true });
  const { successes, failures } = await settleWithProgress(
    [...pinBySha256.values()],
    (pin) => downloadFile(pin, path.join(cacheDirectory, pin.sha256), STALL_TIMEOUT_MS),
    { concurrency: DOWNLOAD_CONCURRENCY, onProgress },
  );

  const verifiedHashes = new Set(successes.map(({ item }) => item.sha256));
  function listVerifiedEntries<Entry extends Pin>(pins: Entry[]) {
    return pins.filter((pin) => verifiedHashes.has(pin.sha256)).map((pin) => ({ ...pin, file: pin.sha256 }));
  }
  writeSourceLists(cacheDirectory, {
    recordings: listVerifiedEntries(recordings),
    images: listVerifiedEntries(images),
  });

  return {
    fileCount: successes.length,
    errors: failures.map(({ item, message }) => `birdId=${item.birdId} url=${item.url}: ${message}`),
  };
}
