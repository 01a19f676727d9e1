import { FakePackStore } from '../../test/pack/FakePackStore';
import { buildPackMedia } from '../../test/pack/packBuilders';
import { downloadFiles, type DownloadProgress } from './downloadFiles';
import { fetchManifest, type PackManifest } from './manifest';
import type { FileDownload } from './packStore';

const PACK_URL = 'https://example.org/pack';

jest.useFakeTimers();

let store: FakePackStore;
let manifest: PackManifest;
let controller: AbortController;
let progressEvents: DownloadProgress[];

// The pack has five files of 100,000 bytes.
beforeEach(async () => {
  jest.clearAllTimers();
  store = new FakePackStore();
  store.publishPack(buildPackMedia(['jay']), 3);
  controller = new AbortController();
  manifest = await fetchManifest({ store, packUrl: PACK_URL, signal: controller.signal });
  progressEvents = [];
});

/** Resolves to 'completed' or to the error, so that a rejection is handled while timers advance. */
function startDownload(): Promise<unknown> {
  return downloadFiles('tmp-a', {
    store,
    packUrl: PACK_URL,
    manifest,
    signal: controller.signal,
    onProgress: (progress) => progressEvents.push(progress),
  }).then(
    () => 'completed',
    (error: unknown) => error,
  );
}

/** Makes each download stay pending even after an abort, and returns the list that collects them. */
function interceptDownloads(): FileDownload[] {
  const downloads: FileDownload[] = [];
  jest.spyOn(store, 'downloadFile').mockImplementation((download) => {
    downloads.push(download);
    return new Promise(() => {});
  });
  return downloads;
}

it('requests each file under its version directory', async () => {
  await startDownload();

  expect(store.requestedUrls).toContain('https://example.org/pack/v3/jay/song.mp3');
});

it('downloads four files at a time', async () => {
  const downloads = interceptDownloads();

  void startDownload();
  await jest.advanceTimersByTimeAsync(0);

  expect(downloads).toHaveLength(4);
});

it('reports progress from 0 to the total', async () => {
  await startDownload();

  expect(progressEvents.at(0)).toEqual({ receivedBytes: 0, totalBytes: 500_000 });
  expect(progressEvents.at(-1)).toEqual({ receivedBytes: 500_000, totalBytes: 500_000 });
});

it('sums the cumulative progress of concurrent files', async () => {
  const downloads = interceptDownloads();
  void startDownload();
  await jest.advanceTimersByTimeAsync(0);

  downloads[0]?.onProgress(100);
  downloads[1]?.onProgress(20);
  downloads[0]?.onProgress(300);

  expect(progressEvents.map((event) => event.receivedBytes)).toEqual([0, 100, 120, 320]);
});

it('times out after 20 s without data', async () => {
  store.holdRequests('song.mp3');
  const result = startDownload();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('completes when data arrives just before the timeout', async () => {
  store.holdRequests('song.mp3');
  const result = startDownload();

  await jest.advanceTimersByTimeAsync(19_999);
  store.releaseRequests();

  expect(await result).toBe('completed');
});

it('resets the timeout whenever data arrives', async () => {
  const downloads = interceptDownloads();
  void startDownload();

  await jest.advanceTimersByTimeAsync(15_000);
  for (const download of downloads) download.onProgress(1);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(downloads.map(({ signal }) => signal.aborted)).toEqual([false, false, false, false]);
});

it('rejects a response as soon as it exceeds the size in the manifest', async () => {
  const downloads = interceptDownloads();
  const result = startDownload();
  await jest.advanceTimersByTimeAsync(0);

  downloads[0]?.onProgress(100_001);

  expect(await result).toMatchObject({
    code: 'integrity',
    message: 'bytes mismatch for path=media.json: expected 100000, received 100001',
  });
});

it('names the path and both sizes of a truncated file', async () => {
  jest.spyOn(store, 'getFileSize').mockResolvedValueOnce(7);

  expect(await startDownload()).toMatchObject({
    message: 'bytes mismatch for path=media.json: expected 100000, received 7',
  });
});

it('aborts the other requests after one fails', async () => {
  const downloads = interceptDownloads();
  const result = startDownload();
  await jest.advanceTimersByTimeAsync(0);

  downloads[0]?.onProgress(100_001);
  await result;

  expect(downloads.map(({ signal }) => signal.aborted)).toEqual([true, true, true, true]);
});

it('rejects on cancellation even when the store ignores the signal', async () => {
  interceptDownloads();
  const result = startDownload();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toMatchObject({ code: 'cancelled' });
});

it('reports no progress after a cancellation', async () => {
  const downloads = interceptDownloads();
  void startDownload();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  downloads[0]?.onProgress(100);

  expect(progressEvents).toEqual([{ receivedBytes: 0, totalBytes: 500_000 }]);
});

it('starts no request when the signal is already aborted', async () => {
  const downloads = interceptDownloads();
  controller.abort();

  await startDownload();

  expect(downloads).toEqual([]);
});

it('leaves no timer after a failure', async () => {
  store.holdRequests('image.webp');
  store.failRequests('network', 'song.webp');

  await startDownload();

  expect(jest.getTimerCount()).toBe(0);
});
