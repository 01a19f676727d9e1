import pMap from 'p-map';
import { type ManifestFile, type PackManifest, resolvePackUrl, sumFileBytes } from './manifest';
import { PackError } from './packError';
import type { FileDownload, PackStore } from './packStore';
import { runRequest } from './runRequest';

const DOWNLOAD_CONCURRENCY = 4;

export type DownloadProgress = { receivedBytes: number; totalBytes: number };

export type DownloadOptions = {
  store: PackStore;
  packUrl: string;
  manifest: PackManifest;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** Downloads and verifies each file of the manifest. The first failure aborts the other requests. */
export async function downloadFiles(directoryName: string, options: DownloadOptions): Promise<void> {
  const { store, packUrl, manifest, onProgress } = options;
  const failureController = new AbortController();
  const signal = AbortSignal.any([options.signal, failureController.signal]);
  const totalBytes = sumFileBytes(manifest.files);
  let receivedBytes = 0;

  async function downloadManifestFile(file: ManifestFile) {
    let reportedFileBytes = 0;
    function reportProgress(fileBytes: number) {
      receivedBytes += fileBytes - reportedFileBytes;
      reportedFileBytes = fileBytes;
      onProgress({ receivedBytes, totalBytes });
    }

    const url = resolvePackUrl(packUrl, `v${manifest.contentVersion}/${file.path}`);
    const download = { url, directoryName, path: file.path, signal, onProgress: reportProgress };
    await downloadWithLimits(store, download, file);
    await verifyFile(store, directoryName, file);
  }

  onProgress({ receivedBytes, totalBytes });
  try {
    await pMap(manifest.files, downloadManifestFile, { concurrency: DOWNLOAD_CONCURRENCY });
  } catch (error) {
    failureController.abort();
    throw error;
  }
}

/** Aborts a response that stalls, or that exceeds `file.bytes` and could otherwise fill the disk. */
function downloadWithLimits(store: PackStore, download: FileDownload, file: ManifestFile): Promise<void> {
  return runRequest(download.url, download.signal, ({ signal, resetTimeout, abortRequest }) => {
    function handleProgress(fileBytes: number) {
      if (signal.aborted) return;
      if (fileBytes > file.bytes) {
        abortRequest(createMismatchError(file, 'bytes', fileBytes));
        return;
      }
      resetTimeout();
      download.onProgress(fileBytes);
    }

    return store.downloadFile({ ...download, signal, onProgress: handleProgress });
  });
}

async function verifyFile(store: PackStore, directoryName: string, file: ManifestFile): Promise<void> {
  const bytes = await store.getFileSize(directoryName, file.path);
  if (bytes !== file.bytes) throw createMismatchError(file, 'bytes', bytes);

  const sha256 = await store.hashFile(directoryName, file.path);
  if (sha256 !== file.sha256) throw createMismatchError(file, 'sha256', sha256);
}

function createMismatchError(
  file: ManifestFile,
  field: 'bytes' | 'sha256',
  actual: number | string,
): PackError {
  return new PackError(
    'integrity',
    `${field} mismatch for path=${file.path}: expected ${file[field]}, received ${actual}`,
  );
}
