import { encodeHex } from '@/pack/encodeHex';
import { fetchResponse, fetchText } from '@/pack/http';
import { toPackError } from '@/pack/packError';
import type { FileDownload, PackStore } from '@/pack/packStore';

const DATABASE_NAME = 'pirol-pack';
const OBJECT_STORE_NAME = 'directories';

type PackDirectory = { name: string; blobs: Map<string, Blob> };

/**
 * Keeps the pack in IndexedDB for the browser preview, where expo-file-system has no implementation.
 * Downloads stay in memory until `moveDirectory` saves them as one record, because a transaction for each
 * file is slow.
 */
export function createBrowserPackStore(): PackStore {
  const directories = new Map<string, PackDirectory>();
  const objectUrls = new Map<Blob, string>();

  async function findDirectory(name: string): Promise<PackDirectory | undefined> {
    if (!directories.has(name)) {
      const directory = await runTransaction(
        'readonly',
        (records) => records.get(name) as IDBRequest<PackDirectory | undefined>,
      );
      if (directory) directories.set(name, directory);
    }
    return directories.get(name);
  }

  async function readBlob(directoryName: string, path: string): Promise<Blob> {
    const blob = (await findDirectory(directoryName))?.blobs.get(path);
    if (!blob) throw new Error(`No file at path=${path} in directoryName=${directoryName}`);
    return blob;
  }

  function revokeObjectUrl(blob: Blob) {
    const objectUrl = objectUrls.get(blob);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(blob);
  }

  return {
    fetchText,

    async downloadFile(download) {
      const { directoryName: name, path } = download;
      const directory = directories.get(name) ?? { name, blobs: new Map<string, Blob>() };
      directories.set(name, directory);
      directory.blobs.set(path, await downloadBlob(download));
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    getFileSize: async (directoryName, path) => (await readBlob(directoryName, path)).size,

    async hashFile(directoryName, path) {
      const blob = await readBlob(directoryName, path);
      return encodeHex(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
    },

    readText: async (directoryName, path) => (await readBlob(directoryName, path)).text(),

    async findMissingFiles(directoryName, paths) {
      const directory = await findDirectory(directoryName);
      return paths.filter((path) => !directory?.blobs.has(path));
    },

    async listDirectories() {
      const savedNames = await runTransaction('readonly', (records) => records.getAllKeys());
      return [...new Set([...savedNames.map(String), ...directories.keys()])];
    },

    async moveDirectory(sourceName, destinationName) {
      const source = await findDirectory(sourceName);
      if (!source) throw new Error(`No directory with sourceName=${sourceName}`);
      await runTransaction('readwrite', (records) => {
        records.delete(sourceName);
        return records.add({ ...source, name: destinationName });
      });
      directories.delete(sourceName);
    },

    async deleteDirectory(directoryName) {
      await runTransaction('readwrite', (records) => records.delete(directoryName));
      directories.get(directoryName)?.blobs.forEach(revokeObjectUrl);
      directories.delete(directoryName);
    },

    getFileUri(directoryName, path) {
      const blob = directories.get(directoryName)?.blobs.get(path);
      // As on a phone, the URI of a missing file fails only when it is loaded.
      if (!blob) return 'about:invalid';
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
  };
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'name' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`Failed to open IndexedDB: ${request.error?.message}`));
  });
}

async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequest: (records: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  const transaction = database.transaction(OBJECT_STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
  // close() waits for the pending transaction.
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => {
      const { error } = transaction;
      reject(toPackError(error, error?.name === 'QuotaExceededError' ? 'diskFull' : 'storage'));
    };
  });
}

async function downloadBlob({ url, signal, onProgress }: FileDownload): Promise<Blob> {
  const response = await fetchResponse(url, signal);
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let receivedBytes = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        chunks.push(chunk);
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
      },
    }),
  );
  return new Blob(chunks, { type: response.headers.get('Content-Type') ?? '' });
}
