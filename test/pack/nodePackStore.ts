import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fetchResponse, fetchText } from '@/pack/http';
import type { PackStore } from '@/pack/packStore';
import { calculateSha256 } from './packBuilders';

/** A `PackStore` on Node's file system and HTTP client. */
export function createNodePackStore(rootDirectory: string): PackStore {
  const resolvePath = (...segments: string[]) => join(rootDirectory, ...segments);
  fs.mkdirSync(rootDirectory, { recursive: true });

  return {
    fetchText,
    async downloadFile({ url, directoryName, path, signal, onProgress }) {
      const filePath = resolvePath(directoryName, path);
      fs.mkdirSync(dirname(filePath), { recursive: true });
      await writeResponseBody(await fetchResponse(url, signal), filePath, onProgress);
    },
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getFileSize: async (directoryName, path) => fs.statSync(resolvePath(directoryName, path)).size,
    hashFile: async (directoryName, path) =>
      calculateSha256(fs.readFileSync(resolvePath(directoryName, path))),
    readText: async (directoryName, path) => fs.readFileSync(resolvePath(directoryName, path), 'utf8'),
    findMissingFiles: async (directoryName, paths) =>
      paths.filter((path) => !fs.existsSync(resolvePath(directoryName, path))),
    listDirectories: async () => fs.readdirSync(rootDirectory),
    moveDirectory: async (sourceName, destinationName) =>
      fs.renameSync(resolvePath(sourceName), resolvePath(destinationName)),
    deleteDirectory: async (directoryName) =>
      fs.rmSync(resolvePath(directoryName), { recursive: true, force: true }),
    getFileUri: (directoryName, path) => pathToFileURL(resolvePath(directoryName, path)).href,
  };
}

/** Writes each chunk as it arrives, so that a failure leaves a partial file, as on Android. */
export async function writeResponseBody(
  response: Response,
  filePath: string,
  onProgress: (writtenBytes: number) => void,
): Promise<void> {
  fs.writeFileSync(filePath, '');
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        fs.appendFileSync(filePath, chunk);
        onProgress(fs.statSync(filePath).size);
      },
    }),
  );
}
