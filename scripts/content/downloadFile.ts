import fs from 'node:fs';
import { types } from 'node:util';
import { calculateSha256 } from './files';
import type { Pin } from './pinnedSources';

const HTTP_PARTIAL_CONTENT = 206;
const HTTP_RANGE_NOT_SATISFIABLE = 416;

/** Requests the bytes from `offset` on, and writes each chunk at once so that an interruption keeps it. */
async function fetchToFile(
  url: string,
  filePath: string,
  offset: number,
  stallTimeoutMs: number,
): Promise<void> {
  const controller = new AbortController();
  const stallTimer = setTimeout(
    () => controller.abort(new Error(`no data within stallTimeoutMs=${stallTimeoutMs}`)),
    stallTimeoutMs,
  );
  try {
    const headers = offset > 0 ? { Range: `bytes=${offset}-` } : undefined;
    const response = await fetch(url, { headers, signal: controller.signal });
    // The file already has its full length; the caller's hash check decides what follows.
    if (response.status === HTTP_RANGE_NOT_SATISFIABLE) return;
    if (!response.ok || response.body === null) throw new Error(`HTTP status ${response.status}`);

    if (response.status !== HTTP_PARTIAL_CONTENT) fs.writeFileSync(filePath, '');
    for await (const chunk of response.body) {
      fs.appendFileSync(filePath, chunk);
      stallTimer.refresh();
    }
  } catch (error) {
    // fetch reports every network error as "fetch failed" or "terminated"; its cause has the detail.
    throw types.isNativeError(error) && types.isNativeError(error.cause) ? error.cause : error;
  } finally {
    clearTimeout(stallTimer);
    // Releases the connection of a response whose body was not read.
    controller.abort();
  }
}

/** Makes `filePath` match `sha256`: keeps a complete file, resumes a partial one and replaces a corrupt one. */
export async function downloadFile(
  { url, sha256 }: Pin,
  filePath: string,
  stallTimeoutMs: number,
): Promise<void> {
  const hashFile = () => calculateSha256(fs.readFileSync(filePath));

  if (fs.existsSync(filePath)) {
    if (hashFile() === sha256) return;
    await fetchToFile(url, filePath, fs.statSync(filePath).size, stallTimeoutMs);
    if (hashFile() === sha256) return;
  }

  await fetchToFile(url, filePath, 0, stallTimeoutMs);
  const actualSha256 = hashFile();
  if (actualSha256 !== sha256) {
    fs.rmSync(filePath);
    throw new Error(`sha256 mismatch: expected ${sha256}, received ${actualSha256}`);
  }
}
