import fs from 'node:fs';
import path from 'node:path';
import type { MediaIndex, RecordingEntry, RecordingType } from '@/catalog/mediaIndex';
import { listMediaPaths, mergeMedia, readBirdMedia } from './mediaDirectory';

export type MediaDirectories = {
  builtinDirectory: string;
  /** null selects built-in media only. */
  importedDirectory: string | null;
};

export type MediaSelection = MediaIndex & { files: { path: string; absolutePath: string }[] };

function locateFiles(mediaDirectory: string, media: MediaIndex): MediaSelection {
  const files = listMediaPaths(media).map((mediaPath) => ({
    path: mediaPath,
    absolutePath: path.resolve(mediaDirectory, mediaPath),
  }));
  return { ...media, files };
}

function sortByPrimaryType(recordings: RecordingEntry[], primaryType?: RecordingType): RecordingEntry[] {
  return [
    ...recordings.filter(({ type }) => type === primaryType),
    ...recordings.filter(({ type }) => type !== primaryType),
  ];
}

/** Prefers imported to built-in media, separately for the image and the recordings. */
export function selectBirdMedia(
  birdId: string,
  { builtinDirectory, importedDirectory }: MediaDirectories,
): MediaSelection {
  const readCandidate = (directory: string) => ({ directory, ...readBirdMedia(directory, birdId) });
  const builtin = readCandidate(builtinDirectory);
  const preferred = importedDirectory === null ? builtin : readCandidate(importedDirectory);
  const imageSource = preferred.images.length > 0 ? preferred : builtin;
  const recordingSource = preferred.recordings.length > 0 ? preferred : builtin;
  const recordings = sortByPrimaryType(recordingSource.recordings, builtin.recordings[0]?.type);

  return mergeMedia([
    locateFiles(imageSource.directory, { images: imageSource.images, recordings: [] }),
    locateFiles(recordingSource.directory, { images: [], recordings }),
  ]);
}

/** Returns what one bird's selection lacks, such as `['image']`. */
export function listMissingMedia({ images, recordings, files }: MediaSelection): string[] {
  return [
    ...(images.length === 0 ? ['image'] : []),
    ...(recordings.length === 0 ? ['recording'] : []),
    ...files.filter((file) => !fs.existsSync(file.absolutePath)).map((file) => `file ${file.absolutePath}`),
  ];
}
