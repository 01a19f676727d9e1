import { downloadFiles, type DownloadOptions } from './downloadFiles';
import { deleteOtherDirectories } from './installedPack';
import { runWithInstallLock } from './installLock';
import { formatFirstIssue } from './jsonValidation';
import { isPathSegment, type PackManifest, sumFileBytes } from './manifest';
import { listMediaPaths, readMediaIndex } from './mediaFiles';
import { PackError, toPackError } from './packError';
import type { PackStore } from './packStore';

/** Covers file system block overhead, and leaves space to save the pointer and the user's progress. */
const FREE_SPACE_MARGIN_BYTES = 20_000_000;

export type PackPointer = { contentVersion: number; directoryName: string };

export type InstallOptions = DownloadOptions & {
  /** Part of the directory name: letters, digits, `_`, `-` and `.`. It must differ for each call. */
  installId: string;
  /** Commits the installation. Until it resolves, the previous pack is untouched. */
  savePointer: (pointer: PackPointer) => Promise<void>;
  /** A failed deletion does not change the result; `removeStaleDirectories` retries it. */
  onCleanupError?: (error: unknown) => void;
};

/** Installs the pack so that a failure or process death at any step leaves the old or the new pack complete. */
export async function installPack(options: InstallOptions): Promise<void> {
  try {
    await runWithInstallLock(options.store, () => runInstallSteps(options));
  } catch (error) {
    throw toPackError(error, 'storage');
  }
}

async function runInstallSteps(options: InstallOptions): Promise<void> {
  const { store, manifest, installId, signal, savePointer, onCleanupError = () => {} } = options;
  const directoryName = `v${manifest.contentVersion}-${installId}`;
  const temporaryDirectoryName = `tmp-${installId}`;

  await checkDirectoryName(store, directoryName);
  await store.deleteDirectory(temporaryDirectoryName);
  await checkFreeSpace(store, manifest);

  try {
    await downloadFiles(temporaryDirectoryName, options);
    await checkMediaIndex(store, temporaryDirectoryName, manifest);
    if (signal.aborted) throw new PackError('cancelled', `Installation cancelled for installId=${installId}`);
    await store.moveDirectory(temporaryDirectoryName, directoryName);
  } catch (error) {
    await store.deleteDirectory(temporaryDirectoryName).catch(onCleanupError);
    throw error;
  }

  // A rejected write may still have reached the disk, so a rejection keeps both packs.
  await savePointer({ contentVersion: manifest.contentVersion, directoryName });
  await deleteOtherDirectories(store, directoryName).catch(onCleanupError);
}

async function checkDirectoryName(store: PackStore, directoryName: string): Promise<void> {
  if (!isPathSegment(directoryName)) {
    throw new PackError('storage', `directoryName=${directoryName} is not a valid path segment`);
  }
  // expo-file-system nests a moved directory inside an existing destination.
  if ((await store.listDirectories()).includes(directoryName)) {
    throw new PackError('storage', `directoryName=${directoryName} already exists`);
  }
}

async function checkFreeSpace(store: PackStore, manifest: PackManifest): Promise<void> {
  const requiredBytes = sumFileBytes(manifest.files) + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await store.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new PackError('diskFull', `freeBytes=${freeBytes} is less than requiredBytes=${requiredBytes}`);
  }
}

async function checkMediaIndex(
  store: PackStore,
  directoryName: string,
  manifest: PackManifest,
): Promise<void> {
  const result = await readMediaIndex(store, directoryName);
  if (!result.success) {
    throw new PackError('invalidManifest', `Invalid media index: ${formatFirstIssue(result.error)}`);
  }

  const manifestPaths = new Set(manifest.files.map((file) => file.path));
  const unlistedPath = listMediaPaths(result.data).find((path) => !manifestPaths.has(path));
  if (unlistedPath !== undefined) {
    throw new PackError('invalidManifest', `Media index path=${unlistedPath} is not in the manifest`);
  }
}
