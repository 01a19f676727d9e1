import type { MediaIndex } from '@/catalog/mediaIndex';
import { PackError, type PackErrorCode } from '@/pack/packError';
import type { FileDownload, PackStore } from '@/pack/packStore';
import { buildManifest, buildPackFiles, calculateSha256 } from './packBuilders';

/** Every file reports this size, so that progress in MB is predictable without large allocations. */
const FILE_BYTES = 100_000;

/**
 * An in-memory pack host and file system that uses no timers. Reuse one instance to simulate a restart.
 * A `pathSuffix` selects the requests whose URL ends with it; the default selects all.
 */
export class FakePackStore implements PackStore {
  freeBytes = 10_000_000_000;
  readonly requestedUrls: string[] = [];

  private publishedFiles = new Map<string, string>();
  private readonly directories = new Map<string, Map<string, string>>();
  private failure: { code: PackErrorCode; pathSuffix: string } | null = null;
  private heldPathSuffix: string | null = null;
  private readonly releaseCallbacks: (() => void)[] = [];

  get requestCount(): number {
    return this.requestedUrls.length;
  }

  /** Replaces the pack on the host. Until the first call, each request fails with the code 'http'. */
  publishPack(media: MediaIndex, contentVersion: number): void {
    const packFiles = buildPackFiles(media, contentVersion);
    const files = buildManifest(packFiles, contentVersion).files.map((file) => ({
      ...file,
      bytes: FILE_BYTES,
    }));
    this.publishedFiles = new Map([['/manifest.json', JSON.stringify({ contentVersion, files })]]);
    for (const [path, content] of Object.entries(packFiles)) {
      this.publishedFiles.set(`/v${contentVersion}/${path}`, content);
    }
  }

  /** Rejects the selected requests with `code`; null clears the failure. */
  failRequests(code: PackErrorCode | null, pathSuffix = ''): void {
    this.failure = code === null ? null : { code, pathSuffix };
  }

  /** Keeps the selected requests pending until `releaseRequests`. */
  holdRequests(pathSuffix = ''): void {
    this.heldPathSuffix = pathSuffix;
  }

  releaseRequests(): void {
    this.heldPathSuffix = null;
    for (const releaseRequest of this.releaseCallbacks.splice(0)) releaseRequest();
  }

  /** Deletes `paths` from every installed directory. */
  deleteFiles(paths: string[]): void {
    for (const files of this.directories.values()) {
      for (const path of paths) files.delete(path);
    }
  }

  async fetchText(url: string, signal: AbortSignal): Promise<string> {
    this.requestedUrls.push(url);
    if (this.heldPathSuffix !== null && url.endsWith(this.heldPathSuffix)) {
      await new Promise<void>((resolve) => this.releaseCallbacks.push(resolve));
    }
    if (signal.aborted) throw new Error(`Request aborted for url=${url}`);
    if (this.failure && url.endsWith(this.failure.pathSuffix)) {
      throw new PackError(this.failure.code, `Injected failure for url=${url}`);
    }
    for (const [path, content] of this.publishedFiles) {
      if (url.endsWith(path)) return content;
    }
    throw new PackError('http', `HTTP status=404 for url=${url}`);
  }

  async downloadFile({ url, directoryName, path, signal, onProgress }: FileDownload): Promise<void> {
    const files = this.directories.get(directoryName) ?? new Map<string, string>();
    this.directories.set(directoryName, files);
    files.set(path, await this.fetchText(url, signal));
    onProgress(FILE_BYTES);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async getFileSize(directoryName: string, path: string): Promise<number> {
    return this.directories.get(directoryName)?.has(path) ? FILE_BYTES : 0;
  }

  async hashFile(directoryName: string, path: string): Promise<string> {
    return calculateSha256(await this.readText(directoryName, path));
  }

  async readText(directoryName: string, path: string): Promise<string> {
    const content = this.directories.get(directoryName)?.get(path);
    if (content === undefined) throw new Error(`No file at path=${path} in directoryName=${directoryName}`);
    return content;
  }

  async findMissingFiles(directoryName: string, paths: string[]): Promise<string[]> {
    return paths.filter((path) => !this.directories.get(directoryName)?.has(path));
  }

  async listDirectories(): Promise<string[]> {
    return [...this.directories.keys()];
  }

  async moveDirectory(sourceName: string, destinationName: string): Promise<void> {
    const files = this.directories.get(sourceName);
    if (!files) throw new Error(`No directory with sourceName=${sourceName}`);
    this.directories.set(destinationName, files);
    this.directories.delete(sourceName);
  }

  async deleteDirectory(directoryName: string): Promise<void> {
    this.directories.delete(directoryName);
  }

  getFileUri(directoryName: string, path: string): string {
    return `file:///packs/${directoryName}/${path}`;
  }
}
