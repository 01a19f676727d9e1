import fs from 'node:fs';
import path from 'node:path';
import { type MediaIndex, mediaIndexSchema } from '@/catalog/mediaIndex';
import { readJsonFile, removeEntriesExcept, serializeJson, writeFileIfChanged } from './files';

/** Each bird has its own index, so that changes to different birds never touch the same file. */
const BIRD_INDEX_NAME = 'index.json';

/** `path` is a file path of a MediaIndex. */
export type MediaFile = { path: string; content: Buffer };
export type ConvertedMedia = MediaIndex & { files: MediaFile[] };

export function listMediaPaths({ images, recordings }: MediaIndex): string[] {
  return [
    ...images.flatMap((image) => [image.imageFile, image.thumbnailFile]),
    ...recordings.flatMap((recording) => [recording.file, recording.spectrogramFile]),
  ];
}

export function mergeMedia<File>(parts: (MediaIndex & { files: File[] })[]): MediaIndex & { files: File[] } {
  return {
    images: parts.flatMap(({ images }) => images),
    recordings: parts.flatMap(({ recordings }) => recordings),
    files: parts.flatMap(({ files }) => files),
  };
}

/** Returns an empty index for a bird that `mediaDirectory` does not contain. */
export function readBirdMedia(mediaDirectory: string, birdId: string): MediaIndex {
  const indexPath = path.join(mediaDirectory, birdId, BIRD_INDEX_NAME);
  return fs.existsSync(indexPath)
    ? readJsonFile(indexPath, mediaIndexSchema)
    : { images: [], recordings: [] };
}

/** Replaces the bird's image, its recordings or both; an empty list in `update` keeps the stored one. */
export function updateBirdMedia(mediaDirectory: string, birdId: string, update: ConvertedMedia): void {
  const stored = readBirdMedia(mediaDirectory, birdId);
  const media: MediaIndex = {
    images: update.images.length > 0 ? update.images : stored.images,
    recordings: update.recordings.length > 0 ? update.recordings : stored.recordings,
  };
  const birdDirectory = path.join(mediaDirectory, birdId);
  const fileNames = listMediaPaths(media).map((mediaPath) => path.basename(mediaPath));

  for (const file of update.files) writeFileIfChanged(path.join(mediaDirectory, file.path), file.content);
  writeFileIfChanged(path.join(birdDirectory, BIRD_INDEX_NAME), serializeJson(media));
  removeEntriesExcept(birdDirectory, [BIRD_INDEX_NAME, ...fileNames]);
}
