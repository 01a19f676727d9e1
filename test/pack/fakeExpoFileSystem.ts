// The part of expo-file-system 57 that the pack store uses, on a real directory. Its behaviour and its error
// messages follow the package's Kotlin and Swift source; where the platforms differ, it follows Android.
import * as fs from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { DownloadOptions } from 'expo-file-system';

import { writeResponseBody } from './nodePackStore';

abstract class FileSystemEntry {
  path: string;

  constructor(base: string | FileSystemEntry, ...segments: string[]) {
    this.path = resolve(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
  }

  get name(): string {
    return basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Unable to delete: uri '${this.path}' does not exist`);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  get uri(): string {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create: it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  info(): { exists: boolean; files: string[] | null } {
    return { exists: this.exists, files: this.exists ? fs.readdirSync(this.path) : null };
  }

  /** Throws if the directory does not exist, as on iOS. */
  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }

  /** Is asynchronous, nests the directory inside an existing `destination`, and changes this object's URI. */
  async move(destination: Directory): Promise<void> {
    await setImmediate();
    const destinationPath = destination.exists ? join(destination.path, this.name) : destination.path;
    fs.renameSync(this.path, destinationPath);
    this.path = destinationPath;
  }
}

export class File extends FileSystemEntry {
  /** Has no timeout, accepts any 2xx status, creates no parent directory, and leaves a partial file. */
  static async downloadFileAsync(url: string, destination: File, options: DownloadOptions): Promise<File> {
    const response = await fetch(url, { signal: options.signal });
    if (!response.ok) throw new Error(`Unable to download a file: response has status: ${response.status}`);
    if (destination.exists && !options.idempotent) throw new Error('Destination already exists');

    const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
    await writeResponseBody(response, destination.path, (bytesWritten) =>
      options.onProgress?.({ bytesWritten, totalBytes }),
    );
    return destination;
  }

  get size(): number {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  async bytes(): Promise<Uint8Array> {
    return fs.readFileSync(this.path);
  }

  async text(): Promise<string> {
    return fs.readFileSync(this.path, 'utf8');
  }
}

/** A test assigns both properties before it uses the store. */
export const Paths: { document?: Directory; availableDiskSpace?: number } = {};
