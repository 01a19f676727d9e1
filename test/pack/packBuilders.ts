import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MEDIA_INDEX_PATH, type MediaIndex, PROJECT_LICENSE } from '@/catalog/mediaIndex';
import type { PackManifest } from '@/pack/manifest';
import { listMediaPaths } from '@/pack/mediaFiles';

const MEDIA_FILE_BYTES = 1000;

/** File contents by path. */
export type PackFiles = Record<string, string>;

export function calculateSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Gives each bird four files: image.webp, thumbnail.webp, song.mp3 and song.webp. */
export function buildPackMedia(birdIds: string[]): MediaIndex {
  return {
    images: birdIds.map((birdId) => ({
      birdId,
      imageFile: `${birdId}/image.webp`,
      thumbnailFile: `${birdId}/thumbnail.webp`,
      imageOrigin: 'illustration',
      imageCredit: 'Pirol',
      imageLicense: PROJECT_LICENSE,
      imageSourceUrl: null,
      imageAspectRatio: 1.5,
      focusX: 0.5,
      focusY: 0.5,
    })),
    recordings: birdIds.map((birdId) => ({
      id: `${birdId}-song`,
      birdId,
      file: `${birdId}/song.mp3`,
      durationSec: 10,
      type: 'song',
      origin: 'synthesized',
      credit: 'Pirol',
      license: PROJECT_LICENSE,
      sourceUrl: null,
      spectrogramFile: `${birdId}/song.webp`,
      spectrogramMaxHz: 10_000,
    })),
  };
}

/** Returns the media index and one 1000-byte file for each of its paths, unique to `contentVersion`. */
export function buildPackFiles(media: MediaIndex, contentVersion: number): PackFiles {
  const files: PackFiles = { [MEDIA_INDEX_PATH]: JSON.stringify(media) };
  for (const path of listMediaPaths(media))
    files[path] = `v${contentVersion}/${path}`.padEnd(MEDIA_FILE_BYTES);
  return files;
}

export function buildManifest(files: PackFiles, contentVersion: number): PackManifest {
  return {
    contentVersion,
    files: Object.entries(files).map(([path, content]) => ({
      path,
      bytes: Buffer.byteLength(content),
      sha256: calculateSha256(content),
    })),
  };
}

export function writeFiles(directory: string, files: PackFiles): void {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
}

/** Writes the URL layout of a pack: manifest.json and v<contentVersion>/<path>. */
export function writePack(packDirectory: string, files: PackFiles, contentVersion: number): void {
  writeFiles(join(packDirectory, `v${contentVersion}`), files);
  writeFiles(packDirectory, { 'manifest.json': JSON.stringify(buildManifest(files, contentVersion)) });
}
