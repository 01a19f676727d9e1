import { encodeHex } from '@/pack/encodeHex';
import { fetchResponse, fetchText } from '@/pack/http';
import { toPackError } from '@/pack/packError';
import type { FileDownload, PackStore } from '@/pack/packStore';

const DATABASE_NAME = 'pirol-packs';
const OBJECT_STORE_NAME = 'files';

type FileRecord = { directoryName: string; path: string; blob: Blob };
type FileKey = [directoryName: string, path: string];

/** Keeps the pack in IndexedDB for the browser preview, where expo-file-system has no implementation. */
export function createBrowserPackStore(): PackStore {
  let databasePromise: Promise<IDBDatabase> | undefined;
  /** Object URLs by directory name, then by path. */
  const objectUrls = new Map<string, Map<string, string>>();

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    createRequest: (files: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    databasePromise ??= openDatabase();
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => {
        const { error } = transaction;
        reject(toPackError(error, error?.name === 'QuotaExceededError' ? 'diskFull' : 'storage'));
      };
    });
  }

  async function readBlob(directoryName: string, path: string): Promise<Blob> {
    const record = await runTransaction<FileRecord | undefined>('readonly', (files) =>
      files.get([directoryName, path]),
    );
    if (!record) throw new Error(`No file at path=${path} in directoryName=${directoryName}`);
    return record.blob;
  }

  function readDirectory(directoryName: string): Promise<FileRecord[]> {
    return runTransaction<FileRecord[]>('readonly', (files) => files.getAll(getKeyRange(directoryName)));
  }

  return {
    fetchText,

    async downloadFile(download) {
      const { directoryName, path } = download;
      const record: FileRecord = { directoryName, path, blob: await downloadBlob(download) };
      download.signal.throwIfAborted();
      await runTransaction('readwrite', (files) => files.add(record));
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

    // IndexedDB is asynchronous and getFileUri is not, so the object URLs are created here.
    async findMissingFiles(directoryName, paths) {
      const records = await readDirectory(directoryName);
      const previousUrls = objectUrls.get(directoryName);
      const urls = new Map(
        records.map(({ path, blob }) => [path, previousUrls?.get(path) ?? URL.createObjectURL(blob)]),
      );
      objectUrls.set(directoryName, urls);
      return paths.filter((path) => !urls.has(path));
    },

    async listDirectories() {
      const keys = (await runTransaction('readonly', (files) => files.getAllKeys())) as FileKey[];
      return [...new Set(keys.map(([directoryName]) => directoryName))];
    },

    async moveDirectory(sourceName, destinationName) {
      const records = await readDirectory(sourceName);
      await runTransaction('readwrite', (files) => {
        for (const record of records) files.add({ ...record, directoryName: destinationName });
        return files.delete(getKeyRange(sourceName));
      });
    },

    async deleteDirectory(directoryName) {
      await runTransaction('readwrite', (files) => files.delete(getKeyRange(directoryName)));
      objectUrls.get(directoryName)?.forEach((url) => URL.revokeObjectURL(url));
      objectUrls.delete(directoryName);
    },

    // As on a phone, the URI of a missing file fails when it is loaded.
    getFileUri: (directoryName, path) => objectUrls.get(directoryName)?.get(path) ?? 'about:invalid',
  };
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => {
      request.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: ['directoryName', 'path'] });
    };
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(toPackError(request.error, 'storage'));
  });
}

/** An array sorts after every string in IndexedDB, so the range covers each path of the directory. */
function getKeyRange(directoryName: string): IDBKeyRange {
  return IDBKeyRange.bound([directoryName], [directoryName, []]);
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
