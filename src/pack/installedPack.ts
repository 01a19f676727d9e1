import { MEDIA_INDEX_PATH, type MediaIndex } from '@/catalog/mediaIndex';
import { isInstallRunning } from './installLock';
import { listMediaPaths, readMediaIndex } from './mediaFiles';
import { toPackError } from './packError';
import type { PackStore } from './packStore';

export type InstalledPack = { directoryName: string; media: MediaIndex; missingFiles: ReadonlySet<string> };

/**
 * Checks that each file exists, and hashes none, so that it is cheap at startup. A missing or malformed
 * media index gives empty `media`, with `MEDIA_INDEX_PATH` in `missingFiles`.
 */
export async function loadInstalledPack(store: PackStore, directoryName: string): Promise<InstalledPack> {
  try {
    const media = await findMediaIndex(store, directoryName);
    if (!media) {
      return {
        directoryName,
        media: { images: [], recordings: [] },
        missingFiles: new Set([MEDIA_INDEX_PATH]),
      };
    }
    const missingPaths = await store.findMissingFiles(directoryName, listMediaPaths(media));
    return { directoryName, media, missingFiles: new Set(missingPaths) };
  } catch (error) {
    throw toPackError(error, 'storage');
  }
}

async function findMediaIndex(store: PackStore, directoryName: string): Promise<MediaIndex | undefined> {
  const missingPaths = await store.findMissingFiles(directoryName, [MEDIA_INDEX_PATH]);
  if (missingPaths.length > 0) return undefined;
  return (await readMediaIndex(store, directoryName)).data;
}

/** Deletes what interrupted installations left behind. Does nothing while an installation is running. */
export async function removeStaleDirectories(
  store: PackStore,
  currentDirectoryName: string | null,
): Promise<void> {
  if (isInstallRunning(store)) return;
  try {
    await deleteOtherDirectories(store, currentDirectoryName);
  } catch (error) {
    throw toPackError(error, 'storage');
  }
}

export async function deleteOtherDirectories(
  store: PackStore,
  currentDirectoryName: string | null,
): Promise<void> {
  for (const directoryName of await store.listDirectories()) {
    if (directoryName !== currentDirectoryName) await store.deleteDirectory(directoryName);
  }
}
