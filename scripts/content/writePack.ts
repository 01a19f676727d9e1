import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { MEDIA_INDEX_PATH } from '@/catalog/mediaIndex';
import {
  calculateSha256,
  readJsonFile,
  removeEntriesExcept,
  serializeJson,
  writeFileIfChanged,
} from './files';
import type { MediaFile } from './mediaDirectory';
import type { MediaSelection } from './selectMedia';

const previousManifestSchema = z.object({ contentVersion: z.number(), files: z.array(z.unknown()) });

function selectContentVersion(manifestPath: string, files: unknown[], minimumVersion: number): number {
  if (!fs.existsSync(manifestPath)) return minimumVersion;
  const previous = readJsonFile(manifestPath, previousManifestSchema);
  const isUnchanged = serializeJson(previous.files).equals(serializeJson(files));
  return Math.max(minimumVersion, isUnchanged ? previous.contentVersion : previous.contentVersion + 1);
}

/** Writes manifest.json and v<contentVersion>/, and removes other versions. */
export function writePack(
  packDirectory: string,
  { files, ...media }: MediaSelection,
  minimumVersion: number,
): void {
  const packFiles: MediaFile[] = [
    { path: MEDIA_INDEX_PATH, content: serializeJson(media) },
    ...files.map((file) => ({ path: file.path, content: fs.readFileSync(file.absolutePath) })),
  ];
  const manifestFiles = packFiles.map((file) => ({
    path: file.path,
    bytes: file.content.length,
    sha256: calculateSha256(file.content),
  }));
  const manifestPath = path.join(packDirectory, 'manifest.json');
  const contentVersion = selectContentVersion(manifestPath, manifestFiles, minimumVersion);
  const versionName = `v${contentVersion}`;

  for (const file of packFiles) {
    writeFileIfChanged(path.join(packDirectory, versionName, file.path), file.content);
  }
  // The manifest follows its files, so that a running server never lists a file that it cannot serve.
  writeFileIfChanged(manifestPath, serializeJson({ contentVersion, files: manifestFiles }));
  removeEntriesExcept(packDirectory, [path.basename(manifestPath), versionName]);
}
