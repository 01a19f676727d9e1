import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeHex } from './encodeHex';
import { fetchText } from './http';
import { type PackErrorCode, toPackError } from './packError';
import type { PackStore } from './packStore';

const DISK_FULL_THRESHOLD_BYTES = 1_000_000;

/** Stores packs in the document directory, because the system can purge the cache directory. */
export function createExpoPackStore(): PackStore {
  let rootUri: string | undefined;

  function getRootUri(): string {
    rootUri ??= new Directory(Paths.document, 'packs').uri;
    return rootUri;
  }

  // move() changes the URI of its receiver, so no Directory object outlives one operation.
  const getDirectory = (...segments: string[]) => new Directory(getRootUri(), ...segments);
  const getFile = (directoryName: string, path: string) => new File(getRootUri(), directoryName, path);

  return {
    fetchText,

    async downloadFile({ url, directoryName, path, signal, onProgress }) {
      const file = getFile(directoryName, path);
      try {
        file.parentDirectory.create({ intermediates: true, idempotent: true });
      } catch (error) {
        throw toPackError(error, classifyNativeError(error) ?? 'storage');
      }
      try {
        await File.downloadFileAsync(url, file, {
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
      } catch (error) {
        throw toPackError(error, classifyNativeError(error) ?? 'network');
      }
    },

    getFreeBytes: async () => Paths.availableDiskSpace,

    getFileSize: async (directoryName, path) => getFile(directoryName, path).size,

    async hashFile(directoryName, path) {
      const bytes = await getFile(directoryName, path).bytes();
      return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },

    readText: async (directoryName, path) => getFile(directoryName, path).text(),

    async findMissingFiles(directoryName, paths) {
      // info() returns all names of a directory in one call; list() and `exists` need a native object per file.
      const parentPaths = new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/') + 1)));
      // It also sums the sizes of all descendants, so it is not used on the pack's root.
      parentPaths.delete('');
      const existingPaths = new Set(
        paths.filter((path) => !path.includes('/') && getFile(directoryName, path).exists),
      );
      for (const parentPath of parentPaths) {
        const fileNames = getDirectory(`${directoryName}/${parentPath}`).info().files ?? [];
        for (const fileName of fileNames) existingPaths.add(parentPath + fileName);
      }
      return paths.filter((path) => !existingPaths.has(path));
    },

    async listDirectories() {
      const rootDirectory = getDirectory();
      const entries = rootDirectory.exists ? rootDirectory.list() : [];
      return entries.filter((entry) => entry instanceof Directory).map((directory) => directory.name);
    },

    async moveDirectory(sourceName, destinationName) {
      // rename() loses the contents of a directory on Android 7.
      await getDirectory(sourceName).move(getDirectory(destinationName));
    },

    async deleteDirectory(directoryName) {
      const directory = getDirectory(directoryName);
      if (directory.exists) directory.delete();
    },

    // A directory URI ends with a slash, and manifest paths need no escaping.
    getFileUri: (directoryName, path) => `${getRootUri()}${directoryName}/${path}`,
  };
}

/** expo-file-system reports the cause of a failure only in the message text. */
function classifyNativeError(error: unknown): PackErrorCode | undefined {
  const message = String(error);
  if (message.includes('response has status')) return 'http';
  if (message.includes('SocketTimeoutException')) return 'timeout';
  // iOS localizes its system messages, so only the free space identifies a full disk there.
  if (message.includes('ENOSPC') || Paths.availableDiskSpace < DISK_FULL_THRESHOLD_BYTES) return 'diskFull';
  return undefined;
}
