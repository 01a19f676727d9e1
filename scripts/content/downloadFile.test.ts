import fs from 'node:fs';
import { downloadFile } from './downloadFile';
import type { Pin } from './pinnedSources';
import { setUpFileServer } from './testing/fileServer';
import { setUpTemporaryDirectory } from './testing/temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();
const { publishFile, setFault } = setUpFileServer(() => resolvePath('server'));
let pin: Pin;

const runDownload = (stallTimeoutMs = 60_000) => downloadFile(pin, resolvePath('cached'), stallTimeoutMs);
const readCachedFile = () => fs.readFileSync(resolvePath('cached'), 'utf8');

beforeEach(() => {
  pin = publishFile('a.mp3', '0123456789');
});

it('downloads a file', async () => {
  await runDownload();

  expect(readCachedFile()).toBe('0123456789');
});

it('needs no server for a complete cached file', async () => {
  await runDownload();
  setFault('500');

  await expect(runDownload()).resolves.toBeUndefined();
});

it('requests only the remaining bytes of a partial file', async () => {
  fs.writeFileSync(resolvePath('cached'), '01234');
  publishFile('a.mp3', 'XXXXX56789');

  await runDownload();

  expect(readCachedFile()).toBe('0123456789');
});

it.each(['XXXXX', 'XXXXXXXXXX'])('replaces the corrupt cached content %s', async (cachedText) => {
  fs.writeFileSync(resolvePath('cached'), cachedText);

  await runDownload();

  expect(readCachedFile()).toBe('0123456789');
});

it('discards a download with a wrong hash', async () => {
  setFault('corrupt');

  await expect(runDownload()).rejects.toThrow(`sha256 mismatch: expected ${pin.sha256}`);

  expect(fs.existsSync(resolvePath('cached'))).toBe(false);
});

it('reports an HTTP error status', async () => {
  setFault('500');

  await expect(runDownload()).rejects.toThrow('HTTP status 500');
});

it('reports the cause of a network error', async () => {
  setFault('reset');

  await expect(runDownload()).rejects.toThrow(/ECONNRESET|other side closed/);
});

it('aborts a stalled response', async () => {
  setFault('stall');

  await expect(runDownload(100)).rejects.toThrow('no data within stallTimeoutMs=100');
});
